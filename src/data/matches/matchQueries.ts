import type { Match, MinuteStat, PitchAdjustment } from '@domain/types';

import type { AppContext } from '../context';
import { findEffectivePitch } from '../recordings/recordingTable';
import type { Thumbnail } from '../recordings/thumbnails';
import { MATCH_COLUMNS, toMatch, toMinuteStats, type MatchRow } from './matchRecord';

export const MATCH_PAGE_SIZE = 20;

/** Two periods of ten, so that the form can be compared with the period before it. */
const RECENT_SCORE_COUNT = 20;

export interface MatchListItem extends Match {
  /** Null without a position, and until a restored match's recording has been downloaded. */
  thumbnail: Thumbnail | null;
}

/** A page holds the matches that sort before this one. */
export interface MatchCursor {
  startedAtMs: number;
  id: string;
}

export const FIRST_PAGE_CURSOR: MatchCursor = { startedAtMs: Number.MAX_SAFE_INTEGER, id: '' };

export interface MatchPage {
  matches: MatchListItem[];
  nextCursor: MatchCursor | null;
}

export interface MatchDetail {
  match: Match;
  minuteStats: MinuteStat[];
  /** The newest earlier match of the same sport. */
  previousMatch: Match | null;
  /** The match's own adjustment, or else that of the newest adjusted match at its venue. */
  effectivePitch: PitchAdjustment | null;
  /** True while teammates may still see a match that is private on this phone. */
  hasUnsentPrivateChange: boolean;
}

export type RecentScore = Pick<Match, 'id' | 'startedAt' | 'utcOffsetMin'> & {
  energyScore: number;
};

type ListItemRow = MatchRow & { thumbnail: string | null };

const SELECT_LIST_ITEMS = `SELECT ${MATCH_COLUMNS}, thumbnail
  FROM visible_matches LEFT JOIN thumbnails ON match_id = id`;

function toListItem(row: ListItemRow): MatchListItem {
  return { ...toMatch(row), thumbnail: row.thumbnail === null ? null : JSON.parse(row.thumbnail) };
}

/** Omits a deleted match, and one of another account. */
export async function findListItems(
  { gateways }: AppContext,
  matchIds: string[],
): Promise<MatchListItem[]> {
  const rows = await gateways.database.execute<ListItemRow>(
    `${SELECT_LIST_ITEMS} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(matchIds)],
  );
  return rows.map(toListItem);
}

/** Newest first. */
export async function listMatches(
  { gateways }: AppContext,
  cursor: MatchCursor,
): Promise<MatchPage> {
  const rows = await gateways.database.execute<ListItemRow>(
    `${SELECT_LIST_ITEMS}
     WHERE (started_at_ms, id) < (?, ?)
     ORDER BY started_at_ms DESC, id DESC
     LIMIT ${MATCH_PAGE_SIZE + 1}`,
    [cursor.startedAtMs, cursor.id],
  );
  const matches = rows.slice(0, MATCH_PAGE_SIZE).map(toListItem);
  const lastMatch = matches[matches.length - 1];
  return {
    matches,
    nextCursor:
      rows.length > MATCH_PAGE_SIZE
        ? { startedAtMs: Date.parse(lastMatch.startedAt), id: lastMatch.id }
        : null,
  };
}

/** Resolves with null for a deleted match, and for one of another account. */
export async function getMatchDetail(
  { gateways: { database } }: AppContext,
  matchId: string,
): Promise<MatchDetail | null> {
  const [row] = await database.execute<
    MatchRow & { minute_stats: string; has_unsent_visibility: number }
  >(
    `SELECT ${MATCH_COLUMNS}, minute_stats,
       owner_id IS NOT NULL
         AND (revision IS NOT NULL OR attempt_count > 0)
         AND EXISTS (SELECT 1 FROM pending_edits WHERE match_id = id AND field = 'visibility')
         AS has_unsent_visibility
     FROM visible_matches WHERE id = ?`,
    [matchId],
  );
  if (!row) return null;
  const match = toMatch(row);
  const [previousRow] = await database.execute<MatchRow>(
    `SELECT ${MATCH_COLUMNS} FROM visible_matches WHERE sport = ? AND started_at_ms < ?
     ORDER BY started_at_ms DESC, id DESC LIMIT 1`,
    [match.sport, Date.parse(match.startedAt)],
  );
  return {
    match,
    minuteStats: toMinuteStats(JSON.parse(row.minute_stats)),
    previousMatch: previousRow ? toMatch(previousRow) : null,
    effectivePitch: await findEffectivePitch(database, match),
    hasUnsentPrivateChange: match.visibility === 'private' && row.has_unsent_visibility === 1,
  };
}

/** The newest matches that have a score, newest first. */
export function listRecentScores({ gateways }: AppContext): Promise<RecentScore[]> {
  return gateways.database.execute<RecentScore>(
    `SELECT id, figures ->> 'startedAt' AS startedAt, utc_offset_min AS utcOffsetMin,
       energy_score AS energyScore
     FROM visible_matches WHERE energy_score IS NOT NULL
     ORDER BY started_at_ms DESC, id DESC LIMIT ${RECENT_SCORE_COUNT}`,
  );
}
