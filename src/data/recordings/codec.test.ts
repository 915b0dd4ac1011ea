import fc from 'fast-check';
import { gunzipSync, gzipSync } from 'fflate';

import { generateRecording } from '@dev/demo/generateRecording';
import { parseRecording } from '@domain/recording/parseRecording';
import { SAMPLE_LIMITS, type SampleField } from '@domain/recording/schema';
import { createRecording } from '@test/factories/recording';

import { OutputLimitError } from '../compression';
import { decodeRecording, encodeRecording } from './codec';

const PROPERTY_OPTIONS = { seed: 20261015, numRuns: 200 };

function createValueArbitrary(field: SampleField) {
  const limit = SAMPLE_LIMITS[field];
  return fc.oneof(
    fc.constantFrom(-limit, 0, limit),
    fc.double({ min: -limit, max: limit, noNaN: true }),
    fc.integer({ min: -1e9, max: 1e9 }).map(value => (value / 1e9) * limit),
  );
}

const timeArbitrary = createValueArbitrary('t');

const recordingArbitrary = fc
  .record({
    activeKcal: fc.option(fc.integer({ min: 0, max: 5e6 }).map(value => value / 997)),
    pauses: fc.array(
      fc
        .tuple(timeArbitrary, timeArbitrary)
        .map(times => ({ startSec: Math.min(...times), endSec: Math.max(...times) })),
    ),
    trackPoints: fc.array(
      fc.record({
        t: timeArbitrary,
        lat: createValueArbitrary('lat'),
        lon: createValueArbitrary('lon'),
        speedMs: fc.option(createValueArbitrary('speedMs')),
        courseDeg: fc.option(createValueArbitrary('courseDeg')),
        hAccM: fc.option(createValueArbitrary('hAccM')),
      }),
    ),
    hrSamples: fc.array(fc.record({ t: timeArbitrary, bpm: createValueArbitrary('bpm') })),
  })
  .map(fields => parseRecording(createRecording(fields)));

function getErrorCode(bytes: Uint8Array) {
  try {
    decodeRecording(bytes);
    return null;
  } catch (error) {
    return (error as { code: string }).code;
  }
}

test('decoding restores every valid recording, including extremes, nulls and unsorted rows', () => {
  fc.assert(
    fc.property(recordingArbitrary, recording => {
      expect(decodeRecording(encodeRecording(recording))).toEqual(recording);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a 90-minute match takes less than 45 KB', () => {
  const recording = generateRecording({ seed: 1, durationSec: 90 * 60 });
  expect(recording.trackPoints.length).toBeGreaterThan(5000);
  expect(encodeRecording(recording).length).toBeLessThan(45_000);
});

test('bytes that are a view into a larger buffer are decoded', () => {
  const recording = createRecording({ elapsedSec: 60 });
  const padded = Uint8Array.from([0, ...encodeRecording(recording), 0]);
  expect(decodeRecording(padded.subarray(1, -1))).toEqual(recording);
});

test('every truncation is reported as corrupt', () => {
  const bytes = encodeRecording(createRecording({ elapsedSec: 20 }));
  const codes = Array.from(bytes, (_, length) => getErrorCode(bytes.slice(0, length)));
  expect(new Set(codes)).toEqual(new Set(['recording_corrupt']));
});

test('columns that end early inside a valid gzip stream are reported as corrupt', () => {
  const inflated = gunzipSync(encodeRecording(createRecording({ elapsedSec: 20 })));
  expect(getErrorCode(gzipSync(inflated.subarray(0, -1)))).toBe('recording_corrupt');
});

test('a stream that inflates past the limit is refused', () => {
  expect(() => decodeRecording(gzipSync(new Uint8Array(2 ** 24 + 1)))).toThrow(
    expect.objectContaining({ code: 'recording_corrupt', cause: expect.any(OutputLimitError) }),
  );
});

test('a later format version is reported as too new', () => {
  const bytes = encodeRecording(createRecording({ elapsedSec: 20, formatVersion: 2 as 1 }));
  expect(getErrorCode(bytes)).toBe('recording_too_new');
});
