import { applyOffset } from '@domain/geo';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { FIRST_PAGE_CURSOR, listMatches, listRecentScores, MATCH_PAGE_SIZE } from './matchQueries';

const [first, second, third] = [1, 2, 3].map(index => createNumberedRecording(index));
let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

describe('list', () => {
  test('pages are newest first and skip nothing when start times are equal', async () => {
    const tied = Array.from({ length: MATCH_PAGE_SIZE + 1 }, (_, index) =>
      createNumberedRecording(10 + index, { startedAt: second.startedAt, elapsedSec: 10 }),
    );
    await phone.deliverRecordings(third, ...tied, first);
    expect((await listMatches(phone.context, FIRST_PAGE_CURSOR)).matches).toHaveLength(
      MATCH_PAGE_SIZE,
    );
    expect(await phone.listMatchIds()).toEqual(
      [third, ...tied.reverse(), first].map(({ id }) => id),
    );
  });

  test('recent scores are newest first and leave out matches without a score', async () => {
    await phone.deliverRecordings(first, { ...second, trackPoints: [], hrSamples: [] }, third);
    await phone.updateMatch(third.id, { indoor: true });
    expect(await listRecentScores(phone.context)).toMatchObject([
      { id: third.id, energyScore: (await phone.getMatch(third.id)).indoorScore },
      { id: first.id, energyScore: (await phone.getMatch(first.id)).outdoorScore },
    ]);
  });
});

describe('detail', () => {
  test('the baseline is the newest earlier match of the same sport', async () => {
    const earliest = createNumberedRecording(0);
    await phone.deliverRecordings(earliest, first, { ...second, sport: 'futsal' }, third);
    expect((await phone.getDetail(third.id)).previousMatch?.id).toBe(first.id);
    expect((await phone.getDetail(second.id)).previousMatch).toBeNull();
  });

  test('minute rows are numbered from 1 and sum to the distance', async () => {
    await phone.deliverRecordings(first);
    const { match, minuteStats } = await phone.getDetail(first.id);
    expect(minuteStats.map(row => row.minute)).toEqual([1, 2, 3, 4, 5]);
    expect(minuteStats.reduce((sum, row) => sum + row.distanceM, 0)).toBeCloseTo(match.distanceM);
  });
});

describe('pitch reuse', () => {
  const PITCH = { eastM: 0, northM: 0, bearingDeg: 0, lengthM: 100, widthM: 64 };

  async function getThumbnail(matchId: string) {
    await phone.sync();
    return (await phone.listMatches()).find(match => match.id === matchId)?.thumbnail;
  }

  test('a match takes the adjustment of the newest adjusted match at its venue', async () => {
    await phone.deliverRecordings(first, second, third);
    await phone.updateMatch(second.id, { pitchAdjustment: { ...PITCH, lengthM: 90 } });
    await phone.updateMatch(first.id, { pitchAdjustment: PITCH });
    expect((await phone.getDetail(third.id)).effectivePitch?.lengthM).toBe(90);
    expect((await phone.getDetail(first.id)).effectivePitch).toEqual(PITCH);
  });

  test('a match at another venue does not', async () => {
    const trackPoints = second.trackPoints.map(point => ({
      ...point,
      ...applyOffset(point, { eastM: 500, northM: 0 }),
    }));
    await phone.deliverRecordings(first, { ...second, trackPoints });
    await phone.updateMatch(first.id, { pitchAdjustment: PITCH });
    expect((await phone.getDetail(second.id)).effectivePitch).toBeNull();
  });

  test("the venue's thumbnails follow an adjustment and the deletion of its match", async () => {
    await phone.deliverRecordings(first, second);
    const fittedThumbnail = await getThumbnail(second.id);
    await phone.updateMatch(first.id, { pitchAdjustment: PITCH });
    expect(await getThumbnail(second.id)).not.toEqual(fittedThumbnail);
    await phone.deleteMatch(first.id);
    expect(await getThumbnail(second.id)).toEqual(fittedThumbnail);
  });
});
