import { loadRecording } from '@data/recordings/loadRecording';
import { deleteAccount } from '@data/session/deleteAccount';
import { getBackupSummary } from '@data/sync/backupSummary';

import { uploadMatch } from '../contract/uploadMatch';
import { loseResponse, refuseConnection, respondWithError } from '../fakes/faultyBackend';
import { createNumberedRecording, readBackup } from '../TestPhone';
import { recording, startPhone, startSignedInPhone, startSyncedPhones } from './phones';

const laterRecording = createNumberedRecording(2);
const RELEASED = { id: recording.id, ownerId: null, visibility: 'private', syncState: 'local' };

describe('account deletion', () => {
  const KEEP_DATA = { erasesDeviceData: false };

  test('matches stay as unclaimed, private and local, and no tombstone is sent', async () => {
    const { first, account } = await startSyncedPhones({ visibility: 'team' });
    await deleteAccount(first.context, KEEP_DATA);
    await first.sync();
    expect(await first.listMatches()).toMatchObject([RELEASED]);
    expect(first.network.listRequests('DELETE *')).toEqual(['DELETE /me']);
    expect(await first.gateways.tokenStorage.getToken()).toBeNull();
    await expect(account.send('GET', '/me')).rejects.toMatchObject({ status: 401 });
  });

  test('the next account claims and uploads the matches that stayed', async () => {
    const { first } = await startSyncedPhones();
    await deleteAccount(first.context, KEEP_DATA);
    expect((await readBackup(await first.signIn())).matches).toMatchObject([{ id: recording.id }]);
  });

  test('a second phone releases its matches at its next sync', async () => {
    const { first, second } = await startSyncedPhones({ visibility: 'team' });
    await deleteAccount(first.context, KEEP_DATA);
    await second.sync();
    expect(second.state.session.session).toEqual({ status: 'signedOut' });
    expect(await second.listMatches()).toMatchObject([RELEASED]);
  });

  test('a phone that was signed out keeps its matches when the address signs up again', async () => {
    const { first, second, account } = await startSyncedPhones({ visibility: 'team' });
    await second.signOut();
    await deleteAccount(first.context, KEEP_DATA);
    const { matches } = await readBackup(await second.signIn(account.email));
    expect(matches).toMatchObject([{ id: recording.id, visibility: 'private' }]);
  });

  test('the backup is downloaded before it is deleted', async () => {
    const { first, account } = await startSyncedPhones();
    await uploadMatch(account, laterRecording);
    await deleteAccount(first.context, KEEP_DATA);
    expect(await loadRecording(first.context, laterRecording.id)).toEqual(laterRecording);
  });

  test('the account stays when the connection fails during that download', async () => {
    const { first, account } = await startSyncedPhones();
    await uploadMatch(account, laterRecording);
    first.network.setFault('GET /matches/*/recording', refuseConnection);
    await expect(deleteAccount(first.context, KEEP_DATA)).rejects.toMatchObject({
      code: 'network_error',
    });
    expect((await readBackup(account)).matches).toHaveLength(2);
  });

  test('a damaged recording does not hide a connection failure during that download', async () => {
    const { phone, account } = await startSignedInPhone();
    await uploadMatch(account, recording);
    await uploadMatch(account, laterRecording);
    phone.network.setFault(`GET /matches/${laterRecording.id}/*`, async () => new Response('?'));
    phone.network.setFault(`GET /matches/${recording.id}/*`, refuseConnection);
    await expect(deleteAccount(phone.context, KEEP_DATA)).rejects.toMatchObject({
      code: 'network_error',
    });
    expect((await readBackup(account)).matches).toHaveLength(2);
  });

  test('an invalid feed page does not skip the recordings that can be downloaded', async () => {
    const { phone, account } = await startSignedInPhone();
    await uploadMatch(account, recording);
    phone.network.setFault('GET /matches/*/recording', refuseConnection);
    await phone.sync();
    phone.network.clearFaults();
    phone.network.setFault('GET /matches/changes', async () => Response.json({}));
    await deleteAccount(phone.context, KEEP_DATA);
    expect(await loadRecording(phone.context, recording.id)).toEqual(recording);
  });

  test('a phone in the middle of a restore keeps the figures, and waits for no upload', async () => {
    const { first, account } = await startSyncedPhones();
    const phone = await startPhone();
    phone.network.setFault('GET /matches/*/recording', refuseConnection);
    await phone.signIn(account.email);
    await deleteAccount(first.context, KEEP_DATA);
    await phone.sync();
    await phone.signIn();
    expect(await phone.listMatchIds()).toEqual([recording.id]);
    expect(await getBackupSummary(phone.context)).toMatchObject({
      matchCount: 0,
      pendingUploadCount: 0,
      pendingDownloadCount: 0,
      unrecoverableCount: 1,
    });
  });

  test('an upload that keeps failing does not block it', async () => {
    const { phone } = await startSignedInPhone();
    phone.network.setFault('POST /matches', respondWithError(500, 'internal_error'));
    await phone.deliverRecordings(recording);
    await deleteAccount(phone.context, KEEP_DATA);
    expect(await phone.listMatches()).toMatchObject([RELEASED]);
  });

  test.each([false, true])(
    'a retry after a lost response completes it (erasesDeviceData: %s)',
    async erasesDeviceData => {
      const { first } = await startSyncedPhones();
      first.network.setFault('DELETE /me', loseResponse);
      await expect(deleteAccount(first.context, { erasesDeviceData })).rejects.toMatchObject({
        code: 'network_error',
      });
      first.network.clearFaults();
      await deleteAccount(first.context, { erasesDeviceData });
      expect(await first.listMatches()).toMatchObject(erasesDeviceData ? [] : [RELEASED]);
    },
  );

  test('"erase device data" also removes the matches and the profile', async () => {
    const { first } = await startSyncedPhones();
    await deleteAccount(first.context, { erasesDeviceData: true });
    expect(await first.listMatchIds()).toEqual([]);
    expect(first.state.preferences.profile).toBeNull();
  });
});
