import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  drawUniform(min: number, max: number): number;
  /** Normally distributed with a mean of 0. */
  drawNormal(standardDeviation: number): number;
  drawBoolean(probability: number): boolean;
}

export function createRandom(seed: number): Random {
  // Multiplying by an odd 32-bit constant decorrelates consecutive seeds.
  const source = randomLcg(Math.imul(seed + 1, 0x9e3779b1) >>> 0);
  const normal = randomNormal.source(source)(0, 1);
  return {
    drawUniform: (min, max) => min + source() * (max - min),
    drawNormal: standardDeviation => normal() * standardDeviation,
    drawBoolean: probability => source() < probability,
  };
}

/** One 1 s step of a mean-reverting (Ornstein-Uhlenbeck) process with a mean of 0. */
export function stepDrift(
  random: Random,
  value: number,
  standardDeviation: number,
  timeConstantSec: number,
): number {
  const retention = Math.exp(-1 / timeConstantSec);
  return value * retention + random.drawNormal(standardDeviation * Math.sqrt(1 - retention ** 2));
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
