import { roundHalfUp, sumBy } from '../math';

export const FORM_MATCH_COUNT = 10;

export interface FormTrend {
  average: number;
  /** The average of the newer half minus that of the older half. Null for one score. */
  change: number | null;
}

/** Summarizes the last 10 of `scores`, which are ordered oldest first. Null without a score. */
export function calculateFormTrend(scores: readonly number[]): FormTrend | null {
  const recent = scores.slice(-FORM_MATCH_COUNT);
  if (recent.length === 0) {
    return null;
  }
  const halfCount = Math.floor(recent.length / 2);
  const change =
    halfCount === 0
      ? null
      : roundHalfUp(getMean(recent.slice(-halfCount)) - getMean(recent.slice(0, halfCount)));
  return { average: roundHalfUp(getMean(recent)), change };
}

function getMean(values: readonly number[]): number {
  return sumBy(values, value => value) / values.length;
}
