import { clamp, roundHalfUp } from './math';
import { SPEED_THRESHOLDS } from './thresholds';
import type { MatchFigures } from './types';

export const SCORE_WEIGHTS = { workRate: 0.4, speed: 0.3, agility: 0.3 } as const;

/** The values at which each input earns its maximum. */
export const SCORE_TARGETS = {
  distancePerMinuteM: 130,
  sprintCount: 20,
  agilityPerMinute: 6,
} as const;

/** The share of the top-speed component that reaching the sprint threshold earns. */
const SPRINT_THRESHOLD_CREDIT = 0.8;
const DEFAULT_MAX_HEART_RATE = 190;
const INDOOR_INTENSITY_SCALE = 100 / 130;

export type ScoreInput = Pick<
  MatchFigures,
  | 'gender'
  | 'durationSec'
  | 'distanceM'
  | 'topSpeedKmh'
  | 'sprintCount'
  | 'accelCount'
  | 'decelCount'
  | 'directionChanges'
>;

/** Each part is from 0 to 1. */
export interface ScoreParts {
  workRate: number;
  speed: number;
  agility: number;
}

export function calculateScoreParts(input: ScoreInput): ScoreParts {
  const perMinuteFactor = input.durationSec > 0 ? 60 / input.durationSec : 0;
  const agilityCount = input.accelCount + input.decelCount + input.directionChanges;
  const topSpeedRatio = input.topSpeedKmh / SPEED_THRESHOLDS[input.gender].sprintKmh;
  return {
    workRate: Math.min((input.distanceM * perMinuteFactor) / SCORE_TARGETS.distancePerMinuteM, 1),
    speed:
      Math.min(topSpeedRatio * SPRINT_THRESHOLD_CREDIT, 1) * 0.5 +
      Math.min(input.sprintCount / SCORE_TARGETS.sprintCount, 1) * 0.5,
    agility: Math.min((agilityCount * perMinuteFactor) / SCORE_TARGETS.agilityPerMinute, 1),
  };
}

export function calculateOutdoorScore(input: ScoreInput): number {
  const { workRate, speed, agility } = calculateScoreParts(input);
  return toScore(
    SCORE_WEIGHTS.workRate * workRate +
      SCORE_WEIGHTS.speed * speed +
      SCORE_WEIGHTS.agility * agility,
  );
}

/** The lower bound keeps a session with a low peak from counting as a maximal effort. */
export function getMaxHeartRate(peakBpm: number): number {
  return Math.max(DEFAULT_MAX_HEART_RATE, peakBpm);
}

export function calculateIndoorScore(avgHr: number, peakBpm: number): number {
  return toScore((avgHr / getMaxHeartRate(peakBpm)) * INDOOR_INTENSITY_SCALE);
}

export function selectEnergyScore(
  figures: Pick<MatchFigures, 'outdoorScore' | 'indoorScore'>,
  indoor: boolean,
): number | null {
  return indoor ? figures.indoorScore : figures.outdoorScore;
}

/** Converts a fraction, such as a score part, to a whole number from 0 to 100. */
export function toScore(fraction: number): number {
  return roundHalfUp(100 * clamp(fraction, 0, 1));
}
