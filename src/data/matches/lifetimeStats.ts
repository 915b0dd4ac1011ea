import type { AppContext } from '../context';
import type { SqlExecutor } from '../gateways/database';

/** `distanceM` and `sprintCount` leave out indoor matches. */
export interface LifetimeTotals {
  matchCount: number;
  durationSec: number;
  distanceM: number;
  sprintCount: number;
  activeKcal: number;
}

export interface PersonalBest {
  matchId: string;
  value: number;
  startedAt: string;
  utcOffsetMin: number;
}

export type PersonalBestMetric = 'energyScore' | 'distanceM' | 'topSpeedKmh' | 'sprintCount';

export interface LifetimeStats {
  totals: LifetimeTotals;
  /** Null without a value above zero. In a tie the earlier match holds the best. */
  personalBests: Record<PersonalBestMetric, PersonalBest | null>;
}

export async function readLifetimeTotals(sql: SqlExecutor): Promise<LifetimeTotals> {
  const [totals] = await sql.execute<LifetimeTotals>(
    `SELECT total(match_count) AS matchCount, total(duration_sec) AS durationSec,
       total(distance_mm) / 1000 AS distanceM, total(sprint_count) AS sprintCount,
       total(active_cal) / 1000 AS activeKcal
     FROM match_totals WHERE owner_key IN ('', (SELECT id FROM last_account))`,
  );
  return totals;
}

async function findPersonalBest(
  sql: SqlExecutor,
  column: 'energy_score' | 'distance_m' | 'top_speed_kmh' | 'sprint_count',
): Promise<PersonalBest | null> {
  const [best] = await sql.execute<PersonalBest>(
    `SELECT id AS matchId, ${column} AS value, figures ->> 'startedAt' AS startedAt,
       utc_offset_min AS utcOffsetMin
     FROM visible_matches WHERE ${column} > 0 ORDER BY ${column} DESC, started_at_ms LIMIT 1`,
  );
  return best ?? null;
}

export async function getLifetimeStats({
  gateways: { database },
}: AppContext): Promise<LifetimeStats> {
  return {
    totals: await readLifetimeTotals(database),
    personalBests: {
      energyScore: await findPersonalBest(database, 'energy_score'),
      distanceM: await findPersonalBest(database, 'distance_m'),
      topSpeedKmh: await findPersonalBest(database, 'top_speed_kmh'),
      sprintCount: await findPersonalBest(database, 'sprint_count'),
    },
  };
}
