/**
 * Tolerance of every threshold comparison. It is far below the precision of a recording and far
 * above the last-bit differences between the math libraries of JavaScript, Swift and Kotlin.
 */
export const EPSILON = 1e-6;

export const KMH_PER_MS = 3.6;

/** Rounds halves up (62.5 is 63), including a half that floating point represents just below. */
export function roundHalfUp(value: number, scale = 1): number {
  return Math.floor(value * scale + 0.5 + EPSILON) / scale;
}

/** Converts to km/h at the displayed precision of 0.1. */
export function toKmh(speedMs: number): number {
  return roundHalfUp(speedMs * KMH_PER_MS, 10);
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the upper median of a non-empty list. */
export function getMedian(values: readonly number[]): number {
  return sortNumbers(values)[Math.floor(values.length / 2)];
}

/** Returns the extent of a non-empty list without `tailFraction` of the values at each end. */
export function getQuantileRange(
  values: readonly number[],
  tailFraction: number,
): { middle: number; size: number } {
  const sorted = sortNumbers(values);
  const tailCount = Math.floor(tailFraction * sorted.length);
  const low = sorted[tailCount];
  const high = sorted[sorted.length - 1 - tailCount];
  return { middle: (low + high) / 2, size: high - low };
}

function sortNumbers(values: readonly number[]): Float64Array {
  return new Float64Array(values).sort();
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
