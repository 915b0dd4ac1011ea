import { roundHalfUp } from '../math';
import type { HrSample, Interval, Recording } from '../types';
import { getSampleWeightSec, groupSamples } from './activeTime';

const MIN_BPM = 30;
const MAX_BPM = 230;

export interface WeightedHrSample extends HrSample {
  weightSec: number;
}

export interface HeartRateSummary {
  avgHr: number;
  maxHr: number;
}

/** Returns the valid samples of each interval, weighted by the time to the next or to its end. */
export function weightHrSamples(
  recording: Recording,
  intervals: readonly Interval[],
): WeightedHrSample[][] {
  const validSamples = recording.healthGranted
    ? recording.hrSamples.filter(({ bpm }) => bpm >= MIN_BPM && bpm <= MAX_BPM)
    : [];
  return groupSamples(validSamples, intervals).map((samples, intervalIndex) =>
    samples.map(({ t, bpm }, index) => ({
      t,
      bpm,
      weightSec: getSampleWeightSec(samples, index, intervals[intervalIndex].endSec),
    })),
  );
}

/** Returns null without samples. */
export function summarizeHeartRate(samples: readonly WeightedHrSample[]): HeartRateSummary | null {
  if (samples.length === 0) {
    return null;
  }
  let weightedSum = 0;
  let totalWeightSec = 0;
  let unweightedSum = 0;
  let maxHr = 0;
  samples.forEach(({ bpm, weightSec }) => {
    weightedSum += bpm * weightSec;
    totalWeightSec += weightSec;
    unweightedSum += bpm;
    maxHr = Math.max(maxHr, bpm);
  });
  // The total weight is zero when every sample is at the end of its interval.
  const mean = totalWeightSec > 0 ? weightedSum / totalWeightSec : unweightedSum / samples.length;
  return { avgHr: roundHalfUp(mean), maxHr };
}
