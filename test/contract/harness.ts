/** The contract suite runs against the in-memory fake, or the server at `CONTRACT_API_URL`. */
import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';

import type { AccountProfile, SignInResult } from '@data/api/generated';
import { sendRequest, type HttpRequest } from '@data/api/http';
import { fetchMailbox } from '@dev/devRoutes';
import { createFakeApi } from '@dev/fakeApi';
import { createHttpBackend } from '@dev/httpBackend';
import type { Backend } from '@dev/standIns/network';

export interface ApiClient {
  /** Resolves with the response body. Rejects with a `DataError` that has `code` and `status`. */
  send<Result = unknown>(method: string, url: string, body?: unknown): Promise<Result>;
  sendRequest<Result = unknown>(request: HttpRequest): Promise<Result>;
}

export interface SignedInClient extends ApiClient, SignInResult {
  email: string;
}

/** The real server is shared by all tests, so each test creates its own accounts. */
export function createContractBackend(): Backend {
  const apiUrl = process.env.CONTRACT_API_URL;
  if (!apiUrl) return createFakeApi({ clock: Date });
  // Node 20 has no WebSocket of its own.
  Object.assign(globalThis, { WebSocket });
  return createHttpBackend(apiUrl);
}

export function createEmail() {
  return `player-${randomUUID()}@example.com`;
}

export function createClient(backend: Backend, token: string | null = null): ApiClient {
  const network = { ...backend, onConnectivityChange: () => () => undefined };
  const send = (request: HttpRequest) => sendRequest(network, request, { token }) as Promise<never>;
  return { send: (method, url, body) => send({ method, url, body }), sendRequest: send };
}

/** Requests a sign-in code and reads it from the development mailbox. */
export async function requestCode(backend: Backend, email: string) {
  await createClient(backend).send('POST', '/auth/email/request', { email });
  const messages = await fetchMailbox(backend, email.trim().toLowerCase());
  return messages.flatMap(({ code }) => code ?? []).at(-1)!;
}

/** Opens a session, by default for a new account. A `profile` is stored on the account. */
export async function signIn(
  backend: Backend,
  { email = createEmail(), profile }: { email?: string; profile?: AccountProfile } = {},
): Promise<SignedInClient> {
  const code = await requestCode(backend, email);
  const result = await createClient(backend).send<SignInResult>('POST', '/auth/email/verify', {
    email,
    code,
  });
  const client = createClient(backend, result.token);
  if (profile) result.account = await client.send('PUT', '/me', profile);
  return { ...client, ...result, email };
}
