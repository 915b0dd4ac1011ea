import { waitFor } from '@testing-library/react-native';

import { loadRecording } from '@data/recordings/loadRecording';
import { getBackupSummary } from '@data/sync/backupSummary';
import { remoteMatchesChanged } from '@data/sync/syncSlice';

import { signIn } from '../contract/harness';
import { uploadMatch } from '../contract/uploadMatch';
import { createMatchRecord } from '../factories/matchRecord';
import { refuseConnection } from '../fakes/faultyBackend';
import { createNumberedRecording, readBackup } from '../TestPhone';
import {
  backend,
  recording,
  startPhone,
  startSignedInPhone,
  startSyncedPhones,
  syncPhones,
} from './phones';

const TRIM = { startSec: 60, endSec: 240, breaks: [{ startSec: 100, endSec: 130 }] };
const PITCH = { eastM: 1.5, northM: -2, bearingDeg: 90, lengthM: 60, widthM: 35 };

describe('upload', () => {
  test('a signed-out phone sends no request', async () => {
    const phone = await startPhone();
    await phone.deliverRecordings(recording);
    await phone.sync();
    expect(phone.network.requests).toEqual([]);
    expect(await phone.getMatch(recording.id)).toMatchObject({ syncState: 'local', ownerId: null });
  });

  test('the first sign-in claims and uploads the local matches', async () => {
    const phone = await startPhone();
    await phone.deliverRecordings(recording, createNumberedRecording(2));
    const account = await phone.signIn();
    const synced = { syncState: 'synced', ownerId: account.account.id };
    expect(await phone.listMatches()).toMatchObject([synced, synced]);
    expect((await readBackup(account)).matches).toHaveLength(2);
  });

  test('a new match is uploaded without being asked', async () => {
    const { phone, account } = await startSignedInPhone();
    phone.gateways.watch.deliverRecording(recording);
    await waitFor(async () => expect((await readBackup(account)).matches).toHaveLength(1));
  });

  test('a match is `uploading` while its request is in flight', async () => {
    const { phone } = await startSignedInPhone();
    const upload = phone.network.holdRequest('POST /matches', 'beforeServer');
    await phone.deliverRecordings(recording);
    await upload.reached;
    expect((await phone.getMatch(recording.id)).syncState).toBe('uploading');
  });

  test('changes made offline are sent when the connection returns', async () => {
    const { first, account } = await startSyncedPhones();
    first.setOffline(true);
    await first.updateMatch(recording.id, { title: 'Derby' });
    await first.sync();
    first.setOffline(false);
    await waitFor(async () => expect((await readBackup(account)).matches[0].title).toBe('Derby'));
  });

  test('a change to private does not wait for a long first upload', async () => {
    const { first } = await startSyncedPhones({ visibility: 'team' });
    first.setOffline(true);
    await first.deliverRecordings(...[2, 3, 4].map(index => createNumberedRecording(index)));
    const upload = first.network.holdRequest('POST /matches', 'beforeServer');
    first.network.requests.length = 0;
    first.setOffline(false);
    await upload.reached;
    await first.updateMatch(recording.id, { visibility: 'private' });
    upload.release();
    await first.sync();
    const writes = first.network.listRequests('P* /matches*');
    expect(writes.map(request => request.split(' ')[0])).toEqual(['POST', 'PATCH', 'POST', 'POST']);
  });
});

