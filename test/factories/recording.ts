import { applyOffset, RADIANS_PER_DEGREE, type Coordinate, type Offset } from '@domain/geo';
import { KMH_PER_MS, roundHalfUp } from '@domain/math';
import type { HrSample, Recording, TrackPoint } from '@domain/types';

export const TEST_ORIGIN: Coordinate = { lat: 45, lon: 9 };

/** `seconds` samples at a constant velocity. */
export interface Leg {
  seconds: number;
  speedKmh: number;
  /** Defaults to 0, which is north. */
  courseDeg?: number;
}

export function createRecordingId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** An accurate point at an offset from `TEST_ORIGIN`. */
export function createTrackPoint(
  t: number,
  { eastM = 0, northM = 0, ...overrides }: Partial<Offset & TrackPoint> = {},
): TrackPoint {
  const { lat, lon } = applyOffset(TEST_ORIGIN, { eastM, northM });
  return {
    t,
    lat: roundHalfUp(lat, 1e7),
    lon: roundHalfUp(lon, 1e7),
    speedMs: 0,
    courseDeg: 0,
    hAccM: 5,
    ...overrides,
  };
}

/** One point a second from `t` 0 to the total of `seconds`. The last repeats the last velocity. */
export function createTrack(legs: readonly Leg[]): TrackPoint[] {
  const steps = legs.flatMap(leg => Array.from({ length: leg.seconds }, () => leg));
  let eastM = 0;
  let northM = 0;
  return [...steps, ...steps.slice(-1)].map(({ speedKmh, courseDeg = 0 }, t) => {
    const speedMs = roundHalfUp(speedKmh / KMH_PER_MS, 100);
    const point = createTrackPoint(t, { eastM, northM, speedMs, courseDeg });
    eastM += speedMs * Math.sin(courseDeg * RADIANS_PER_DEGREE);
    northM += speedMs * Math.cos(courseDeg * RADIANS_PER_DEGREE);
    return point;
  });
}

/** One sample every 5 seconds. */
export function createHrSamples(elapsedSec: number, bpm = 150): HrSample[] {
  return Array.from({ length: Math.ceil(elapsedSec / 5) }, (_, index) => ({ t: index * 5, bpm }));
}

/** Laps of a 55 m by 25 m rectangle. Each takes one minute and has one sprint. */
export function createLapTrack(elapsedSec: number): TrackPoint[] {
  const lap: Leg[] = [
    { seconds: 8, speedKmh: 10.8, courseDeg: 90 },
    { seconds: 3, speedKmh: 27, courseDeg: 90 },
    { seconds: 3, speedKmh: 10.2, courseDeg: 90 },
    { seconds: 10, speedKmh: 9, courseDeg: 0 },
    { seconds: 22, speedKmh: 9, courseDeg: 270 },
    { seconds: 10, speedKmh: 9, courseDeg: 180 },
    { seconds: 4, speedKmh: 0, courseDeg: 180 },
  ];
  const legs = Array.from({ length: Math.ceil(elapsedSec / 60) }, () => lap).flat();
  return createTrack(legs).slice(0, elapsedSec + 1);
}

/** A valid outdoor recording of 20 minutes. The default samples cover `elapsedSec`. */
export function createRecording(overrides: Partial<Recording> = {}): Recording {
  const elapsedSec = overrides.elapsedSec ?? 1200;
  return {
    formatVersion: 1,
    id: createRecordingId(1),
    sport: 'football',
    gender: 'male',
    startedAt: '2026-10-10T13:00:00.000Z',
    utcOffsetMin: 120,
    elapsedSec,
    pauses: [],
    locationGranted: true,
    healthGranted: true,
    activeKcal: 240,
    trackPoints: overrides.trackPoints ?? createLapTrack(elapsedSec),
    hrSamples: overrides.hrSamples ?? createHrSamples(elapsedSec),
    ...overrides,
  };
}

/** A recording that ends at the last of `trackPoints`. */
export function createTrackRecording(
  trackPoints: TrackPoint[],
  overrides: Partial<Recording> = {},
): Recording {
  const elapsedSec = trackPoints.reduce((maximum, point) => Math.max(maximum, point.t), 0);
  return createRecording({ elapsedSec, trackPoints, ...overrides });
}
