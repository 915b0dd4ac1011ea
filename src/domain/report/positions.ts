import type { TrackSegment } from '../analysis/segment';
import { getOffset, type Offset } from '../geo';
import type { Recording } from '../types';
import { getOrigin } from '../venue';

/** A kept point in metres from the origin of the recording. */
export interface Position extends Offset {
  t: number;
}

/** Returns one list for each segment. */
export function getPositions(
  recording: Recording,
  segments: readonly Pick<TrackSegment, 'points'>[],
): Position[][] {
  const origin = getOrigin(recording);
  if (origin === null) {
    return [];
  }
  return segments.map(({ points }) =>
    points.map(point => {
      const { eastM, northM } = getOffset(origin, point);
      return { t: point.t, eastM, northM };
    }),
  );
}
