import { agilityCases } from './agility';
import { effortCases } from './efforts';
import { filteringCases } from './filtering';
import { heartRateCases } from './heartRate';
import type { MetricCase } from './metricCase';
import { scoreCases } from './score';
import { speedCases } from './speed';
import { timeCases } from './time';

/** Each key is the name of a file in contracts/vectors. */
export const METRIC_CASES: Record<string, MetricCase[]> = {
  agility: agilityCases,
  efforts: effortCases,
  filtering: filteringCases,
  heartRate: heartRateCases,
  score: scoreCases,
  speed: speedCases,
  time: timeCases,
};
