import type { VelocitySample } from '../analysis/velocity';
import { RADIANS_PER_DEGREE, type Offset } from '../geo';
import { clamp, getMedian, getQuantileRange, roundHalfUp } from '../math';
import type { Interval, PitchAdjustment, Sport } from '../types';
import { VENUE_RADIUS_M } from '../venue';
import { createPitchProjection, PITCH_VIEW_BOX, type Point } from './pitchProjection';
import type { Position } from './positions';

interface PitchShape {
  minLengthM: number;
  maxLengthM: number;
  widthRatio: number;
}

/** Football ranges from five-a-side to full size. */
const PITCH_SHAPES: Record<Sport, PitchShape> = {
  football: { minLengthM: 40, maxLengthM: 105, widthRatio: 68 / 105 },
  futsal: { minLengthM: 30, maxLengthM: 44, widthRatio: 0.5 },
};

const UNLIMITED_SHAPE: PitchShape = { ...PITCH_SHAPES.football, maxLengthM: Infinity };

/** The share of positions at each side that may lie off the pitch, such as fetching the ball. */
const TAIL_FRACTION = 0.005;
/** A player rarely reaches the lines, so the pitch is larger than the track. */
const EXTENT_MARGIN = 1.08;
const MIN_ON_PITCH_SHARE = 0.5;
/** A goalkeeper's spread within a half is at most this share of the distance between halves. */
const GOALKEEPER_SPREAD_RATIO = 0.2;

/**
 * Fits the axis and extent of a pitch to the track.
 * Returns null when most of the track cannot be on one pitch, as with a run on a road or a track.
 */
export function fitPitch(
  positions: readonly Position[],
  velocities: readonly VelocitySample[],
  halfTime: Interval | null,
  sport: Sport,
): PitchAdjustment | null {
  if (positions.length === 0) {
    return null;
  }
  const median = getMedianOffset(positions);
  const nearby = positions.filter(position => getSeparationM(position, median) <= VENUE_RADIUS_M);
  if (nearby.length * 2 <= positions.length) {
    return null;
  }
  const nearbyTimes = new Set(nearby.map(position => position.t));
  const axisRad =
    (halfTime && getGoalkeeperAxis(nearby, halfTime)) ??
    getPrincipalAxis(velocities.filter(sample => nearbyTimes.has(sample.t)));
  // Futsal is sometimes played on a larger pitch. Two halves mark a match even when they lie
  // further apart than one pitch allows, so that track gets a pitch of any size.
  const fallbackShape = halfTime ? UNLIMITED_SHAPE : PITCH_SHAPES.football;
  for (const shape of [PITCH_SHAPES[sport], fallbackShape]) {
    const pitch = fitExtent(nearby, axisRad, shape);
    if (
      nearby.map(createPitchProjection(pitch)).filter(isOnPitch).length >=
      nearby.length * MIN_ON_PITCH_SHARE
    ) {
      return pitch;
    }
  }
  return null;
}

function isOnPitch({ x, y }: Point): boolean {
  return x >= 0 && x <= PITCH_VIEW_BOX.width && y >= 0 && y <= PITCH_VIEW_BOX.height;
}

/** The bearing of the principal axis of the velocities. Most fast runs follow the pitch. */
function getPrincipalAxis(velocities: readonly VelocitySample[]): number {
  let sineSum = 0;
  let cosineSum = 0;
  velocities.forEach(({ eastMs, northMs }) => {
    sineSum += 2 * eastMs * northMs;
    cosineSum += northMs * northMs - eastMs * eastMs;
  });
  return Math.atan2(sineSum, cosineSum) / 2;
}

/** A goalkeeper moves in every direction, but stands at opposite ends in the two halves. */
function getGoalkeeperAxis(positions: readonly Position[], halfTime: Interval): number | null {
  const first = positions.filter(position => position.t <= halfTime.startSec);
  const second = positions.filter(position => position.t >= halfTime.endSec);
  if (first.length === 0 || second.length === 0) {
    return null;
  }
  const from = getMedianOffset(first);
  const to = getMedianOffset(second);
  const spreadM = getMedian([
    ...first.map(position => getSeparationM(position, from)),
    ...second.map(position => getSeparationM(position, to)),
  ]);
  return spreadM < getSeparationM(from, to) * GOALKEEPER_SPREAD_RATIO
    ? Math.atan2(to.eastM - from.eastM, to.northM - from.northM)
    : null;
}

function fitExtent(
  positions: readonly Offset[],
  axisRad: number,
  shape: PitchShape,
): PitchAdjustment {
  const sine = Math.sin(axisRad);
  const cosine = Math.cos(axisRad);
  const along = getQuantileRange(
    positions.map(({ eastM, northM }) => eastM * sine + northM * cosine),
    TAIL_FRACTION,
  );
  const across = getQuantileRange(
    positions.map(({ eastM, northM }) => eastM * cosine - northM * sine),
    TAIL_FRACTION,
  );
  const lengthM = clamp(
    Math.max(along.size, across.size / shape.widthRatio) * EXTENT_MARGIN,
    shape.minLengthM,
    shape.maxLengthM,
  );
  return {
    eastM: roundHalfUp(along.middle * sine + across.middle * cosine, 10),
    northM: roundHalfUp(along.middle * cosine - across.middle * sine, 10),
    bearingDeg: roundHalfUp(axisRad / RADIANS_PER_DEGREE + 180) % 180,
    lengthM: roundHalfUp(lengthM),
    widthM: roundHalfUp(lengthM * shape.widthRatio),
  };
}

function getMedianOffset(offsets: readonly Offset[]): Offset {
  return {
    eastM: getMedian(offsets.map(offset => offset.eastM)),
    northM: getMedian(offsets.map(offset => offset.northM)),
  };
}

function getSeparationM(first: Offset, second: Offset): number {
  return Math.hypot(first.eastM - second.eastM, first.northM - second.northM);
}
