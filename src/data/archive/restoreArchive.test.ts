import fc from 'fast-check';

import { createFakeApi } from '@dev/fakeApi';
import { parseRecording } from '@domain/recording/parseRecording';
import { matchTitleSchema } from '@domain/text';
import { getTrimError, normalizeTrim } from '@domain/trim';
import { GENDERS, SPORTS, VISIBILITIES } from '@domain/types';
import {
  editArchive,
  exportArchiveBytes,
  readArchiveBytes,
  restoreArchiveBytes,
} from '@test/archives';
import { recordingArbitrary } from '@test/factories/recordingArbitrary';
import { createFakeClock } from '@test/fakes/clock';
import { createNumberedRecording, readBackup, TestPhone } from '@test/TestPhone';

import { updateSettings } from '../preferences/preferences';
import { loadRecording } from '../recordings/loadRecording';
import { getRecordingPath } from './format';
import { restoreMatches, restorePreferences } from './restoreArchive';

const [first, second] = [1, 2].map(index => createNumberedRecording(index));

const matchArbitrary = fc.record({
  recording: recordingArbitrary,
  gender: fc.constantFrom(...GENDERS),
  isImported: fc.boolean(),
  trimStartSec: fc.option(fc.nat(60)),
  settings: fc.record({
    sport: fc.constantFrom(...SPORTS),
    title: fc.string({ unit: 'binary', maxLength: 80 }).map(text => matchTitleSchema.parse(text)),
    indoor: fc.boolean(),
    visibility: fc.constantFrom(...VISIBILITIES),
    rotateSecondHalf: fc.boolean(),
    pitchAdjustment: fc.option(
      fc.record({
        eastM: fc.integer({ min: -50, max: 50 }),
        northM: fc.double({ min: 0.1, max: 50, noNaN: true }),
        bearingDeg: fc.nat(359),
        lengthM: fc.integer({ min: 40, max: 110 }),
        widthM: fc.integer({ min: 20, max: 70 }),
      }),
    ),
  }),
});

async function readEverything(phone: TestPhone) {
  await phone.sync();
  const matches = await phone.listMatches();
  return {
    matches,
    details: await Promise.all(matches.map(({ id }) => phone.getDetail(id))),
    recordings: await Promise.all(matches.map(({ id }) => loadRecording(phone.context, id))),
    stats: await phone.getLifetimeStats(),
  };
}

async function exportRecordings(...recordings: (typeof first)[]) {
  const phone = await TestPhone.start();
  await phone.deliverRecordings(...recordings);
  return { phone, bytes: await exportArchiveBytes(phone) };
}

test('export then restore gives identical matches', async () => {
  const property = fc.asyncProperty(fc.array(matchArbitrary, { maxLength: 3 }), async matches => {
    const [source, target] = [await TestPhone.start(), await TestPhone.start()];
    for (const [
      index,
      { gender, isImported, trimStartSec, settings, ...match },
    ] of matches.entries()) {
      const { id, startedAt } = createNumberedRecording(index + 1);
      const recording = parseRecording({ ...match.recording, id, startedAt, gender });
      await (isImported ? source.importRecording(recording) : source.deliverRecordings(recording));
      const { elapsedSec } = recording;
      const trim = normalizeTrim(
        { startSec: trimStartSec ?? 0, endSec: elapsedSec, breaks: [] },
        elapsedSec,
      );
      if (trim && !getTrimError(recording, trim)) await source.trimMatch(id, trim);
      await source.updateMatch(id, settings);
    }

    const counts = await restoreArchiveBytes(target, await exportArchiveBytes(source));

    expect(counts).toEqual({ restored: matches.length, duplicate: 0, damaged: 0 });
    expect(await readEverything(target)).toEqual(await readEverything(source));
  });
  await fc.assert(property, { seed: 7, numRuns: 25 });
}, 60_000);

test('figures of an earlier algorithm are not recalculated', async () => {
  const { phone } = await exportRecordings(first);
  await phone.gateways.database.execute(
    `UPDATE matches SET figures = json_set(figures, '$.outdoorScore', 7)`,
  );
  const target = await TestPhone.start();

  await restoreArchiveBytes(target, await exportArchiveBytes(phone));

  expect((await target.getMatch(first.id)).energyScore).toBe(7);
});

test('the profile and the settings are restored', async () => {
  const profile = { displayName: 'Noor ⚽', gender: 'female' } as const;
  const [source, target] = [await TestPhone.start({ profile }), await TestPhone.start()];
  await updateSettings(source.context, { theme: 'dark', defaultVisibility: 'team' });

  await restorePreferences(
    target.context,
    (await readArchiveBytes(await exportArchiveBytes(source))).manifest,
  );

  expect(target.state.preferences).toMatchObject({
    profile,
    settings: source.state.preferences.settings,
  });
});

