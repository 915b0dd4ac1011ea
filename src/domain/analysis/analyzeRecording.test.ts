// Boundaries of each rule are in contracts/cases, which the watch apps run too.
import fc from 'fast-check';
import { createHrSamples, createRecording } from '@test/factories/recording';
import { recordingArbitrary } from '@test/factories/recordingArbitrary';
import { sumBy } from '../math';
import { analyzeRecording } from './analyzeRecording';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };

function analyzeTrimmed(trim, overrides) {
  const recording = createRecording(overrides);
  return analyzeRecording(recording, { trim: { breaks: [], ...trim } }).figures;
}

test.each([
  [1200, 20],
  [1229, 20],
  [1230, 21],
])('a match of %i s has %i minute rows', (elapsedSec, rowCount) => {
  expect(analyzeRecording(createRecording({ elapsedSec })).minuteStats).toHaveLength(rowCount);
});

test('the figures record the gender and the algorithm version', () => {
  const { figures } = analyzeRecording(createRecording(), { gender: 'female' });

  expect(figures).toMatchObject({ gender: 'female', algorithmVersion: 1 });
});

describe('trim', () => {
  test('cutting the ends moves the start and the end', () => {
    expect(analyzeTrimmed({ startSec: 120, endSec: 720 })).toMatchObject({
      startedAt: '2026-10-10T13:02:00.000Z',
      endedAt: '2026-10-10T13:12:00.000Z',
      durationSec: 600,
      sprintCount: 10,
    });
  });

  test('a break gives the same movement figures as a pause', () => {
    const interval = { startSec: 300, endSec: 480 };
    const paused = analyzeRecording(createRecording({ pauses: [interval], activeKcal: null }));

    const trimmed = analyzeTrimmed(
      { startSec: 0, endSec: 1200, breaks: [interval] },
      { activeKcal: null },
    );

    expect({ ...trimmed, trim: null }).toEqual(paused.figures);
  });

  test('calories follow the kept share of the beats above rest', () => {
    const hrSamples = createHrSamples(1200).map(({ t }) => ({ t, bpm: t < 600 ? 80 : 160 }));

    const figures = analyzeTrimmed({ startSec: 600, endSec: 1200 }, { hrSamples, activeKcal: 240 });

    expect(figures.activeKcal).toBe((240 * 100) / (20 + 100));
  });

  test('calories follow the kept time without a heart rate', () => {
    const figures = analyzeTrimmed(
      { startSec: 0, endSec: 300 },
      { hrSamples: [], activeKcal: 240 },
    );

    expect(figures.activeKcal).toBe(60);
  });
});

describe('for any valid recording', () => {
  function assertProperty(check) {
    fc.assert(fc.property(recordingArbitrary, check), PROPERTY_OPTIONS);
  }

  test('every figure is finite and not negative', () => {
    assertProperty(recording => {
      const { figures, minuteStats } = analyzeRecording(recording);
      const numbers = [figures, ...minuteStats]
        .flatMap(Object.values)
        .filter(value => typeof value === 'number');

      expect(numbers.filter(value => !(Number.isFinite(value) && value >= 0))).toEqual([]);
    });
  });

  test('the minute rows sum to the totals', () => {
    assertProperty(recording => {
      const { figures, minuteStats } = analyzeRecording(recording);

      expect(sumBy(minuteStats, row => row.distanceM)).toBeCloseTo(figures.distanceM, 6);
      expect(sumBy(minuteStats, row => row.hsrM)).toBeCloseTo(figures.hsrDistanceM, 6);
      expect(sumBy(minuteStats, row => row.sprints)).toBe(figures.sprintCount);
      expect(sumBy(minuteStats, row => row.agility)).toBe(
        figures.accelCount + figures.decelCount + figures.directionChanges,
      );
    });
  });

  test('neither the top speed nor the average speed exceeds 40 km/h', () => {
    assertProperty(recording => {
      const { figures } = analyzeRecording(recording);

      expect(figures.topSpeedKmh).toBeLessThanOrEqual(40);
      expect(figures.distanceM).toBeLessThanOrEqual((figures.durationSec * 40) / 3.6 + 0.1);
    });
  });

  test('delivering every sample twice changes nothing', () => {
    assertProperty(recording => {
      const repeated = {
        ...recording,
        trackPoints: [...recording.trackPoints, ...recording.trackPoints],
        hrSamples: [...recording.hrSamples, ...recording.hrSamples],
      };

      expect(analyzeRecording(repeated).figures).toEqual(analyzeRecording(recording).figures);
    });
  });

  test('the recording is not modified', () => {
    assertProperty(recording => {
      const before = JSON.stringify(recording);

      analyzeRecording(recording);

      expect(JSON.stringify(recording)).toBe(before);
    });
  });
});
