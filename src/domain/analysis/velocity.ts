import { getOffset, RADIANS_PER_DEGREE } from '../geo';
import { EPSILON, KMH_PER_MS } from '../math';
import { MAX_INTERPOLATION_GAP_SEC, MAX_SPEED_KMH } from '../thresholds';
import type { TrackPoint } from '../types';

const MAX_SPEED_MS = MAX_SPEED_KMH / KMH_PER_MS;
const SPEED_SPIKE_MS = 3;

export interface VelocitySample {
  t: number;
  speedMs: number;
  eastMs: number;
  northMs: number;
  /** True when `speedMs` was derived from positions. */
  estimated: boolean;
}

interface Motion {
  speedMs: number;
  courseRad: number;
}

/** Returns the velocity at each point of a segment that has a usable or derivable speed. */
export function calculateVelocities(points: readonly TrackPoint[]): VelocitySample[] {
  const sensorSpeeds = getSensorSpeeds(points);
  const isEstimated = selectEstimatedPoints(points);
  const samples: VelocitySample[] = [];
  let courseRad = 0;

  points.forEach((point, index) => {
    const estimated = isEstimated[index];
    const sensorCourseDeg =
      point.courseDeg !== null && point.courseDeg >= 0 ? point.courseDeg : null;
    const derived = estimated || sensorCourseDeg === null ? deriveMotion(points, index) : null;
    if (sensorCourseDeg !== null) {
      courseRad = sensorCourseDeg * RADIANS_PER_DEGREE;
    } else if (derived !== null && derived.speedMs > 0) {
      // Without a displacement there is no course, so the previous one stays.
      courseRad = derived.courseRad;
    }
    const speedMs = estimated && derived !== null ? derived.speedMs : sensorSpeeds[index];
    if (speedMs !== null) {
      samples.push({
        t: point.t,
        speedMs,
        eastMs: speedMs * Math.sin(courseRad),
        northMs: speedMs * Math.cos(courseRad),
        estimated,
      });
    }
  });
  return samples;
}

function hasSensorSpeed(point: TrackPoint): point is TrackPoint & { speedMs: number } {
  return point.speedMs !== null && point.speedMs >= 0;
}

/** Returns the reported speed of each point, or null when it is absent, too high or a spike. */
function getSensorSpeeds(points: readonly TrackPoint[]): (number | null)[] {
  const indexes: number[] = [];
  const speeds: number[] = [];
  points.forEach((point, index) => {
    if (hasSensorSpeed(point) && point.speedMs <= MAX_SPEED_MS) {
      indexes.push(index);
      speeds.push(point.speedMs);
    }
  });

  const sensorSpeeds = points.map((): number | null => null);
  speeds.forEach((speedMs, index) => {
    const isSpike =
      index > 0 &&
      index < speeds.length - 1 &&
      speedMs - Math.max(speeds[index - 1], speeds[index + 1]) > SPEED_SPIKE_MS + EPSILON;
    if (!isSpike) {
      sensorSpeeds[indexes[index]] = speedMs;
    }
  });
  return sensorSpeeds;
}

/**
 * Marks the points whose speed must be derived. A dropout that the interpolation can span is left
 * to the interpolation, which is more accurate than a position difference.
 */
function selectEstimatedPoints(points: readonly TrackPoint[]): boolean[] {
  const isEstimated = points.map(() => false);
  let start = 0;
  while (start < points.length) {
    let end = start;
    while (end < points.length && !hasSensorSpeed(points[end])) {
      end++;
    }
    if (end > start) {
      const dropoutSec =
        points[Math.min(end, points.length - 1)].t - points[Math.max(start - 1, 0)].t;
      if (dropoutSec > MAX_INTERPOLATION_GAP_SEC || end - start === points.length) {
        isEstimated.fill(true, start, end);
      }
    }
    start = end + 1;
  }
  return isEstimated;
}

/** Central difference of the neighbouring positions; one-sided at an end or beside a gap. */
function deriveMotion(points: readonly TrackPoint[], index: number): Motion | null {
  const point = points[index];
  const previous = index > 0 ? points[index - 1] : point;
  const next = index < points.length - 1 ? points[index + 1] : point;
  const isPreviousNear = previous !== point && point.t - previous.t <= MAX_INTERPOLATION_GAP_SEC;
  const isNextNear = next !== point && next.t - point.t <= MAX_INTERPOLATION_GAP_SEC;
  const from = isNextNear && !isPreviousNear ? point : previous;
  const to = isPreviousNear && !isNextNear ? point : next;
  if (from === to) {
    return null;
  }
  const { eastM, northM } = getOffset(from, to);
  return {
    speedMs: Math.sqrt(eastM * eastM + northM * northM) / (to.t - from.t),
    courseRad: Math.atan2(eastM, northM),
  };
}