test('a second restore adds nothing and keeps later edits', async () => {
  const { bytes } = await exportRecordings(first, second);
  const target = await TestPhone.start();
  await restoreArchiveBytes(target, bytes);
  await target.updateMatch(first.id, { title: 'Later' });

  expect(await restoreArchiveBytes(target, bytes)).toEqual({
    restored: 0,
    duplicate: 2,
    damaged: 0,
  });
  expect((await target.listMatches()).map(match => match.title)).toEqual([null, 'Later']);
});

test('a deleted match returns once, under a new id', async () => {
  const { phone, bytes } = await exportRecordings(first);
  await phone.deleteMatch(first.id);

  await restoreArchiveBytes(phone, bytes);
  await restoreArchiveBytes(phone, bytes);

  expect(await phone.listMatchIds()).toEqual([expect.not.stringMatching(first.id)]);
});

test('two archives that hold one session under different ids give one match', async () => {
  const { phone, bytes } = await exportRecordings(first);
  await phone.deleteMatch(first.id);
  await restoreArchiveBytes(phone, bytes);
  const target = await TestPhone.start();

  await restoreArchiveBytes(target, bytes);
  await restoreArchiveBytes(target, await exportArchiveBytes(phone));

  expect(await target.listMatchIds()).toEqual([first.id]);
});

test.each([
  [
    'an altered',
    (files: Record<string, Uint8Array>) => void (files[getRecordingPath(first.id)][40] ^= 1),
  ],
  [
    'a missing',
    (files: Record<string, Uint8Array>) => void delete files[getRecordingPath(first.id)],
  ],
])('%s recording is reported and the other matches are restored', async (_description, edit) => {
  const { bytes } = await exportRecordings(first, second);
  const target = await TestPhone.start();

  expect(await restoreArchiveBytes(target, editArchive(bytes, edit))).toEqual({
    restored: 1,
    duplicate: 0,
    damaged: 1,
  });
  expect(await target.listMatchIds()).toEqual([second.id]);
});

test('an aborted restore keeps the matches that it has stored', async () => {
  const { bytes } = await exportRecordings(first, second);
  const target = await TestPhone.start();
  const controller = new AbortController();

  await restoreMatches(target.context, await readArchiveBytes(bytes), {
    signal: controller.signal,
    onProgress: ({ doneCount }) => doneCount === 1 && controller.abort(),
  });

  expect(await target.listMatchIds()).toEqual([first.id]);
});

describe('with accounts', () => {
  /** An archive of one backed-up match, and a new phone on the same server. */
  async function exportBackedUpMatch() {
    const backend = createFakeApi({ clock: createFakeClock() });
    const [source, target] = [
      await TestPhone.start({ backend }),
      await TestPhone.start({ backend }),
    ];
    await source.deliverRecordings(first);
    await source.updateMatch(first.id, { visibility: 'team' });
    const owner = await source.signIn();
    return { source, target, owner, bytes: await exportArchiveBytes(source) };
  }

  test('a tombstone that the new phone learns of later does not remove the match', async () => {
    const { source, target, owner, bytes } = await exportBackedUpMatch();
    await source.deleteMatch(first.id);
    await source.sync();
    await restoreArchiveBytes(target, bytes);

    await target.signIn(owner.email);

    const matches = await target.listMatches();
    expect(matches).toMatchObject([
      { id: expect.not.stringMatching(first.id), syncState: 'synced' },
    ]);
  });

  test('signing in to the owner afterwards gives no duplicate', async () => {
    const { target, owner, bytes } = await exportBackedUpMatch();
    await restoreArchiveBytes(target, bytes);

    await target.signIn(owner.email);

    expect(await target.listMatchIds()).toEqual([first.id]);
  });

  test('another account gets one private match with a new id', async () => {
    const { target, bytes } = await exportBackedUpMatch();
    const account = await target.signIn();

    await restoreArchiveBytes(target, bytes);
    await restoreArchiveBytes(target, bytes);
    await target.sync();

    expect((await readBackup(account)).matches).toMatchObject([
      { id: expect.not.stringMatching(first.id), visibility: 'private' },
    ]);
  });

  test('the owner’s deletion does not reach an account that signed in after the restore', async () => {
    const { source, target, bytes } = await exportBackedUpMatch();
    await restoreArchiveBytes(target, bytes);
    await target.signIn();

    await source.deleteMatch(first.id);
    await source.sync();
    await target.sync();

    expect(await target.listMatches()).toMatchObject([{ syncState: 'synced' }]);
  });
});