describe('restore', () => {
  test('a second phone gets identical matches, thumbnails and recordings', async () => {
    const { first, second } = await startSyncedPhones({
      title: 'Final 🏆',
      pitchAdjustment: PITCH,
    });
    await first.trimMatch(recording.id, TRIM);
    await syncPhones(first, second);
    expect(await second.listMatches()).toEqual(await first.listMatches());
    expect(await second.getDetail(recording.id)).toEqual(await first.getDetail(recording.id));
    expect(await loadRecording(second.context, recording.id)).toEqual(recording);
  });

  test('figures of another algorithm version are not recalculated', async () => {
    const account = await signIn(backend);
    const figures = {
      ...createMatchRecord(recording).figures,
      algorithmVersion: 0,
      outdoorScore: 7,
    };
    await uploadMatch(account, recording, { figures });
    const { phone } = await startSignedInPhone(account.email);
    expect(await phone.getMatch(recording.id)).toMatchObject({
      algorithmVersion: 0,
      energyScore: 7,
    });
  });

  test('matches are listed before their recordings have arrived', async () => {
    const { account } = await startSyncedPhones();
    const phone = await startPhone();
    phone.network.setFault('GET /matches/*/recording', refuseConnection);
    await phone.signIn(account.email);
    expect(await phone.listMatches()).toMatchObject([{ id: recording.id, thumbnail: null }]);
    expect((await getBackupSummary(phone.context)).pendingDownloadCount).toBe(1);
  });

  test('opening a match downloads its recording at once', async () => {
    const { account } = await startSyncedPhones();
    const phone = await startPhone();
    const download = phone.network.holdRequest('GET /matches/*/recording', 'beforeServer');
    await phone.beginSession(account.email);
    await download.reached;
    expect(await loadRecording(phone.context, recording.id)).toEqual(recording);
    expect((await getBackupSummary(phone.context)).pendingDownloadCount).toBe(0);
  });

  test('an interrupted restore continues after a restart', async () => {
    const { account } = await startSyncedPhones();
    const phone = await startPhone();
    phone.network.setFault('GET /matches/*/recording', refuseConnection);
    await phone.signIn(account.email);
    phone.network.clearFaults();
    await phone.restartApp();
    await waitFor(async () => expect((await phone.listMatches())[0].thumbnail).not.toBeNull());
  });

  test('a damaged download is not stored', async () => {
    const { account } = await startSyncedPhones();
    const phone = await startPhone();
    phone.network.setFault('GET /matches/*/recording', async () => new Response('<html>Log in'));
    await phone.signIn(account.email);
    expect(phone.state.sync.downloadError).toMatchObject({ code: 'recording_corrupt' });
    phone.network.clearFaults();
    expect(await loadRecording(phone.context, recording.id)).toEqual(recording);
  });

  test('the feed follows server revisions, whatever the clocks of the phones say', async () => {
    const { first, second } = await startSyncedPhones();
    first.gateways.clock.setTime('2001-01-01T00:00:00Z');
    await first.updateMatch(recording.id, { title: 'Derby' });
    await syncPhones(first, second);
    expect((await second.getMatch(recording.id)).title).toBe('Derby');
  });

  test('an announcement of a new revision starts a sync', async () => {
    const { first, second } = await startSyncedPhones();
    await first.deleteMatch(recording.id);
    await first.sync();
    second.store.dispatch(remoteMatchesChanged({ revision: 2 }));
    await waitFor(async () => expect(await second.listMatchIds()).toEqual([]));
  });
});

describe('deletion', () => {
  test('acceptance check 12: a deleted match is gone on both signed-in phones', async () => {
    const { first, second } = await startSyncedPhones();
    await first.deleteMatch(recording.id);
    await syncPhones(first, second);
    expect([await first.listMatchIds(), await second.listMatchIds()]).toEqual([[], []]);
  });

  test('the watch cannot restore a match that another phone deleted', async () => {
    const { first, second } = await startSyncedPhones();
    await second.deleteMatch(recording.id);
    await syncPhones(second, first);
    await first.deliverRecordings(recording);
    expect(await first.listMatchIds()).toEqual([]);
  });

  test('erasing device data sends no deletion', async () => {
    const { first, account } = await startSyncedPhones();
    await first.eraseDeviceData();
    await first.signIn(account.email);
    expect(first.network.listRequests('DELETE *')).toEqual([]);
    expect(await first.listMatchIds()).toEqual([recording.id]);
  });
});
