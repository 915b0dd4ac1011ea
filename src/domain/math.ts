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

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the upper median of a non-empty list. */
export function getMedian(values: readonly number[]): number {
  return getQuantile(sortNumbers(values), 0.5);
}

export function sortNumbers(values: readonly number[]): Float64Array {
  return new Float64Array(values).sort();
}

/** Returns the element at `fraction` (0 to 1) of a non-empty ascending list. */
export function getQuantile(sortedValues: Float64Array, fraction: number): number {
  const index = Math.floor(fraction * sortedValues.length);
  return sortedValues[Math.min(index, sortedValues.length - 1)];
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
