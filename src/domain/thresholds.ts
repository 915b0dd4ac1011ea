import type { Gender } from './types';

/** Increment it when a change to the calculation changes the figures of an existing recording. */
export const ALGORITHM_VERSION = 1;

export interface SpeedThresholds {
  hsrKmh: number;
  sprintKmh: number;
}

export const SPEED_THRESHOLDS: Record<Gender, SpeedThresholds> = {
  male: { hsrKmh: 19.8, sprintKmh: 25.2 },
  female: { hsrKmh: 15.5, sprintKmh: 20 },
};

export const MAX_SPEED_KMH = 40;
export const MAX_ACCURACY_M = 20;
export const MAX_INTERPOLATION_GAP_SEC = 5;

export const MIN_EFFORT_SEC = 1;
export const MIN_SPRINT_GAP_SEC = 3;

export const SPEED_CHANGE_MS = 2.5;
export const SPEED_CHANGE_WINDOW_SEC = 1;

export const DIRECTION_CHANGE_DEG = 45;
export const DIRECTION_CHANGE_WINDOW_SEC = 2;
export const DIRECTION_CHANGE_MIN_SPEED_KMH = 7;
