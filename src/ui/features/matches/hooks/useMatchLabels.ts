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
  /** The sport, start time and duration, after the day if `heading` is a title. */
  details: string;
}

export function useMatchLabels(match: Match): MatchLabels {
  const t = useMatchText();
  const day = useDateFormatter()(match, 'day');
  return {
    heading: match.title ?? day,
    details: joinDetails(
      match.title !== null && day,
      t(`common:sport.${match.sport}`),
      formatMatchDate(match, 'time'),
      formatMetric('durationSec', match.durationSec, t),
    ),
  };
}
