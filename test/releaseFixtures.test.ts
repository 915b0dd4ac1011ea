/** The files in fixtures/release-1 were written by release 1. They are never regenerated. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getStoredMatch } from '@data/matches/matchTable';
import { decodeRecording } from '@data/recordings/codec';
import { loadRecording } from '@data/recordings/loadRecording';
import { listPendingEdits } from '@data/sync/applyRemoteChanges';
import { getBackupSummary } from '@data/sync/backupSummary';
import { parseRecordingJson } from '@domain/recording/parseRecording';

import { readArchiveBytes, restoreArchiveBytes } from './archives';
import { createRecording, createRecordingId } from './factories/recording';
import { TestPhone } from './TestPhone';

const [SYNCED_ID, EDITED_ID, UNSYNCED_ID, DELETED_ID, DELETED_OFFLINE_ID] = [1, 2, 3, 4, 5].map(
  createRecordingId,
);

function readFixture(name: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', 'release-1', name)));
}

function readTextFixture(name: string) {
  return Buffer.from(readFixture(name)).toString();
}

const expected = JSON.parse(readTextFixture('expected.json'));
const expectedRecording = JSON.parse(readTextFixture('recording.json'));

function startUpgradedPhone() {
  return TestPhone.start({ profile: null, databaseBytes: readFixture('phone.sqlite') });
}

async function expectAllMatches(phone: TestPhone) {
  const ids = await phone.listMatchIds();
  const matches = await Promise.all(ids.map(id => getStoredMatch(phone.gateways.database, id)));
  expect(matches.map(({ record }) => record)).toMatchObject(expected.matches);
  expect((await phone.getLifetimeStats()).totals).toMatchObject(expected.totals);
  const recordings = await Promise.all(ids.map(id => loadRecording(phone.context, id)));
  expect(recordings.at(-1)).toMatchObject(expectedRecording);
}

describe('a recording of release 1', () => {
  test('parses from JSON', () => {
    expect(parseRecordingJson(readTextFixture('recording.json'))).toMatchObject(expectedRecording);
  });

  test('decodes from its stored bytes', () => {
    expect(decodeRecording(readFixture('recording.gz'))).toMatchObject(expectedRecording);
  });
});

describe('a phone of release 1', () => {
  test('keeps its matches, recordings and totals', async () => {
    await expectAllMatches(await startUpgradedPhone());
  });

  test('keeps its account and its unsent upload, edits and deletion', async () => {
    const phone = await startUpgradedPhone();
    expect(phone.state.session.session).toMatchObject({ email: 'alex@example.com' });
    expect(await phone.listMatches()).toMatchObject([
      { id: UNSYNCED_ID, syncState: 'local' },
      { id: EDITED_ID, syncState: 'local' },
      { id: SYNCED_ID, syncState: 'synced' },
    ]);
    const edits = await listPendingEdits(phone.gateways.database, EDITED_ID);
    expect(edits.map(({ field }) => field).sort()).toEqual(['figures', 'title', 'visibility']);
    expect(await getBackupSummary(phone.context)).toMatchObject({
      pendingUploadCount: 1,
      pendingChangeCount: 2,
    });
  });

  test.each([DELETED_ID, DELETED_OFFLINE_ID])('keeps match %s deleted', async id => {
    const phone = await startUpgradedPhone();
    await phone.deliverRecordings(createRecording({ id }));
    expect(await phone.gateways.watch.listInboxFiles()).toEqual([]);
    expect(await phone.listMatchIds()).not.toContain(id);
  });

  test('keeps its profile and settings', async () => {
    const phone = await startUpgradedPhone();
    const items: Record<string, string> = JSON.parse(readTextFixture('preferences.json'));
    for (const [key, value] of Object.entries(items)) {
      await phone.gateways.keyValueStorage.setItem(key, value);
    }
    await phone.restartApp();
    expect(phone.state.preferences).toMatchObject({
      profile: JSON.parse(items.profile),
      settings: JSON.parse(items.settings),
    });
  });
});

describe('an archive of release 1', () => {
  test('restores its matches, recordings and totals', async () => {
    const phone = await TestPhone.start();
    await restoreArchiveBytes(phone, readFixture('archive.zip'));
    await expectAllMatches(phone);
  });

  test('holds the profile and the settings', async () => {
    expect((await readArchiveBytes(readFixture('archive.zip'))).manifest).toMatchObject({
      profile: { displayName: 'Alex Moreno', gender: 'male' },
      settings: { defaultVisibility: 'team' },
    });
  });
});
