import { getDistanceM } from '../geo';
import { EPSILON, KMH_PER_MS } from '../math';
import { MAX_ACCURACY_M, MAX_SPEED_KMH } from '../thresholds';
import type { TrackPoint } from '../types';

const MAX_SPEED_MS = MAX_SPEED_KMH / KMH_PER_MS;

/** The number of consistent rejected points that proves that the position has shifted. */
const RELOCATION_POINT_COUNT = 5;

/**
 * Drops inaccurate points and position jumps from the ascending points of one active interval.
 * Returns segments in which each point is reachable from the previous one. There is more than one
 * segment only when the position shifted permanently; that shift is not movement.
 */
export function filterTrack(points: readonly TrackPoint[]): TrackPoint[][] {
  let kept: TrackPoint[] = [];
  const segments = [kept];
  // Consecutive rejected points that are reachable from each other.
  let rejected: TrackPoint[] = [];

  for (const point of points.filter(isAccurate)) {
    if (canExtend(kept, point)) {
      kept.push(point);
      rejected.length = 0;
      continue;
    }
    if (!canExtend(rejected, point)) {
      rejected.length = 0;
    }
    rejected.push(point);

    const conflictCount = countConflicts(kept, rejected);
    if (conflictCount < rejected.length) {
      // The rejected points outnumber the kept points that contradict them.
      kept.length -= conflictCount;
      kept.push(...rejected);
      rejected.length = 0;
    } else if (rejected.length === RELOCATION_POINT_COUNT) {
      kept = rejected;
      segments.push(kept);
      rejected = [];
    }
  }
  return segments.filter(segment => segment.length > 0);
}

function isAccurate(point: TrackPoint): boolean {
  return point.hAccM === null || (point.hAccM >= 0 && point.hAccM <= MAX_ACCURACY_M);
}

function isReachable(from: TrackPoint, to: TrackPoint): boolean {
  return getDistanceM(from, to) / (to.t - from.t) <= MAX_SPEED_MS + EPSILON;
}

function canExtend(points: readonly TrackPoint[], point: TrackPoint): boolean {
  return points.length === 0 || isReachable(points[points.length - 1], point);
}

/** Counts the trailing `kept` points that cannot reach `rejected`, up to `rejected.length`. */
function countConflicts(kept: readonly TrackPoint[], rejected: readonly TrackPoint[]): number {
  const limit = Math.min(kept.length, rejected.length);
  let count = 0;
  while (count < limit && !isReachable(kept[kept.length - 1 - count], rejected[0])) {
    count++;
  }
  return count;
}
