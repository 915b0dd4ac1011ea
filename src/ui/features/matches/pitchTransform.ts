import { RADIANS_PER_DEGREE, wrapDegrees } from '@domain/geo';
import { clamp, roundHalfUp } from '@domain/math';
import type { Point } from '@domain/report/pitchProjection';
import type { PitchAdjustment } from '@domain/types';

export const PITCH_LIMITS = {
  lengthM: { min: 20, max: 130 },
  widthM: { min: 10, max: 100 },
} as const;

/** A change as the player sees it on the screen. An omitted field changes nothing. */
export interface PitchTransform {
  rightM?: number;
  downM?: number;
  clockwiseDeg?: number;
  scale?: number;
  lengthChangeM?: number;
  widthChangeM?: number;
}

/** `viewBearingDeg` is the compass bearing that points to the right of the screen. */
export function transformPitch(
  pitch: PitchAdjustment,
  transform: PitchTransform,
  viewBearingDeg: number,
): PitchAdjustment {
  const { rightM = 0, downM = 0, clockwiseDeg = 0, scale = 1 } = transform;
  const { lengthChangeM = 0, widthChangeM = 0 } = transform;
  const { lengthM, widthM } = PITCH_LIMITS;
  const sine = Math.sin(viewBearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(viewBearingDeg * RADIANS_PER_DEGREE);
  return {
    eastM: pitch.eastM + rightM * sine + downM * cosine,
    northM: pitch.northM + rightM * cosine - downM * sine,
    bearingDeg: (((pitch.bearingDeg + clockwiseDeg) % 360) + 360) % 360,
    lengthM: clamp(pitch.lengthM * scale + lengthChangeM, lengthM.min, lengthM.max),
    widthM: clamp(pitch.widthM * scale + widthChangeM, widthM.min, widthM.max),
  };
}

/** Rounds to the precision that the editor displays. */
export function roundPitch(pitch: PitchAdjustment): PitchAdjustment {
  return {
    eastM: roundHalfUp(pitch.eastM, 10),
    northM: roundHalfUp(pitch.northM, 10),
    bearingDeg: roundHalfUp(pitch.bearingDeg) % 360,
    lengthM: roundHalfUp(pitch.lengthM),
    widthM: roundHalfUp(pitch.widthM),
  };
}

/**
 * The change between two frames of the same one or two fingers, given in screen points.
 * One finger moves. Two fingers also turn and scale.
 */
export function getGestureTransform(
  previous: readonly Point[],
  current: readonly Point[],
  metresPerPoint: number,
): PitchTransform {
  const getCentre = (points: readonly Point[], axis: keyof Point): number =>
    (points[0][axis] + points[points.length - 1][axis]) / 2;
  const movement = {
    rightM: (getCentre(current, 'x') - getCentre(previous, 'x')) * metresPerPoint,
    downM: (getCentre(current, 'y') - getCentre(previous, 'y')) * metresPerPoint,
  };
  if (current.length < 2) return movement;
  const [before, after] = [previous, current].map(([first, second]) => ({
    length: Math.max(Math.hypot(second.x - first.x, second.y - first.y), 1),
    angleDeg: Math.atan2(second.y - first.y, second.x - first.x) / RADIANS_PER_DEGREE,
  }));
  return {
    ...movement,
    scale: after.length / before.length,
    clockwiseDeg: wrapDegrees(after.angleDeg - before.angleDeg),
  };
}
