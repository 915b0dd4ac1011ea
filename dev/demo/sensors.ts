import type { HrSample, TrackPoint } from '@domain/types';

import type { Motion } from './movement';
import { stepDrift, type Random } from './random';
import type { Vector } from './tactics';

export interface Venue {
  /** The centre spot. */
  lat: number;
  lon: number;
  /** The compass direction of the attack in the first half. */
  bearingDeg: number;
  lengthM: number;
  widthM: number;
}

const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;
const HR_INTERVAL_SEC = 5;

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function rotateToCompass({ x, y }: Vector, bearingDeg: number): { east: number; north: number } {
  const sine = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return { east: x * sine - y * cosine, north: x * cosine + y * sine };
}

/** A GPS receiver: slowly drifting position error, and independent noise on speed and course. */
export function sampleGps(
  random: Random,
  motions: Motion[],
  options: { venue: Venue; startSec: number; isSignalPoor: boolean },
): TrackPoint[] {
  const { venue, startSec, isSignalPoor } = options;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(venue.lat * RADIANS_PER_DEGREE);
  const errorM = isSignalPoor ? 7 : 1.2;
  const drift = { east: 0, north: 0, accuracy: 0 };

  return motions.map((motion, index) => {
    drift.east = stepDrift(random, drift.east, errorM, 90);
    drift.north = stepDrift(random, drift.north, errorM, 90);
    drift.accuracy = stepDrift(random, drift.accuracy, 0.3, 20);
    const { east, north } = rotateToCompass(motion.position, venue.bearingDeg);
    const velocity = rotateToCompass(motion.velocity, venue.bearingDeg);
    const speedMs = Math.abs(Math.hypot(velocity.east, velocity.north) + random.drawNormal(0.08));
    const courseDeg = Math.atan2(velocity.east, velocity.north) / RADIANS_PER_DEGREE;
    return {
      t: startSec + index,
      lat: roundToDecimals(venue.lat + (north + drift.north) / METRES_PER_DEGREE, 7),
      lon: roundToDecimals(venue.lon + (east + drift.east) / metresPerLonDegree, 7),
      speedMs: roundToDecimals(speedMs, 2),
      courseDeg: Math.round(courseDeg + random.drawNormal(2) + 360) % 360,
      hAccM: roundToDecimals((isSignalPoor ? 28 : 4) * Math.exp(drift.accuracy), 1),
    };
  });
}

/** A heart rate that follows the recent workload, rising faster than it recovers. */
export function sampleHeartRate(random: Random, motions: Motion[], startSec: number): HrSample[] {
  const samples: HrSample[] = [];
  let workloadMs = 0;
  let bpm = 104;
  motions.forEach(({ velocity }, index) => {
    workloadMs += (Math.hypot(velocity.x, velocity.y) - workloadMs) / 25;
    const demandBpm = 96 + 104 * Math.tanh(workloadMs / 2.8) + Math.min(index / 400, 6);
    bpm += (demandBpm - bpm) / (demandBpm > bpm ? 16 : 32);
    if (index % HR_INTERVAL_SEC === 0) {
      samples.push({ t: startSec + index, bpm: Math.round(bpm + random.drawNormal(0.8)) });
    }
  });
  return samples;
}

/** Active energy of a 75 kg player at the mean of `samples`. */
export function estimateKcal(samples: HrSample[]): number {
  const kcal = samples.reduce((sum, { bpm }) => sum + (bpm - 60) * 0.0018 * HR_INTERVAL_SEC, 0);
  return Math.round(kcal);
}
