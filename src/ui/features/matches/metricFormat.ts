import { compareMetric, type Metric, type MetricSource } from '@domain/comparison';
import { formatChange, formatDistanceKm, formatSpeedKmh } from '@ui/shared/format';

import type { MatchText } from './hooks/useMatchText';

export const MISSING_VALUE = '–';

interface MetricFormat {
  unit: 'km' | 'kmh' | 'min' | 'bpm' | 'kcal' | null;
  fractionDigits: number;
  formatValue: (value: number) => string;
  /** False where an increase says nothing about performance. */
  isHigherBetter: boolean;
}

const COUNT: MetricFormat = {
  unit: null,
  fractionDigits: 0,
  formatValue: value => String(Math.round(value)),
  isHigherBetter: true,
};
const DISTANCE: MetricFormat = {
  ...COUNT,
  unit: 'km',
  fractionDigits: 2,
  formatValue: formatDistanceKm,
};
const HEART_RATE: MetricFormat = { ...COUNT, unit: 'bpm', isHigherBetter: false };

const METRIC_FORMATS: Record<Metric, MetricFormat> = {
  energyScore: COUNT,
  durationSec: {
    unit: 'min',
    fractionDigits: 0,
    formatValue: seconds => String(Math.round(seconds / 60)),
    isHigherBetter: false,
  },
  distanceM: DISTANCE,
  topSpeedKmh: { ...COUNT, unit: 'kmh', fractionDigits: 1, formatValue: formatSpeedKmh },
  sprintCount: COUNT,
  hsrCount: COUNT,
  hsrDistanceM: DISTANCE,
  accelCount: COUNT,
  decelCount: COUNT,
  directionChanges: COUNT,
  avgHr: HEART_RATE,
  maxHr: HEART_RATE,
  activeKcal: { ...COUNT, unit: 'kcal', isHigherBetter: false },
};

export interface MetricChange {
  /** Signed, with its unit. */
  text: string;
  isImprovement: boolean;
}

export interface MetricReading {
  metric: Metric;
  value: number | null;
  baseline: number | null;
  valueText: string;
  baselineText: string;
  unit: string | undefined;
  change: MetricChange | null;
}

function getUnit(metric: Metric, t: MatchText): string | undefined {
  const { unit } = METRIC_FORMATS[metric];
  return unit === null ? undefined : t(`common:unit.${unit}`);
}

export function appendUnit(text: string, unit: string | undefined): string {
  return unit === undefined || text === MISSING_VALUE ? text : `${text} ${unit}`;
}

/** The value with its unit, such as "11.03 km". */
export function formatMetric(metric: Metric, value: number, t: MatchText): string {
  return appendUnit(METRIC_FORMATS[metric].formatValue(value), getUnit(metric, t));
}

/** Formats a metric of two matches. The change is the difference of the values as displayed. */
export function readMetric(
  match: MetricSource,
  baselineMatch: MetricSource | null,
  metric: Metric,
  t: MatchText,
): MetricReading {
  const { value, baseline } = compareMetric(match, baselineMatch, metric);
  const { formatValue, fractionDigits, isHigherBetter } = METRIC_FORMATS[metric];
  const valueText = value === null ? MISSING_VALUE : formatValue(value);
  const baselineText = baseline === null ? MISSING_VALUE : formatValue(baseline);
  const unit = getUnit(metric, t);
  const reading = { metric, value, baseline, valueText, baselineText, unit };
  if (value === null || baseline === null) return { ...reading, change: null };
  const difference = Number(valueText) - Number(baselineText);
  const text =
    difference === 0 ? t('noChange') : appendUnit(formatChange(difference, fractionDigits), unit);
  return { ...reading, change: { text, isImprovement: isHigherBetter && difference > 0 } };
}

/** The metrics that both matches have, followed by those that only one of them has. */
export function readComparableMetrics(
  match: MetricSource,
  baselineMatch: MetricSource,
  metrics: readonly Metric[],
  t: MatchText,
): MetricReading[] {
  const readings = metrics.map(metric => readMetric(match, baselineMatch, metric, t));
  return [
    ...readings.filter(reading => reading.change !== null),
    ...readings.filter(reading => (reading.value === null) !== (reading.baseline === null)),
  ];
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
