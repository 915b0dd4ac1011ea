import fc from 'fast-check';
import type { Recording } from '@domain/types';
import { createRecording, createTrackPoint } from './recording';

const MAX_TIME_SEC = 200;

const timeArbitrary = fc.integer({ min: -5, max: MAX_TIME_SEC + 5 });

/** Mostly within a few steps of each other, with an occasional jump. */
const offsetArbitrary = fc.oneof(
  { arbitrary: fc.integer({ min: -8, max: 8 }), weight: 12 },
  fc.integer({ min: -5000, max: 5000 }),
);

const pointArbitrary = fc
  .record({
    t: timeArbitrary,
    eastM: offsetArbitrary,
    northM: offsetArbitrary,
    speedMs: fc.option(fc.integer({ min: -100, max: 1300 }).map(value => value / 100)),
    courseDeg: fc.option(fc.integer({ min: -1, max: 360 })),
    hAccM: fc.option(fc.integer({ min: -1, max: 24 })),
  })
  .map(point => createTrackPoint(point.t, point));

const pauseArbitrary = fc
  .tuple(timeArbitrary, fc.nat(70))
  .map(([startSec, lengthSec]) => ({ startSec, endSec: startSec + lengthSec }));

/** Short valid recordings with unsorted, repeated, missing and implausible samples. */
export const recordingArbitrary: fc.Arbitrary<Recording> = fc
  .record({
    elapsedSec: fc.nat(MAX_TIME_SEC),
    pauses: fc.array(pauseArbitrary, { maxLength: 3 }),
    activeKcal: fc.option(fc.nat(900)),
    trackPoints: fc.array(pointArbitrary, { maxLength: 150, size: 'max' }),
    hrSamples: fc.array(fc.record({ t: timeArbitrary, bpm: fc.nat(255) }), { maxLength: 30 }),
  })
  .map(createRecording);
