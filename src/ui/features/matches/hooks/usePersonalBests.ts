import type { PersonalBestMetric } from '@data/matches/lifetimeStats';
import { useGetLifetimeStatsQuery } from '@data/matches/matchesApi';
import { useMemo } from 'react';

const PERSONAL_BEST_METRICS: PersonalBestMetric[] = [
  'energyScore',
  'distanceM',
  'topSpeedKmh',
  'sprintCount',
];

/** The metrics in which each match holds the best, by match id. A sole match holds none. */
export function usePersonalBests(): Map<string, PersonalBestMetric[]> {
  const { bests } = useGetLifetimeStatsQuery(undefined, {
    selectFromResult: ({ data }) => ({
      bests: data && data.totals.matchCount > 1 ? data.personalBests : null,
    }),
  });
  return useMemo(() => {
    const metricsByMatchId = new Map<string, PersonalBestMetric[]>();
    for (const metric of PERSONAL_BEST_METRICS) {
      const matchId = bests?.[metric]?.matchId;
      if (matchId)
        metricsByMatchId.set(matchId, [...(metricsByMatchId.get(matchId) ?? []), metric]);
    }
    return metricsByMatchId;
  }, [bests]);
}
