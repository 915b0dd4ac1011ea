import { createMatchRecord } from '@test/factories/matchRecord';
import { createRecordingId } from '@test/factories/recording';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { loadRecording } from '../recordings/loadRecording';
import { recalculateMatches } from './matchCommands';
import { storeRecording } from './storeRecording';

const watchRecording = createNumberedRecording(1, { startedAt: '2026-10-10T13:00:00.000Z' });
/** The same session from another device, started 20 seconds earlier. */
const importedRecording = createNumberedRecording(2, {
  startedAt: '2026-10-10T12:59:40.000Z',
  elapsedSec: 330,
});
let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

describe('import', () => {
  test('the same session imported twice is one match', async () => {
    await phone.importRecording(importedRecording);
    expect(await phone.importRecording({ ...importedRecording, id: createRecordingId(3) })).toEqual(
      {
        status: 'duplicate',
        matchId: importedRecording.id,
      },
    );
    expect(await phone.listMatchIds()).toEqual([importedRecording.id]);
  });

  test('a session that the watch has recorded is not imported', async () => {
    await phone.deliverRecordings(watchRecording);
    expect(await phone.importRecording(importedRecording)).toEqual({
      status: 'duplicate',
      matchId: watchRecording.id,
    });
  });

  test('a trimmed match is still recognized by its whole recording', async () => {
    await phone.deliverRecordings(watchRecording);
    await phone.trimMatch(watchRecording.id, { startSec: 240, endSec: 300, breaks: [] });
    expect((await phone.importRecording(importedRecording)).status).toBe('duplicate');
  });

  test('a deleted match can be imported again, under a new id', async () => {
    await phone.importRecording(importedRecording);
    await phone.deleteMatch(importedRecording.id);
    const { status, matchId } = await phone.importRecording(importedRecording);
    expect([status, await phone.listMatchIds()]).toEqual(['stored', [matchId]]);
    expect(matchId).not.toBe(importedRecording.id);
  });
});

describe("the watch's recording of an imported session", () => {
  test('replaces the samples and keeps the edits, with the trim at the same instants', async () => {
    const edits = {
      title: 'Derby',
      sport: 'futsal',
      visibility: 'team',
      indoor: true,
      rotateSecondHalf: false,
    } as const;
    await phone.importRecording(importedRecording);
    await phone.updateMatch(importedRecording.id, {
      ...edits,
      pitchAdjustment: { eastM: 0, northM: 0, bearingDeg: 90, lengthM: 60, widthM: 30 },
    });
    await phone.trimMatch(importedRecording.id, { startSec: 80, endSec: 260, breaks: [] });
    await recalculateMatches(phone.context, 'female');
    await phone.deliverRecordings(watchRecording);
    expect(await phone.listMatches()).toMatchObject([
      {
        ...edits,
        id: watchRecording.id,
        source: 'watch',
        gender: 'female',
        trim: { startSec: 60, endSec: 240 },
        pitchAdjustment: { bearingDeg: 90, lengthM: 60 },
      },
    ]);
    expect(await loadRecording(phone.context, watchRecording.id)).toEqual(watchRecording);
  });

  test('is outdoor when the import was indoor only for lack of positions', async () => {
    await phone.importRecording({ ...importedRecording, trackPoints: [] });
    await phone.deliverRecordings(watchRecording);
    expect(await phone.listMatches()).toMatchObject([{ id: watchRecording.id, indoor: false }]);
  });

  test('never replaces another recording of the watch', async () => {
    await phone.deliverRecordings(watchRecording, importedRecording);
    expect(await phone.listMatchIds()).toHaveLength(2);
  });
});

describe('archive restore', () => {
  const record = createMatchRecord(watchRecording, { title: 'Derby' });
  const archivedFields = { ...record, figures: { ...record.figures, outdoorScore: 7 } };

  function restoreMatch() {
    return storeRecording(phone.context, {
      recording: watchRecording,
      source: 'watch',
      archivedFields,
    });
  }

  test('keeps the archived settings and figures', async () => {
    await restoreMatch();
    expect(await phone.getMatch(watchRecording.id)).toMatchObject({
      title: 'Derby',
      energyScore: 7,
    });
  });

  test('recognizes a watch recording that is stored under another id', async () => {
    await phone.deliverRecordings({ ...watchRecording, id: createRecordingId(3) });
    expect(await restoreMatch()).toEqual({ status: 'duplicate', matchId: createRecordingId(3) });
  });

  test('gives a deleted match one new id, however often it is restored', async () => {
    await phone.deliverRecordings(watchRecording);
    await phone.deleteMatch(watchRecording.id);
    const { matchId } = await restoreMatch();
    expect(matchId).not.toBe(watchRecording.id);
    expect(await restoreMatch()).toEqual({ status: 'duplicate', matchId });
  });
});
