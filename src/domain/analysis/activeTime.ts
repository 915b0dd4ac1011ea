import type { Interval, Recording, Trim } from '../types';

const MAX_SAMPLE_WEIGHT_SEC = 10;

export interface ActiveInterval extends Interval {
  /** Active seconds before `startSec`. */
  activeStartSec: number;
}

/** Returns the ascending, non-empty intervals that remain after `trim` and the pauses. */
export function getActiveIntervals(
  recording: Pick<Recording, 'elapsedSec' | 'pauses'>,
  trim: Trim | null,
): ActiveInterval[] {
  const bounds = getTrimBounds(recording, trim);
  const pauses = [...recording.pauses, ...(trim?.breaks ?? [])]
    .filter(pause => pause.endSec > pause.startSec)
    .sort((first, second) => first.startSec - second.startSec);
  pauses.push({ startSec: bounds.endSec, endSec: bounds.endSec });

  const intervals: ActiveInterval[] = [];
  let startSec = bounds.startSec;
  let activeStartSec = 0;
  for (const pause of pauses) {
    const endSec = Math.min(pause.startSec, bounds.endSec);
    if (endSec > startSec) {
      intervals.push({ startSec, endSec, activeStartSec });
      activeStartSec += endSec - startSec;
    }
    startSec = Math.max(startSec, pause.endSec);
  }
  return intervals;
}

/** Returns the start and end of `trim`, limited to the recording. */
export function getTrimBounds(
  recording: Pick<Recording, 'elapsedSec'>,
  trim: Trim | null,
): Interval {
  const endSec = Math.max(Math.min(trim?.endSec ?? Infinity, recording.elapsedSec), 0);
  return { startSec: Math.min(Math.max(trim?.startSec ?? 0, 0), endSec), endSec };
}

export function getTotalDurationSec(intervals: readonly Interval[]): number {
  return intervals.reduce((total, interval) => total + interval.endSec - interval.startSec, 0);
}

/** Converts elapsed time `t` within `interval` to active time. */
export function toActiveSec(interval: ActiveInterval, t: number): number {
  return interval.activeStartSec + t - interval.startSec;
}

/**
 * Returns the samples of each interval, bounds included, in ascending order of `t`.
 * The first sample of a repeated timestamp is kept.
 */
export function groupSamples<Sample extends { t: number }>(
  samples: readonly Sample[],
  intervals: readonly Interval[],
): Sample[][] {
  const sorted = sortSamples(samples);
  let index = 0;
  return intervals.map(({ startSec, endSec }) => {
    const group: Sample[] = [];
    let previousT = -Infinity;
    for (; index < sorted.length && sorted[index].t <= endSec; index++) {
      const sample = sorted[index];
      if (sample.t >= startSec && sample.t > previousT) {
        group.push(sample);
        previousT = sample.t;
      }
    }
    return group;
  });
}

/** Stable sort by `t`. The index is the tie-breaker because older Hermes sorts are unstable. */
export function sortSamples<Sample extends { t: number }>(
  samples: readonly Sample[],
): readonly Sample[] {
  if (samples.every((sample, index) => index === 0 || samples[index - 1].t <= sample.t)) {
    return samples;
  }
  return samples
    .map((_, index) => index)
    .sort((first, second) => samples[first].t - samples[second].t || first - second)
    .map(index => samples[index]);
}

/** Splits ascending samples wherever two are more than `maxGapSec` apart. */
export function splitAtGaps<Sample extends { t: number }>(
  samples: readonly Sample[],
  maxGapSec: number,
): Sample[][] {
  const runs: Sample[][] = [];
  let start = 0;
  for (let end = 1; end <= samples.length; end++) {
    if (end === samples.length || samples[end].t - samples[end - 1].t > maxGapSec) {
      runs.push(samples.slice(start, end));
      start = end;
    }
  }
  return runs;
}

/** Returns the time to the next sample, or to `endSec` for the last one, capped at 10 s. */
export function getSampleWeightSec(
  samples: readonly { t: number }[],
  index: number,
  endSec: number,
): number {
  const nextT = index + 1 < samples.length ? samples[index + 1].t : endSec;
  return Math.min(nextT - samples[index].t, MAX_SAMPLE_WEIGHT_SEC);
}
