import fc from 'fast-check';

import { sumBy } from '@domain/math';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

const short = createNumberedRecording(1);
const long = createNumberedRecording(2, { elapsedSec: 600 });

test('a phone without matches has zero totals and no personal best', async () => {
  const phone = await TestPhone.start();
  expect(await phone.getLifetimeStats()).toEqual({
    totals: { matchCount: 0, durationSec: 0, distanceM: 0, sprintCount: 0, activeKcal: 0 },
    personalBests: { energyScore: null, distanceM: null, topSpeedKmh: null, sprintCount: null },
  });
});

test('an indoor match holds no GPS personal best', async () => {
  const phone = await TestPhone.start();
  await phone.deliverRecordings(short, long);
  expect((await phone.getLifetimeStats()).personalBests.distanceM?.matchId).toBe(long.id);
  await phone.updateMatch(long.id, { indoor: true });
  expect((await phone.getLifetimeStats()).personalBests).toMatchObject({
    distanceM: { matchId: short.id },
    sprintCount: { matchId: short.id, value: 5 },
  });
});

test('in a tie the earlier match holds the personal best', async () => {
  const phone = await TestPhone.start();
  await phone.deliverRecordings(long, short);
  expect((await phone.getLifetimeStats()).personalBests.topSpeedKmh?.matchId).toBe(short.id);
});

test('after any sequence of changes, totals equal a sum that omits indoor GPS metrics', async () => {
  const step = fc.tuple(fc.constantFrom('indoor', 'outdoor', 'trim', 'delete'), fc.nat(2));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async steps => {
      const phone = await TestPhone.start();
      await phone.deliverRecordings(short, long, createNumberedRecording(3, { activeKcal: null }));
      for (const [action, index] of steps) {
        const id = (await phone.listMatchIds())[index];
        if (!id) continue;
        if (action === 'delete') await phone.deleteMatch(id);
        else if (action === 'trim')
          await phone.trimMatch(id, { startSec: 7, endSec: 200, breaks: [] });
        else await phone.updateMatch(id, { indoor: action === 'indoor' });
      }
      const matches = await phone.listMatches();
      const outdoorMatches = matches.filter(match => !match.indoor);
      expect((await phone.getLifetimeStats()).totals).toEqual({
        matchCount: matches.length,
        durationSec: sumBy(matches, match => match.durationSec),
        activeKcal: expect.closeTo(sumBy(matches, match => match.activeKcal ?? 0)),
        distanceM: expect.closeTo(sumBy(outdoorMatches, match => match.distanceM)),
        sprintCount: sumBy(outdoorMatches, match => match.sprintCount),
      });
    }),
    { seed: 20261015, numRuns: 15 },
  );
});
