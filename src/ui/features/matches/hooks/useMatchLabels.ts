import type { Match } from '@domain/types';
import { formatMatchDate } from '@ui/shared/format';
import { useGateways } from '@ui/shared/gateways';

import { formatMetric, joinDetails } from '../metricFormat';
import { useMatchText } from './useMatchText';

type MatchTime = Pick<Match, 'startedAt' | 'utcOffsetMin'>;
type DateFormatter = (match: MatchTime, pattern: 'day' | 'shortDay' | 'month') => string;

/** Formats the date of a match, with its year unless that is the current one. */
export function useDateFormatter(): DateFormatter {
  const currentYear = String(new Date(useGateways().clock.now()).getFullYear());
  return (match, pattern) => {
    const withYear = formatMatchDate(match, `${pattern}WithYear`);
    return withYear.endsWith(currentYear) ? formatMatchDate(match, pattern) : withYear;
  };
}

export interface MatchLabels {
  /** The title, or the day of a match without one. */
  heading: string;
  /** The sport and the duration, after the day if `heading` is a title. */
  summary: string;
  /** `summary` with the start time. */
  details: string;
}

/** Set `omitsYear` below a heading that names the year. */
export function useMatchLabels(match: Match, { omitsYear = false } = {}): MatchLabels {
  const t = useMatchText();
  const formatDate = useDateFormatter();
  const day = (omitsYear ? formatMatchDate : formatDate)(match, 'day');
  const leadingParts = [match.title !== null && day, t(`common:sport.${match.sport}`)];
  const duration = formatMetric('durationSec', match.durationSec, t);
  return {
    heading: match.title ?? day,
    summary: joinDetails(...leadingParts, duration),
    details: joinDetails(...leadingParts, formatMatchDate(match, 'time'), duration),
  };
}
