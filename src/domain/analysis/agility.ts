import { RADIANS_PER_DEGREE } from '../geo';
import { EPSILON, KMH_PER_MS } from '../math';
import {
  DIRECTION_CHANGE_DEG,
  DIRECTION_CHANGE_MIN_SPEED_KMH,
  DIRECTION_CHANGE_WINDOW_SEC,
  SPEED_CHANGE_MS,
  SPEED_CHANGE_WINDOW_SEC,
} from '../thresholds';
import { getTickTime, TICKS_PER_SEC, type VelocityCurve } from './velocityCurve';

/**
 * Returns the start time of each acceleration (`sign` 1) or deceleration (`sign` -1).
 * Qualifying windows that share a tick are one event.
 */
export function detectSpeedChanges(curve: VelocityCurve, sign: 1 | -1): number[] {
  const { speedMs } = curve;
  const windowTicks = SPEED_CHANGE_WINDOW_SEC * TICKS_PER_SEC;
  const minChangeMs = SPEED_CHANGE_MS - EPSILON;
  const lastStartTick = speedMs.length - 1 - windowTicks;
  const startTimes: number[] = [];
  let eventEndTick = -1;
  for (let tick = 0; tick <= lastStartTick; tick++) {
    if (sign * (speedMs[tick + windowTicks] - speedMs[tick]) >= minChangeMs) {
      if (tick > eventEndTick) {
        startTimes.push(getTickTime(curve, tick));
      }
      eventEndTick = tick + windowTicks;
    }
  }
  return startTimes;
}

/** Returns the start time of each direction change. */
export function detectDirectionChanges(curve: VelocityCurve): number[] {
  const { eastMs, northMs, speedMs } = curve;
  const windowTicks = DIRECTION_CHANGE_WINDOW_SEC * TICKS_PER_SEC;
  const minSpeedMs = DIRECTION_CHANGE_MIN_SPEED_KMH / KMH_PER_MS + EPSILON;
  const maxCosine = Math.cos(DIRECTION_CHANGE_DEG * RADIANS_PER_DEGREE) + EPSILON;
  const startTimes: number[] = [];
  // The window cannot reach back past the last counted change or the last slow tick.
  let earliestTick = 0;
  for (let tick = 0; tick < speedMs.length; tick++) {
    const speed = speedMs[tick];
    if (speed <= minSpeedMs) {
      earliestTick = tick + 1;
      continue;
    }
    const unitEast = eastMs[tick] / speed;
    const unitNorth = northMs[tick] / speed;
    const windowStartTick = Math.max(earliestTick, tick - windowTicks);
    for (let start = tick - 1; start >= windowStartTick; start--) {
      if ((unitEast * eastMs[start] + unitNorth * northMs[start]) / speedMs[start] <= maxCosine) {
        startTimes.push(getTickTime(curve, start));
        earliestTick = tick;
        break;
      }
    }
  }
  return startTimes;
}
