import type { SignInResult } from '@data/api/generated';
import type { ProfileFields } from '@data/preferences/preferencesSlice';
import type { Gender, Sport } from '@domain/types';

import type { Backend } from './standIns/network';

export interface MailMessage {
  to: string;
  subject: string;
  body: string;
  /** The sign-in code, when the message holds one. */
  code: string | null;
  sentAt: string;
}

export interface TeamFixture {
  id: string;
  startedAt: string;
  durationMin: number;
  sport: Sport;
}

export interface TestLogin {
  accountId: string;
  email: string;
  displayName: string;
  gender: Gender;
  token: string;
  /** The demo team's recent games, for which the phone supplies this player's recordings. */
  fixtures: TeamFixture[];
}

export type TestLoginRole = 'admin' | 'player';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 200;

interface JsonRequest {
  /** The default is POST with a `body` and GET without one. */
  method?: string;
  body?: object;
  token?: string;
}

/** Rejects unless the status is 2xx. */
export async function requestJson<Result>(
  backend: Backend,
  route: string,
  { body, token, method = body ? 'POST' : 'GET' }: JsonRequest = {},
): Promise<Result> {
  const response = await backend.fetch(backend.apiUrl + route, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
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

async function listSignInCodes(backend: Backend, email: string): Promise<string[]> {
  return (await fetchMailbox(backend, email)).flatMap(({ code }) => code ?? []);
}

/** Opens a session by emailed code, without the screens, and sets the account's profile. */
export async function signInByEmail(
  backend: Backend,
  email: string,
  profile: ProfileFields,
): Promise<SignInResult> {
  const previousCount = (await listSignInCodes(backend, email)).length;
  await requestJson(backend, '/auth/email/request', { body: { email } });
  const code = await waitForSignInCode(backend, email, previousCount + 1);
  const { token, account } = await requestJson<SignInResult>(backend, '/auth/email/verify', {
    body: { email, code },
  });
  await requestJson(backend, '/me', { method: 'PUT', body: profile, token });
  return { token, account: { ...account, profile } };
}

/** Polls until `email` has received `codeCount` codes, and returns the newest. */
export async function waitForSignInCode(
  backend: Backend,
  email: string,
  codeCount = 1,
): Promise<string> {
  for (let attemptCount = 0; attemptCount < MAX_POLL_COUNT; attemptCount += 1) {
    const codes = await listSignInCodes(backend, email);
    if (codes.length >= codeCount) {
      return codes[codes.length - 1];
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`${email} did not receive sign-in code number ${codeCount}`);
}
