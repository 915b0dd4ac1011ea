import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { fetchMailbox } from '@dev/devRoutes';
import { createHttpBackend } from '@dev/httpBackend';

import { API_URL } from './settings';

export const backend = createHttpBackend(API_URL);

/** An address that no other flow uses. Flows share one server. */
export function createEmail(): string {
  return `player-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits until `email` has received `codeCount` sign-in codes and returns the newest. */
export async function readSignInCode(email: string, codeCount = 1): Promise<string> {
  let codes: string[] = [];
  await expect
    .poll(async () => {
      codes = (await fetchMailbox(backend, email)).flatMap(({ code }) => code ?? []);
      return codes.length;
    })
    .toBeGreaterThanOrEqual(codeCount);
  return codes[codes.length - 1];
}
