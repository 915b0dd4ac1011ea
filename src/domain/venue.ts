import { applyOffset, getDistanceM, getOffset, type Coordinate } from './geo';
import { getMedian, getQuantileRange, roundHalfUp } from './math';
import type { PitchAdjustment, Recording } from './types';

/** Points further than this from the median position are not on the pitch. */
export const VENUE_RADIUS_M = 120;

/** Less than the distance between the centres of two adjacent full-size pitches. */
const SAME_VENUE_DISTANCE_M = 60;

export interface Venue {
  /** The point that a `PitchAdjustment` of the recording is measured from. */
  origin: Coordinate;
  /** The middle of the area that the track covers. */
  centre: Coordinate;
}

/**
 * Returns the median of all track points, or null without any. It depends on neither the trim nor
 * the algorithm version, and a stray fix does not move it.
 */
export function getOrigin({ trackPoints }: Pick<Recording, 'trackPoints'>): Coordinate | null {
  if (trackPoints.length === 0) {
    return null;
  }
  return {
    lat: getMedian(trackPoints.map(point => point.lat)),
    lon: getMedian(trackPoints.map(point => point.lon)),
  };
}

export function getVenue(recording: Pick<Recording, 'trackPoints'>): Venue | null {
  const origin = getOrigin(recording);
  if (origin === null) {
    return null;
  }
  const offsets = recording.trackPoints
    .map(point => getOffset(origin, point))
    .filter(({ eastM, northM }) => Math.hypot(eastM, northM) <= VENUE_RADIUS_M);
  if (offsets.length === 0) {
    return { origin, centre: origin };
  }
  const east = getQuantileRange(
    offsets.map(offset => offset.eastM),
    0.02,
  );
  const north = getQuantileRange(
    offsets.map(offset => offset.northM),
    0.02,
  );
  return { origin, centre: applyOffset(origin, { eastM: east.middle, northM: north.middle }) };
}

export function isSameVenue(first: Pick<Venue, 'centre'>, second: Pick<Venue, 'centre'>): boolean {
  return getDistanceM(first.centre, second.centre) <= SAME_VENUE_DISTANCE_M;
}

/** Expresses the same place on the ground relative to `toOrigin`. */
export function movePitchAdjustment(
  adjustment: PitchAdjustment,
  fromOrigin: Coordinate,
  toOrigin: Coordinate,
): PitchAdjustment {
  const { eastM, northM } = getOffset(toOrigin, applyOffset(fromOrigin, adjustment));
  return { ...adjustment, eastM: roundHalfUp(eastM, 10), northM: roundHalfUp(northM, 10) };
}
