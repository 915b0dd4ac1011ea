import { randomUUID } from 'node:crypto';

import { waitForSignInCode } from '@dev/devRoutes';
import { createHttpBackend } from '@dev/httpBackend';

import { API_URL } from './settings';

export const backend = createHttpBackend(API_URL);

/** An address that no other flow uses. Flows share one server. */
export function createEmail(): string {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits until `email` has received `codeCount` sign-in codes and returns the newest. */
export function readSignInCode(email: string, codeCount = 1): Promise<string> {
  return waitForSignInCode(backend, email, codeCount);
}
