import type { Match, MinuteStat, Recording, TrackPoint } from '@domain/types';
import { createTrack, createTrackPoint, createTrackRecording } from '@test/factories/recording';

/** `expected` follows from the rules by the arithmetic in `reasoning`, never from running code. */
export interface MetricCase {
  name: string;
  reasoning: string;
  recording: Recording;
  expected: Partial<Match & { minuteStats: MinuteStat[] }>;
}

/** A recording without heart rate or calories, unless `overrides` has them. */
export function createCaseRecording(
  trackPoints: TrackPoint[],
  overrides: Partial<Recording> = {},
): Recording {
  return createTrackRecording(trackPoints, { hrSamples: [], activeKcal: null, ...overrides });
}

/** Point `t` is `northM[t]` metres north of the origin and reports a speed of 0. */
export function createPositions(northM: readonly number[]): TrackPoint[] {
  return northM.map((value, t) => createTrackPoint(t, { northM: value }));
}

/** A northward run whose sample `t` reports `speedsMs[t]`. */
export function createSpeeds(speedsMs: readonly number[]): TrackPoint[] {
  const legs = speedsMs.map(speedMs => ({ seconds: 1, speedKmh: speedMs * 3.6 }));
  return createTrack(legs).slice(0, -1);
}

export function repeatValue(value: number, count: number): number[] {
  return Array.from({ length: count }, () => value);
}

export function updatePoint(
  points: readonly TrackPoint[],
  t: number,
  changes: Partial<TrackPoint>,
): TrackPoint[] {
  return points.map(point => (point.t === t ? { ...point, ...changes } : point));
}
