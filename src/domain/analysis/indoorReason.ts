import { getOffset } from '../geo';
import { EPSILON, getMedian } from '../math';
import type { IndoorReason, TrackPoint } from '../types';

const STATIONARY_RADIUS_M = 10;

/** A shorter visit does not count: on a futsal pitch most play passes within 10 m of the centre. */
const MIN_STATIONARY_SEC = 60;

/** `pointCount` is the number of points in active time before filtering. */
export function detectIndoorReason(
  segments: readonly (readonly TrackPoint[])[],
  pointCount: number,
): IndoorReason | null {
  const keptCount = segments.reduce((count, points) => count + points.length, 0);
  if (keptCount === 0) {
    return 'noPositions';
  }
  if (keptCount * 2 < pointCount) {
    return 'poorAccuracy';
  }
  return isStationary(segments) ? 'stationary' : null;
}

/** Whether over half of the tracked time is spent in long stays near the median position. */
function isStationary(segments: readonly (readonly TrackPoint[])[]): boolean {
  const origin = segments[0][0];
  const offsets = segments.map(points => points.map(point => getOffset(origin, point)));
  const allOffsets = offsets.flat();
  const centreEastM = getMedian(allOffsets.map(offset => offset.eastM));
  const centreNorthM = getMedian(allOffsets.map(offset => offset.northM));

  let trackedSec = 0;
  let stationarySec = 0;
  segments.forEach((points, segmentIndex) => {
    trackedSec += points[points.length - 1].t - points[0].t;
    const isInside = offsets[segmentIndex].map(
      ({ eastM, northM }) =>
        Math.hypot(eastM - centreEastM, northM - centreNorthM) <= STATIONARY_RADIUS_M + EPSILON,
    );
    let startIndex = 0;
    points.forEach((point, index) => {
      if (!isInside[index]) {
        startIndex = index + 1;
      } else if (index === points.length - 1 || !isInside[index + 1]) {
        const staySec = point.t - points[startIndex].t;
        stationarySec += staySec >= MIN_STATIONARY_SEC ? staySec : 0;
      }
    });
  });
  return stationarySec * 2 > trackedSec;
}
