import { createFakeApi } from '@dev/fakeApi';
import { refuseConnection } from '@test/fakes/faultyBackend';
import { syncPhones } from '@test/sync/phones';
import { createNumberedRecording, readBackup, TestPhone } from '@test/TestPhone';

import { loadRecording } from '../recordings/loadRecording';

const recording = createNumberedRecording(1);
const laterRecording = createNumberedRecording(2);

/** Two phones with one shared match. `restoreServer` returns the server to this state. */
async function setUpBackup() {
  const backend = createFakeApi({ clock: Date });
  const first = await TestPhone.start({ backend });
  const second = await TestPhone.start({ backend });
  await first.deliverRecordings(recording);
  await first.updateMatch(recording.id, { visibility: 'team' });
  const account = await first.signIn();
  await second.signIn(account.email);

  const { revision, matches } = backend.server.getBackup(account.account.id);
  const savedEntries = [...matches].map(([id, entry]) => [id, { ...entry }] as const);
  function restoreServer({ advancesRevision = true } = {}) {
    backend.server.backups.set(account.account.id, {
      revision: advancesRevision ? Date.now() : revision,
      matches: new Map(savedEntries),
      tombstones: new Map(),
    });
  }
  return { backend, first, second, account, restoreServer };
}

test.each([true, false])(
  'a lost upload and a lost edit are sent again (advancesRevision: %s)',
  async advancesRevision => {
    const { first, account, restoreServer } = await setUpBackup();
    await first.updateMatch(recording.id, { title: 'Derby' });
    await first.deliverRecordings(laterRecording);
    await first.sync();
    restoreServer({ advancesRevision });
    expect(await first.sync()).toBeNull();
    expect((await readBackup(account)).matches).toMatchObject([
      { id: recording.id, title: 'Derby' },
      { id: laterRecording.id },
    ]);
    expect(await first.listMatches()).toMatchObject(Array(2).fill({ syncState: 'synced' }));
  },
);

test('a lost deletion is sent again, also to a phone that had not seen it', async () => {
  const { first, second, account, restoreServer } = await setUpBackup();
  await first.deleteMatch(recording.id);
  await first.sync();
  restoreServer();
  await syncPhones(second, first);
  expect((await readBackup(account)).matches).toEqual([]);
  expect([await first.listMatchIds(), await second.listMatchIds()]).toEqual([[], []]);
});

test('a lost change to private survives the upload of a phone that had not seen it', async () => {
  const { first, second, account, restoreServer } = await setUpBackup();
  await first.deliverRecordings(laterRecording);
  await first.updateMatch(laterRecording.id, { visibility: 'team' });
  await syncPhones(first, second);
  await first.updateMatch(laterRecording.id, { visibility: 'private' });
  await first.sync();
  restoreServer();
  await syncPhones(second, first);
  expect((await readBackup(account)).matches.at(-1)).toMatchObject({
    id: laterRecording.id,
    visibility: 'private',
  });
});

test('a phone that lacks the recording of a lost match gets it from the phone that has it', async () => {
  const { first, second, restoreServer } = await setUpBackup();
  await first.deliverRecordings(laterRecording);
  second.network.setFault('GET /matches/*/recording', refuseConnection);
  await syncPhones(first, second);
  restoreServer();
  second.network.clearFaults();
  await syncPhones(second, first);
  second.setOffline(true);
  expect(await loadRecording(second.context, laterRecording.id)).toEqual(laterRecording);
});

test('an unsent edit is kept', async () => {
  const { first, account, restoreServer } = await setUpBackup();
  first.setOffline(true);
  await first.updateMatch(recording.id, { title: 'Derby' });
  restoreServer();
  first.setOffline(false);
  await first.sync();
  expect((await readBackup(account)).matches).toMatchObject([{ title: 'Derby' }]);
});

test('a new phone receives the restored backup and sends nothing', async () => {
  const { backend, account, restoreServer } = await setUpBackup();
  restoreServer();
  const phone = await TestPhone.start({ backend });
  await phone.signIn(account.email);
  expect(await phone.listMatches()).toMatchObject([{ id: recording.id, visibility: 'team' }]);
  expect(phone.network.listRequests('(POST|PATCH|DELETE) /matches*')).toEqual([]);
});
