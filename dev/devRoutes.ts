import type { Gender } from '@domain/types';

import type { Backend } from './standIns/network';

export interface MailMessage {
  to: string;
  subject: string;
  body: string;
  /** The sign-in code, when the message holds one. */
  code: string | null;
  sentAt: string;
}

export interface TestLogin {
  accountId: string;
  email: string;
  displayName: string;
  gender: Gender;
  token: string;
}

export type TestLoginRole = 'admin' | 'player';

/** GET `route`, or POST when there is a `body`. Rejects unless the status is 2xx. */
export async function requestJson<Result>(
  backend: Backend,
  route: string,
  body?: object,
): Promise<Result> {
  const response = await backend.fetch(
    backend.apiUrl + route,
    body
      ? {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        }
      : {},
  );
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} returned status ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null') as Result;
}

/** The messages that the development server would have sent, oldest first. */
export function fetchMailbox(backend: Backend, to?: string): Promise<MailMessage[]> {
  return requestJson(backend, to ? `/dev/mailbox?to=${encodeURIComponent(to)}` : '/dev/mailbox');
}

/** Opens a session for each member of the demo team, which the server seeds on first use. */
export function fetchTestLogins(backend: Backend): Promise<Record<TestLoginRole, TestLogin>> {
  return requestJson(backend, '/dev/test-logins');
}
