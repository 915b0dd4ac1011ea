import { createRecordingId } from '@test/factories/recording';
import { convertActivity } from './convertActivity';

const START_MS = Date.UTC(2026, 9, 10, 13);

function createSample(t, changes) {
  const fields = { lat: 45, lon: 9, speedMs: null, courseDeg: null, hAccM: null, bpm: null };
  return { timeMs: START_MS + t * 1000, ...fields, ...changes };
}

function createEvent(t, type) {
  return { timeMs: START_MS + t * 1000, type };
}

function convertSamples(samples, timerEvents = []) {
  const activity = { samples, timerEvents, activeKcal: 0, utcOffsetMin: null, deviceSport: null };
  return convertActivity(activity, { id: createRecordingId(1), gender: 'male' });
}

test('a gap is a pause only when it exceeds 60 s', () => {
  expect(convertSamples([0, 60, 121].map(t => createSample(t))).pauses).toEqual([
    { startSec: 60, endSec: 121 },
  ]);
});

test('a GPS gap is not a pause while the heart rate continues', () => {
  const samples = [createSample(0), createSample(50, { lat: null, bpm: 140 }), createSample(100)];

  expect(convertSamples(samples).pauses).toEqual([]);
});

test('unsorted samples are sorted before gaps are found', () => {
  expect(convertSamples([100, 0, 50].map(t => createSample(t)))).toMatchObject({
    elapsedSec: 100,
    pauses: [],
  });
});

test('a 1 Hz stream that jitters around half a second keeps every sample', () => {
  const { trackPoints } = convertSamples([0.49, 1.51, 2.49, 3.51].map(t => createSample(t)));

  expect(trackPoints.map(point => point.t)).toEqual([0, 1, 2, 3]);
});

test('timer events next to the samples extend the recording', () => {
  const events = [createEvent(-2, 'start'), createEvent(13, 'stop')];

  expect(convertSamples([createSample(0), createSample(10)], events).elapsedSec).toBe(15);
});

test('a timer event far from the samples does not extend the recording', () => {
  expect(
    convertSamples([createSample(0), createSample(10)], [createEvent(90_000, 'stop')]).elapsedSec,
  ).toBe(10);
});

test('repeated timer stops are one pause from the first', () => {
  const events = [createEvent(5, 'stop'), createEvent(8, 'stop'), createEvent(20, 'start')];

  expect(convertSamples([createSample(0), createSample(30)], events).pauses).toEqual([
    { startSec: 5, endSec: 20 },
  ]);
});

test('latitude and longitude 0 are not a position', () => {
  expect(
    convertSamples([createSample(0, { lat: 0, lon: 0 }), createSample(1)]).trackPoints,
  ).toHaveLength(1);
});

test('a sample without a time is skipped', () => {
  expect(
    convertSamples([createSample(0), createSample(1, { timeMs: null })]).trackPoints,
  ).toHaveLength(1);
});

test('speeds that are all zero are treated as absent', () => {
  expect(convertSamples([createSample(0, { speedMs: 0 })]).trackPoints[0].speedMs).toBeNull();
});

test('zero calories are treated as absent', () => {
  expect(convertSamples([createSample(0)]).activeKcal).toBeNull();
});
