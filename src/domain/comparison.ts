import { roundHalfUp } from './math';
import type { Match } from './types';

export const GPS_METRICS = [
  'distanceM',
  'topSpeedKmh',
  'sprintCount',
  'hsrCount',
  'hsrDistanceM',
  'accelCount',
  'decelCount',
  'directionChanges',
] as const;

export const METRICS = [
  'energyScore',
  'durationSec',
  ...GPS_METRICS,
  'avgHr',
  'maxHr',
  'activeKcal',
] as const;

export type GpsMetric = (typeof GPS_METRICS)[number];
export type Metric = (typeof METRICS)[number];
export type MetricSource = Record<Metric, number | null> & Pick<Match, 'indoor'>;

export interface MetricComparison {
  value: number | null;
  baseline: number | null;
  /** `value` minus `baseline`, or null when either is null. */
  change: number | null;
}

/** Returns null when the sensor gave nothing, and for a GPS metric of an indoor match. */
export function getMetricValue(match: MetricSource, metric: Metric): number | null {
  const isHidden = match.indoor && GPS_METRICS.some(gpsMetric => gpsMetric === metric);
  return isHidden ? null : match[metric];
}

export function compareMetric(
  match: MetricSource,
  baselineMatch: MetricSource | null,
  metric: Metric,
): MetricComparison {
  const value = getMetricValue(match, metric);
  const baseline = baselineMatch && getMetricValue(baselineMatch, metric);
  const change = value === null || baseline === null ? null : roundHalfUp(value - baseline, 10);
  return { value, baseline, change };
}
