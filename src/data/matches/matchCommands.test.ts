import { createTrackPoint } from '@test/factories/recording';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { saveProfile } from '../preferences/preferences';
import { countOtherGenderMatches, recalculateMatches, shareAllMatches } from './matchCommands';
import { matchesApi } from './matchesApi';

const recording = createNumberedRecording(1);
const { id } = recording;
const TRIM = { startSec: 60, endSec: 240, breaks: [{ startSec: 120, endSec: 180 }] };
let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
  await phone.deliverRecordings(recording);
});

test('a title is stored as text', async () => {
  const title = `'); DROP TABLE matches; -- "<&> 🏆`;
  await phone.updateMatch(id, { title });
  expect((await phone.getMatch(id)).title).toBe(title);
});

test('the indoor toggle is reversible', async () => {
  const match = await phone.getMatch(id);
  await phone.updateMatch(id, { indoor: true });
  expect((await phone.getMatch(id)).energyScore).toBe(match.indoorScore);
  await phone.updateMatch(id, { indoor: false });
  expect(await phone.getMatch(id)).toEqual(match);
});

test('a trim replaces the figures, and removing it restores them', async () => {
  const detail = await phone.getDetail(id);
  await phone.trimMatch(id, TRIM);
  expect(await phone.getMatch(id)).toMatchObject({ trim: TRIM, durationSec: 120, sprintCount: 2 });
  await phone.trimMatch(id, null);
  expect(await phone.getDetail(id)).toEqual(detail);
});

test('a trim that removes every position makes the match indoor until it is undone', async () => {
  const sparse = createNumberedRecording(2, {
    trackPoints: [createTrackPoint(0), createTrackPoint(1)],
  });
  await phone.deliverRecordings(sparse);
  await phone.trimMatch(sparse.id, TRIM);
  expect((await phone.getMatch(sparse.id)).indoor).toBe(true);
  await phone.trimMatch(sparse.id, null);
  expect((await phone.getMatch(sparse.id)).indoor).toBe(false);
});

test('a new gender in the profile leaves earlier matches as they are', async () => {
  await saveProfile(phone.context, { displayName: 'Sam', gender: 'female' });
  expect((await phone.getMatch(id)).gender).toBe('male');
  expect(await countOtherGenderMatches(phone.context, 'female')).toBe(1);
});

test('recalculating for a new gender keeps the trim', async () => {
  await phone.trimMatch(id, TRIM);
  expect(await recalculateMatches(phone.context, 'female')).toEqual({
    recalculatedCount: 1,
    skippedCount: 0,
  });
  expect(await phone.getMatch(id)).toMatchObject({ gender: 'female', trim: TRIM });
});

test('recalculating skips a match without its recording and continues', async () => {
  const restored = createNumberedRecording(2);
  await phone.deliverRecordings(restored);
  await phone.gateways.database.execute('DELETE FROM recordings WHERE match_id = ?', [restored.id]);
  expect(await recalculateMatches(phone.context, 'female')).toEqual({
    recalculatedCount: 1,
    skippedCount: 1,
  });
});

test('sharing past matches makes each one visible to teams', async () => {
  await phone.deliverRecordings(createNumberedRecording(2));
  await shareAllMatches(phone.context);
  expect((await phone.listMatches()).map(match => match.visibility)).toEqual(['team', 'team']);
});

test('deleting a match removes its recording and thumbnail', async () => {
  await phone.deleteMatch(id);
  expect(
    await phone.gateways.database.execute(
      'SELECT match_id FROM recordings UNION ALL SELECT match_id FROM thumbnails',
    ),
  ).toEqual([]);
});

test('an edit on a full disk is reported and changes nothing', async () => {
  phone.gateways.switches.updateState({ isDiskFull: true });
  const { error } = await phone.store.dispatch(
    matchesApi.endpoints.updateMatch.initiate({ id, changes: { title: 'Derby' } }),
  );
  expect(error).toEqual({ code: 'storage_full' });
  expect((await phone.getMatch(id)).title).toBeNull();
});

test('an edit of a deleted match is reported', async () => {
  await phone.deleteMatch(id);
  await expect(phone.updateMatch(id, { title: 'Derby' })).rejects.toMatchObject({
    code: 'match_missing',
  });
});
