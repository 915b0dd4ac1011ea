import fc from 'fast-check';
import { createRecording, createTrackPoint } from '@test/factories/recording';
import { parseRecording, parseRecordingJson } from './parseRecording';
import { MAX_SAMPLE_COUNT, recordingSchema } from './schema';

const recording = createRecording({ elapsedSec: 10 });

function matchError(code, messagePart) {
  return expect.objectContaining({ code, message: expect.stringContaining(messagePart) });
}

function parsePoint(changes) {
  const trackPoints = [{ ...createTrackPoint(0), ...changes }];
  return parseRecording({ ...recording, trackPoints }).trackPoints[0];
}

test('returns a valid recording unchanged', () => {
  expect(parseRecordingJson(JSON.stringify(recording))).toEqual(recording);
});

test('rounds samples to the precision of the format', () => {
  const point = { t: 1.5, lat: 45.12345678, lon: -9.00000004, speedMs: 1.005, courseDeg: 89.5 };

  expect(parsePoint({ ...point, hAccM: 4.25 })).toEqual({
    t: 2,
    lat: 45.1234568,
    lon: -9,
    speedMs: 1.01,
    courseDeg: 90,
    hAccM: 4.3,
  });
});

test('reads an omitted optional field as null', () => {
  expect(parsePoint({ speedMs: undefined }).speedMs).toBeNull();
});

test('never returns negative zero, which a backup cannot represent', () => {
  expect(parsePoint({ lon: -1e-9, speedMs: -0 })).toMatchObject({ lon: 0, speedMs: 0 });
});

test('lower-cases the id', () => {
  const id = 'ABCDEF00-0000-4000-8000-000000000001';

  expect(parseRecording({ ...recording, id }).id).toBe(id.toLowerCase());
});

test('drops unknown fields', () => {
  expect(parseRecording({ ...recording, deviceName: 'Watch' })).toEqual(recording);
});

test('accepts exactly 12 hours', () => {
  expect(parseRecording({ ...recording, elapsedSec: 43_200 }).elapsedSec).toBe(43_200);
});

test('rejects more than 12 hours as too long', () => {
  expect(() => parseRecording({ ...recording, elapsedSec: 43_201 })).toThrow(
    matchError('tooLong', '43201'),
  );
});

test('reports a newer format whatever its other fields are', () => {
  expect(() => parseRecording({ formatVersion: 2 })).toThrow(
    matchError('newerFormat', 'formatVersion 2'),
  );
});

test.each(['', JSON.stringify(recording).slice(0, 300)])('rejects truncated text %#', text => {
  expect(() => parseRecordingJson(text)).toThrow(matchError('corrupt', 'not valid JSON'));
});

test('rejects a number that overflows to infinity', () => {
  const text = JSON.stringify(recording).replace('"lat":45', '"lat":1e999');

  expect(() => parseRecordingJson(text)).toThrow(matchError('invalid', 'received Infinity'));
});

test.each([
  ['sport', { sport: 'rugby' }],
  ['startedAt', { startedAt: '2026-02-30T10:00:00Z' }],
  ['elapsedSec', { elapsedSec: -1 }],
  ['activeKcal', { activeKcal: NaN }],
  ['pauses[0]: startSec 5 exceeds endSec 2', { pauses: [{ startSec: 5, endSec: 2 }] }],
  ['trackPoints[0]: lat', { trackPoints: [createTrackPoint(0, { lat: 91 })] }],
  ['trackPoints[0]: expected an object', { trackPoints: [null] }],
  ['hrSamples[0]: bpm', { hrSamples: [{ t: 0, bpm: '150' }] }],
  ['hrSamples: expected an array of at most', { hrSamples: Array(MAX_SAMPLE_COUNT + 1).fill(0) }],
])('names the invalid field: %s', (messagePart, changes) => {
  expect(() => parseRecording({ ...recording, ...changes })).toThrow(
    matchError('invalid', messagePart),
  );
});

const anyValue = fc.oneof(
  { arbitrary: fc.double({ min: -90, max: 90, noNaN: true }), weight: 20 },
  fc.double(),
  fc.constantFrom(null, '1'),
);
const anyPoint = fc.record({
  t: anyValue,
  lat: anyValue,
  lon: anyValue,
  speedMs: anyValue,
  courseDeg: anyValue,
  hAccM: anyValue,
});

function tryParsePoint(point) {
  try {
    return parsePoint(point);
  } catch {
    return null;
  }
}

test('accepts a point with whole seconds and degrees exactly when the schema does', () => {
  const wholePoint = anyPoint.map(point => ({ ...point, t: 3, courseDeg: 90 }));
  fc.assert(
    fc.property(wholePoint, point => {
      const { success } = recordingSchema.safeParse({ ...recording, trackPoints: [point] });

      expect(tryParsePoint(point) !== null).toBe(success);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('parsing a parsed point changes nothing', () => {
  fc.assert(
    fc.property(anyPoint, point => {
      const parsed = tryParsePoint(point);
      fc.pre(parsed !== null);

      expect(parsePoint(parsed)).toEqual(parsed);
    }),
    { seed: 2, numRuns: 300 },
  );
});
