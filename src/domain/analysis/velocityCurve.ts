import { MAX_INTERPOLATION_GAP_SEC } from '../thresholds';
import { splitAtGaps } from './activeTime';
import type { VelocitySample } from './velocity';

export const TICKS_PER_SEC = 10;

/** Velocity at 10 Hz. Index `tick` is at elapsed time `startSec + tick / TICKS_PER_SEC`. */
export interface VelocityCurve {
  startSec: number;
  samples: readonly VelocitySample[];
  eastMs: number[];
  northMs: number[];
  speedMs: number[];
}

/** Returns one curve for each run of samples without a gap. */
export function interpolateVelocities(samples: readonly VelocitySample[]): VelocityCurve[] {
  return splitAtGaps(samples, MAX_INTERPOLATION_GAP_SEC).map(run => {
    const times = run.map(sample => sample.t);
    const eastMs = interpolateCatmullRom(
      times,
      run.map(sample => sample.eastMs),
    );
    const northMs = interpolateCatmullRom(
      times,
      run.map(sample => sample.northMs),
    );
    const speedMs = getMagnitudes(eastMs, northMs);
    return { startSec: times[0], samples: run, eastMs, northMs, speedMs };
  });
}

export function getTickTime(curve: VelocityCurve, tick: number): number {
  return curve.startSec + tick / TICKS_PER_SEC;
}

function getMagnitudes(eastMs: readonly number[], northMs: readonly number[]): number[] {
  const { sqrt } = Math;
  const tickCount = eastMs.length;
  const magnitudes = new Array<number>(tickCount);
  for (let tick = 0; tick < tickCount; tick++) {
    const east = eastMs[tick];
    const north = northMs[tick];
    magnitudes[tick] = sqrt(east * east + north * north);
  }
  return magnitudes;
}

/** Cubic Hermite spline whose tangents are central differences, one-sided at both ends. */
function interpolateCatmullRom(times: readonly number[], values: readonly number[]): number[] {
  const lastIndex = values.length - 1;
  const lastTick = (times[lastIndex] - times[0]) * TICKS_PER_SEC;
  const result = new Array<number>(lastTick + 1);
  for (let index = 0; index < lastIndex; index++) {
    const before = Math.max(index - 1, 0);
    const after = Math.min(index + 2, lastIndex);
    const spanSec = times[index + 1] - times[index];
    const start = values[index];
    const end = values[index + 1];
    const startTangent = ((end - values[before]) / (times[index + 1] - times[before])) * spanSec;
    const endTangent = ((values[after] - start) / (times[after] - times[index])) * spanSec;
    const quadratic = 3 * (end - start) - 2 * startTangent - endTangent;
    const cubic = 2 * (start - end) + startTangent + endTangent;

    const firstTick = (times[index] - times[0]) * TICKS_PER_SEC;
    const tickCount = spanSec * TICKS_PER_SEC;
    for (let tick = 0; tick < tickCount; tick++) {
      const fraction = tick / tickCount;
      result[firstTick + tick] =
        start + fraction * (startTangent + fraction * (quadratic + fraction * cubic));
    }
  }
  result[lastTick] = values[lastIndex];
  return result;
}
