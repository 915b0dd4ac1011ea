import type { Account } from '@data/api/generated';
import { saveProfile } from '@data/preferences/preferences';
import { resolveProfileConflict } from '@data/sync/syncProfile';
import { DEMO_PROFILE } from '@dev/seedDevice';

import { signIn, type ApiClient } from '../contract/harness';
import { respondWithError } from '../fakes/faultyBackend';
import { readBackup } from '../TestPhone';
import {
  backend,
  recording,
  startPhone,
  startSignedInPhone,
  startSyncedPhones,
  syncPhones,
} from './phones';

const OTHER_PROFILE = { displayName: 'Sam Okafor', gender: 'female' } as const;

async function readProfile(account: ApiClient) {
  return (await account.send<Account>('GET', '/me')).profile;
}

test("a new account takes the phone's profile", async () => {
  const { phone, account } = await startSignedInPhone();
  expect(await readProfile(account)).toEqual(DEMO_PROFILE);
  expect(phone.state.preferences.profile?.accountId).toBe(account.account.id);
});

test('a different profile on the account changes neither side until the player chooses', async () => {
  const { email } = await signIn(backend, { profile: OTHER_PROFILE });
  const { phone, account } = await startSignedInPhone(email);
  expect(phone.state.sync.conflictingProfile).toEqual(OTHER_PROFILE);
  expect(phone.state.preferences.profile).toMatchObject(DEMO_PROFILE);
  expect(await readProfile(account)).toEqual(OTHER_PROFILE);
});

test('the chosen profile reaches the account', async () => {
  const { email } = await signIn(backend, { profile: OTHER_PROFILE });
  const { phone, account } = await startSignedInPhone(email);
  await resolveProfileConflict(phone.context, DEMO_PROFILE);
  await phone.sync();
  expect(phone.state.sync.conflictingProfile).toBeNull();
  expect(await readProfile(account)).toEqual(DEMO_PROFILE);
});

test('an offline edit survives a restart and reaches the other phone and its watch', async () => {
  const { first, second } = await startSyncedPhones();
  first.setOffline(true);
  await saveProfile(first.context, OTHER_PROFILE);
  await first.restartApp();
  first.setOffline(false);
  await syncPhones(first, second);
  expect(second.state.preferences.profile).toMatchObject(OTHER_PROFILE);
  expect(second.gateways.watch.link.getState().profile).toEqual(OTHER_PROFILE);
});

test('a profile that the server rejects does not hold back the matches', async () => {
  const phone = await startPhone();
  phone.network.setFault('PUT /me', respondWithError(422, 'validation_failed'));
  await phone.deliverRecordings(recording);
  expect((await readBackup(await phone.signIn())).matches).toHaveLength(1);
});
