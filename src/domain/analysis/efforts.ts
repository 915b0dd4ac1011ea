import { EPSILON, KMH_PER_MS } from '../math';
import { MIN_EFFORT_SEC, MIN_SPRINT_GAP_SEC } from '../thresholds';
import type { Interval } from '../types';
import { getTickTime, TICKS_PER_SEC, type VelocityCurve } from './velocityCurve';

/** A period above a speed threshold, in elapsed seconds. */
export interface Effort extends Interval {
  distanceM: number;
  /** The highest real sample. */
  topSpeedMs: number;
}

/** Finds the periods of at least 1 s strictly above `thresholdKmh` that contain a real sample. */
export function detectEfforts(curve: VelocityCurve, thresholdKmh: number): Effort[] {
  const { speedMs, samples } = curve;
  const thresholdMs = thresholdKmh / KMH_PER_MS + EPSILON;
  const efforts: Effort[] = [];
  // Searching outwards from the samples excludes periods that are only interpolation overshoot.
  let endTick = 0;
  for (let index = 0; index < samples.length; index++) {
    const sampleTick = (samples[index].t - curve.startSec) * TICKS_PER_SEC;
    if (sampleTick < endTick || speedMs[sampleTick] <= thresholdMs) {
      continue;
    }
    let startTick = sampleTick;
    while (startTick > 0 && speedMs[startTick - 1] > thresholdMs) {
      startTick--;
    }
    endTick = sampleTick;
    while (endTick < speedMs.length && speedMs[endTick] > thresholdMs) {
      endTick++;
    }
    if (endTick - startTick >= MIN_EFFORT_SEC * TICKS_PER_SEC) {
      efforts.push(measureEffort(curve, startTick, endTick, index));
    }
  }
  return efforts;
}

/** Like `detectEfforts`, but an effort less than 3 s after the previous one extends that one. */
export function detectSprints(curve: VelocityCurve, thresholdKmh: number): Effort[] {
  const sprints: Effort[] = [];
  for (const effort of detectEfforts(curve, thresholdKmh)) {
    const previous = sprints.length > 0 ? sprints[sprints.length - 1] : null;
    if (previous !== null && effort.startSec - previous.endSec < MIN_SPRINT_GAP_SEC - EPSILON) {
      previous.endSec = effort.endSec;
      previous.distanceM += effort.distanceM;
      previous.topSpeedMs = Math.max(previous.topSpeedMs, effort.topSpeedMs);
    } else {
      sprints.push(effort);
    }
  }
  return sprints;
}

/** `endTick` is exclusive. Each tick covers the following 0.1 s, except the last of the curve. */
function measureEffort(
  curve: VelocityCurve,
  startTick: number,
  endTick: number,
  firstSampleIndex: number,
): Effort {
  const { speedMs, samples } = curve;
  const boundedEndTick = Math.min(endTick, speedMs.length - 1);
  let distanceM = 0;
  for (let tick = startTick; tick < boundedEndTick; tick++) {
    distanceM += speedMs[tick] / TICKS_PER_SEC;
  }
  const endSec = getTickTime(curve, boundedEndTick);
  let topSpeedMs = 0;
  for (
    let index = firstSampleIndex;
    index < samples.length && samples[index].t <= endSec;
    index++
  ) {
    topSpeedMs = Math.max(topSpeedMs, samples[index].speedMs);
  }
  return { startSec: getTickTime(curve, startTick), endSec, distanceM, topSpeedMs };
}
