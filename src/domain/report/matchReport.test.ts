import fc from 'fast-check';
import {
  createHrSamples,
  createRecording,
  createTrack,
  createTrackRecording,
} from '@test/factories/recording';
import { recordingArbitrary } from '@test/factories/recordingArbitrary';
import { analyzeRecording } from '../analysis/analyzeRecording';
import { analyzeHalves } from './halves';
import { buildMatchReport } from './matchReport';
import { buildHeatmap, buildSprintLines } from './pitchView';
import { buildRoute } from './route';
import { buildSpeedCurve } from './speedCurve';

const halfTime = { startSec: 480, endSec: 600 };

function buildReport(recording, options) {
  return buildMatchReport(recording, { ...recording, trim: null, ...options });
}

function buildHalves(recording, trim = null) {
  const report = buildReport(recording, { trim });
  return report.halfTime && analyzeHalves(recording, { ...recording, trim }, report.halfTime);
}

function getDurations(zones) {
  return Object.fromEntries(zones.map(zone => [zone.id, zone.durationSec]));
}

test('a sprint is listed with its active minute and top speed', () => {
  const { sprints } = buildReport(createRecording({ pauses: [halfTime] }));

  expect(sprints).toHaveLength(18);
  expect(sprints[8]).toMatchObject({ minute: 9, topSpeedKmh: 27 });
});

test('the halves divide the match at half-time', () => {
  const recording = createRecording({ pauses: [halfTime] });

  const { first, second } = buildHalves(recording);

  expect([first.durationSec, second.durationSec]).toEqual([480, 600]);
  expect(first.distanceM + second.distanceM).toBeCloseTo(
    analyzeRecording(recording).figures.distanceM,
    0,
  );
});

test('a break marked by a trim becomes half-time, within the trimmed ends', () => {
  const trim = { startSec: 60, endSec: 1140, breaks: [halfTime] };

  const { first, second } = buildHalves(createRecording(), trim);

  expect([first.durationSec, second.durationSec]).toEqual([420, 540]);
});

test('a missing stretch of heart rate is a gap in the curve', () => {
  const hrSamples = createHrSamples(1200).filter(({ t }) => t < 300 || t >= 500);

  const { heartRateCurve } = buildReport(createRecording({ hrSamples }));

  expect(heartRateCurve).toHaveLength(2);
  expect(new Set(heartRateCurve.flat().map(point => point.bpm))).toEqual(new Set([150]));
});

test('the heart-rate curve follows active time', () => {
  const { heartRateCurve } = buildReport(createRecording({ pauses: [halfTime] }));

  expect(heartRateCurve[1][0].t - heartRateCurve[1][0].activeSec).toBe(120);
});

test('the speed curve has a bounded size and keeps the peaks', () => {
  const [points] = buildSpeedCurve(createRecording({ elapsedSec: 5400 }));

  expect(points.length).toBeLessThanOrEqual(181);
  expect(Math.max(...points.map(point => point.speedKmh))).toBe(27);
});

test.each([
  ['male', { walking: 10, jogging: 0, running: 20, highSpeed: 30, sprinting: 0 }],
  ['female', { walking: 10, jogging: 0, running: 0, highSpeed: 20, sprinting: 30 }],
])('the speed zones use the %s thresholds', (gender, expected) => {
  const track = createTrack([
    { seconds: 10, speedKmh: 5 },
    { seconds: 20, speedKmh: 19.8 },
    { seconds: 30, speedKmh: 22 },
  ]);

  expect(getDurations(buildReport(createTrackRecording(track), { gender }).speedZones)).toEqual(
    expected,
  );
});

test('the heart-rate zones are shares of a maximum of at least 190', () => {
  const { heartRateZones } = buildReport(createRecording());

  expect(heartRateZones[2]).toEqual({ id: 'moderate', min: 133, max: 152, durationSec: 1200 });
});

test('there are no zones without samples', () => {
  const report = buildReport(createRecording({ trackPoints: [], hrSamples: [] }));

  expect([report.speedZones, report.heartRateZones]).toEqual([[], []]);
});

test('no view of any valid recording contains a non-finite number', () => {
  fc.assert(
    fc.property(recordingArbitrary, recording => {
      const report = buildReport(recording);
      const options = { pitch: report.fittedPitch, period: 'full', rotateSecondHalf: true };
      const views = [
        report,
        buildRoute(report),
        buildSpeedCurve(recording),
        buildHalves(recording),
        report.fittedPitch && buildHeatmap(report, options),
        report.fittedPitch && buildSprintLines(report, options),
      ];

      const text = JSON.stringify(views, (_, value) =>
        typeof value === 'number' ? String(value) : value,
      );

      expect(text).not.toMatch(/NaN|Infinity/);
    }),
    { seed: 3, numRuns: 60 },
  );
});
