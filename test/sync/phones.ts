/** The tests in this directory run against the fake in Jest, and the real server in test:contract. */
import type { MatchSettings } from '@domain/types';

import { createContractBackend } from '../contract/harness';
import { createNumberedRecording, TestPhone } from '../TestPhone';

export const backend = createContractBackend();
export const recording = createNumberedRecording(1);

export function startPhone() {
  return TestPhone.start({ backend });
}

export async function startSignedInPhone(email?: string) {
  const phone = await startPhone();
  return { phone, account: await phone.signIn(email) };
}

/** Two phones of one account. Both have `recording` as a synced match. */
export async function startSyncedPhones(settings: Partial<MatchSettings> = {}) {
  const first = await startPhone();
  await first.deliverRecordings(recording);
  await first.updateMatch(recording.id, settings);
  const account = await first.signIn();
  const { phone: second } = await startSignedInPhone(account.email);
  return { first, second, account };
}

/** Syncs each phone twice, so that each has read what the others sent. */
export async function syncPhones(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
