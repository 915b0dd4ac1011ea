import { RADIANS_PER_DEGREE, type Offset } from '../geo';
import type { PitchAdjustment } from '../types';

/** The coordinate system of pitch views, from line to line, whatever the size of the pitch. */
export const PITCH_VIEW_BOX = { width: 1050, height: 680 } as const;

export interface Point {
  x: number;
  y: number;
}

/** Returns a function that maps an offset to `PITCH_VIEW_BOX`. `bearingDeg` points to the right. */
export function createPitchProjection(pitch: PitchAdjustment): (offset: Offset) => Point {
  const sine = Math.sin(pitch.bearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(pitch.bearingDeg * RADIANS_PER_DEGREE);
  const { width, height } = PITCH_VIEW_BOX;
  return offset => {
    const eastM = offset.eastM - pitch.eastM;
    const northM = offset.northM - pitch.northM;
    return {
      x: ((eastM * sine + northM * cosine) / pitch.lengthM + 0.5) * width,
      y: ((eastM * cosine - northM * sine) / pitch.widthM + 0.5) * height,
    };
  };
}

/** Rotates by 180 degrees around the centre spot. */
export function rotatePoint({ x, y }: Point): Point {
  return { x: PITCH_VIEW_BOX.width - x, y: PITCH_VIEW_BOX.height - y };
}
