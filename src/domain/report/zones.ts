import { bisectLeft } from 'd3-array';
import { getSampleWeightSec } from '../analysis/activeTime';
import type { MatchAnalysis } from '../analysis/analyzeRecording';
import { getMaxHeartRate } from '../energyScore';
import { EPSILON, KMH_PER_MS, roundHalfUp } from '../math';
import { SPEED_THRESHOLDS } from '../thresholds';

const SPEED_ZONE_IDS = ['walking', 'jogging', 'running', 'highSpeed', 'sprinting'] as const;
export type SpeedZoneId = (typeof SPEED_ZONE_IDS)[number];

const HEART_RATE_ZONE_IDS = ['recovery', 'easy', 'moderate', 'hard', 'maximum'] as const;
export type HeartRateZoneId = (typeof HEART_RATE_ZONE_IDS)[number];

const JOGGING_KMH = 7;
const RUNNING_KMH = 13;
const HEART_RATE_ZONE_SHARES = [0.6, 0.7, 0.8, 0.9];

/** Holds values above `min`, up to and including `max`, in km/h or beats per minute. */
export interface Zone<Id extends string> {
  id: Id;
  min: number;
  max: number | null;
  durationSec: number;
}

/** Returns no zones without a speed sample. */
export function calculateSpeedZones({ segments, figures }: MatchAnalysis): Zone<SpeedZoneId>[] {
  const { hsrKmh, sprintKmh } = SPEED_THRESHOLDS[figures.gender];
  const samples = segments.flatMap(({ velocities }) =>
    velocities.map((sample, index) => ({
      value: sample.speedMs * KMH_PER_MS,
      weightSec: getSampleWeightSec(velocities, index, sample.t),
    })),
  );
  return sumZones(SPEED_ZONE_IDS, [JOGGING_KMH, RUNNING_KMH, hsrKmh, sprintKmh], samples);
}

/** Returns no zones without a heart-rate sample. */
export function calculateHeartRateZones({
  hrSamples,
  figures,
}: MatchAnalysis): Zone<HeartRateZoneId>[] {
  const maxHeartRate = getMaxHeartRate(figures.maxHr ?? 0);
  return sumZones(
    HEART_RATE_ZONE_IDS,
    HEART_RATE_ZONE_SHARES.map(share => roundHalfUp(share * maxHeartRate)),
    hrSamples.flat().map(({ bpm, weightSec }) => ({ value: bpm, weightSec })),
  );
}

/** `limits` holds the ascending upper limit of every zone but the last. */
function sumZones<Id extends string>(
  ids: readonly Id[],
  limits: readonly number[],
  samples: readonly { value: number; weightSec: number }[],
): Zone<Id>[] {
  if (samples.length === 0) {
    return [];
  }
  const zones = ids.map((id, index) => ({
    id,
    min: index === 0 ? 0 : limits[index - 1],
    max: index < limits.length ? limits[index] : null,
    durationSec: 0,
  }));
  samples.forEach(({ value, weightSec }) => {
    zones[bisectLeft(limits, value - EPSILON)].durationSec += weightSec;
  });
  return zones;
}
