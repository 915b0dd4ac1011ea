import { SPEED_THRESHOLDS } from '../thresholds';
import type { Gender, TrackPoint } from '../types';
import type { ActiveInterval } from './activeTime';
import { detectDirectionChanges, detectSpeedChanges } from './agility';
import { detectEfforts, detectSprints, type Effort } from './efforts';
import { calculateVelocities, type VelocitySample } from './velocity';
import { interpolateVelocities } from './velocityCurve';

/** Kept points without a pause or a position shift between them, and the events among them. */
export interface TrackSegment {
  interval: ActiveInterval;
  points: TrackPoint[];
  velocities: VelocitySample[];
  highSpeedRuns: Effort[];
  sprints: Effort[];
  /** The elapsed time at which each event starts. */
  accelTimes: number[];
  decelTimes: number[];
  directionChangeTimes: number[];
}

export function analyzeSegment(
  points: TrackPoint[],
  interval: ActiveInterval,
  gender: Gender,
): TrackSegment {
  const { hsrKmh, sprintKmh } = SPEED_THRESHOLDS[gender];
  const velocities = calculateVelocities(points);
  const curves = interpolateVelocities(velocities);
  return {
    interval,
    points,
    velocities,
    highSpeedRuns: curves.flatMap(curve => detectEfforts(curve, hsrKmh)),
    sprints: curves.flatMap(curve => detectSprints(curve, sprintKmh)),
    accelTimes: curves.flatMap(curve => detectSpeedChanges(curve, 1)),
    decelTimes: curves.flatMap(curve => detectSpeedChanges(curve, -1)),
    directionChangeTimes: curves.flatMap(detectDirectionChanges),
  };
}
