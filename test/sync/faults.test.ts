import { waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@data/api/http';

import { loseResponse, refuseConnection, respondWithError } from '../fakes/faultyBackend';
import { createNumberedRecording, readBackup } from '../TestPhone';
import { recording, startSignedInPhone, startSyncedPhones, syncPhones } from './phones';

const UPLOAD = 'POST /matches';

afterEach(() => jest.useRealTimers());

describe('a lost upload response', () => {
  /** The server has the match, and the phone has not learnt that. */
  async function loseUploadResponse() {
    const { phone, account } = await startSignedInPhone();
    phone.network.setFault(UPLOAD, (forward, signal) => {
      phone.network.setFault('GET *', refuseConnection);
      return loseResponse(forward, signal);
    });
    await phone.deliverRecordings(recording);
    await phone.sync();
    expect((await phone.getMatch(recording.id)).syncState).toBe('failed');
    return { phone, account };
  }

  test('gives one match', async () => {
    const { phone, account } = await loseUploadResponse();
    phone.network.clearFaults();
    await phone.sync();
    expect(await phone.listMatches()).toMatchObject([{ syncState: 'synced' }]);
    expect((await readBackup(account)).matches).toMatchObject([{ id: recording.id, revision: 1 }]);
  });

  test('does not lose an edit made afterwards', async () => {
    const { phone, account } = await loseUploadResponse();
    await phone.updateMatch(recording.id, { title: 'Derby', visibility: 'team' });
    phone.network.clearFaults();
    await phone.sync();
    expect((await readBackup(account)).matches).toMatchObject([
      { title: 'Derby', visibility: 'team' },
    ]);
  });

  test('does not bring back a match deleted afterwards', async () => {
    const { phone, account } = await loseUploadResponse();
    await phone.deleteMatch(recording.id);
    phone.network.clearFaults();
    await phone.sync();
    expect(await phone.listMatchIds()).toEqual([]);
    expect((await readBackup(account)).matches).toEqual([]);
  });

  test('does not bring back a match that another phone has deleted since', async () => {
    const { phone, account } = await loseUploadResponse();
    await account.send('DELETE', `/matches/${recording.id}`);
    phone.network.clearFaults();
    await phone.sync();
    expect(await phone.listMatchIds()).toEqual([]);
    expect((await readBackup(account)).matches).toEqual([]);
  });
});

test.each(['beforeServer', 'afterServer'] as const)(
  'a restart in the middle of an upload (%s) gives one match',
  async stage => {
    const { phone, account } = await startSignedInPhone();
    const upload = phone.network.holdRequest(UPLOAD, stage);
    await phone.deliverRecordings(recording);
    await upload.reached;
    await phone.restartApp();
    await phone.sync();
    expect(await phone.listMatches()).toMatchObject([{ syncState: 'synced' }]);
    expect((await readBackup(account)).matches).toMatchObject([{ id: recording.id, revision: 1 }]);
  },
);

test('a match that a killed process left as `uploading` becomes `local`', async () => {
  const { phone } = await startSignedInPhone();
  phone.setOffline(true);
  await phone.deliverRecordings(recording);
  await phone.gateways.database.execute(`UPDATE matches SET sync_state = 'uploading'`);
  await phone.restartApp();
  await phone.sync();
  expect((await phone.getMatch(recording.id)).syncState).toBe('local');
});

test('unsent edits and deletions survive a restart and a year offline', async () => {
  const { first, account } = await startSyncedPhones();
  const deleted = createNumberedRecording(2);
  await first.deliverRecordings(deleted);
  await first.sync();
  first.setOffline(true);
  await first.updateMatch(recording.id, { indoor: true });
  await first.deleteMatch(deleted.id);
  first.gateways.clock.advanceTime(365 * 86_400_000);
  await first.restartApp();
  first.setOffline(false);
  await first.sync();
  expect(await readBackup(account)).toMatchObject({
    matches: [{ id: recording.id, indoor: true }],
    deletions: [{ id: deleted.id }],
  });
});

describe('a failing server', () => {
  test('a 5xx marks the match `failed`, and the retry uploads it', async () => {
    const { phone, account } = await startSignedInPhone();
    phone.network.setFault(UPLOAD, respondWithError(503, 'service_unavailable'));
    await phone.deliverRecordings(recording);
    expect(await phone.sync()).toMatchObject({ code: 'service_unavailable' });
    expect((await phone.getMatch(recording.id)).syncState).toBe('failed');

    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask'] });
    await phone.sync();
    phone.network.clearFaults();
    jest.advanceTimersByTime(5 * 60_000);
    jest.useRealTimers();
    await waitFor(async () => expect((await readBackup(account)).matches).toHaveLength(1));
  });

  test('an upload that times out after the server stored it gives one match', async () => {
    const { phone, account } = await startSignedInPhone();
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask'] });
    const upload = phone.network.holdRequest(UPLOAD, 'afterServer');
    await phone.deliverRecordings(recording);
    await upload.reached;
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await phone.sync();
    expect(await phone.listMatches()).toMatchObject([{ syncState: 'synced' }]);
    expect((await readBackup(account)).matches).toHaveLength(1);
  });

  test.each([
    [500, 'internal_error'],
    [422, 'invalid_recording'],
  ])('a match that always gets a %d does not block the others', async (status, code) => {
    const { phone, account } = await startSignedInPhone();
    const rejected = createNumberedRecording(3);
    const { fetch } = phone.network;
    phone.network.fetch = async (url, init) =>
      init.body instanceof Uint8Array && Buffer.from(init.body).includes(rejected.id)
        ? Response.json({ code, message: code }, { status })
        : fetch(url, init);
    phone.setOffline(true);
    await phone.deliverRecordings(recording, createNumberedRecording(2), rejected);
    phone.setOffline(false);
    await phone.sync();
    const syncStates = (await phone.listMatches()).map(match => match.syncState);
    expect(syncStates).toEqual(['failed', 'synced', 'synced']);
    expect((await readBackup(account)).matches).toHaveLength(2);
  });

  test('a deletion whose response is lost is sent again', async () => {
    const { first } = await startSyncedPhones();
    first.network.setFault('DELETE /matches/*', loseResponse);
    await first.deleteMatch(recording.id);
    await first.sync();
    first.network.clearFaults();
    expect(await first.sync()).toBeNull();
    expect(await first.listMatchIds()).toEqual([]);
  });

  test('a match that the server has lost is uploaded again when it is edited', async () => {
    const { first } = await startSyncedPhones();
    first.network.setFault('PATCH /matches/*', respondWithError(404, 'not_found'));
    await first.updateMatch(recording.id, { title: 'Derby' });
    await first.sync();
    expect(first.network.listRequests(UPLOAD).length).toBeGreaterThan(1);
  });

  test('an invalid feed page changes nothing on the phone', async () => {
    const { first } = await startSyncedPhones();
    const page = { matches: [{ id: recording.id }], deletions: [], revision: 9, hasMore: false };
    const matches = await first.listMatches();
    first.network.setFault('GET /matches/changes', async () => Response.json(page));
    expect(await first.sync()).toMatchObject({ code: 'invalid_response' });
    expect(await first.listMatches()).toEqual(matches);
  });
});

test('a full disk during a restore skips no part of the feed', async () => {
  const { first, second } = await startSyncedPhones();
  await first.deliverRecordings(createNumberedRecording(2));
  await first.sync();
  const feed = second.network.holdRequest('GET /matches/changes', 'afterServer');
  const run = second.context.workers.sync.requestRun();
  await feed.reached;
  second.gateways.switches.updateState({ isDiskFull: true });
  feed.release();
  expect(await run).toMatchObject({ code: 'storage_full' });
  second.gateways.switches.updateState({ isDiskFull: false });
  await second.sync();
  expect(await second.listMatchIds()).toEqual(await first.listMatchIds());
});

test('a phone that reads the feed between two uploads committed out of order gets both', async () => {
  const { first, second, account } = await startSyncedPhones();
  const { phone: reader } = await startSignedInPhone(account.email);
  const earlierUpload = first.network.holdRequest(UPLOAD, 'beforeServer');
  await first.deliverRecordings(createNumberedRecording(2));
  await earlierUpload.reached;
  await second.deliverRecordings(createNumberedRecording(3));
  await syncPhones(second, reader);
  expect(await reader.listMatchIds()).toHaveLength(2);
  earlierUpload.release();
  await syncPhones(first, reader);
  expect(await reader.listMatchIds()).toHaveLength(3);
});
