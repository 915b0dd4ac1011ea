import type { Match, PitchAdjustment, Recording } from '@domain/types';
import { getVenue, isSameVenue, movePitchAdjustment, type Venue } from '@domain/venue';

import type { SqlExecutor } from '../gateways/database';
import { decodeRecording } from './codec';

type PitchOwner = Pick<Match, 'id' | 'pitchAdjustment'>;

/** `bytes` is the result of `encodeRecording(recording)`. The thumbnail starts as stale. */
export async function insertRecording(
  sql: SqlExecutor,
  match: PitchOwner,
  recording: Recording,
  bytes: Uint8Array,
): Promise<void> {
  const venue = getVenue(recording);
  await sql.execute(
    `INSERT INTO recordings (match_id, started_at_ms, elapsed_sec, venue, bytes)
     VALUES (?, ?, ?, ?, ?)`,
    [
      match.id,
      Date.parse(recording.startedAt),
      recording.elapsedSec,
      venue && JSON.stringify(venue),
      bytes,
    ],
  );
  await sql.execute('INSERT INTO thumbnails (match_id, is_stale) VALUES (?, 1)', [match.id]);
  if (match.pitchAdjustment) await markVenueThumbnailsStale(sql, match.id);
}

export async function findRecordingBytes(
  sql: SqlExecutor,
  matchId: string,
): Promise<Uint8Array | null> {
  const [row] = await sql.execute<{ bytes: Uint8Array }>(
    'SELECT bytes FROM recordings WHERE match_id = ?',
    [matchId],
  );
  return row?.bytes ?? null;
}

/** Rejects unless the recording is on the phone. */
export async function readRecording(sql: SqlExecutor, matchId: string): Promise<Recording> {
  const bytes = await findRecordingBytes(sql, matchId);
  if (bytes === null) throw new Error(`The recording of match ${matchId} is not stored`);
  return decodeRecording(bytes);
}

async function findVenue(sql: SqlExecutor, matchId: string): Promise<Venue | null> {
  const [row] = await sql.execute<{ venue: string | null }>(
    'SELECT venue FROM recordings WHERE match_id = ?',
    [matchId],
  );
  return row?.venue ? JSON.parse(row.venue) : null;
}

/** The match's own adjustment, or else that of the newest adjusted match at its venue. */
export async function findEffectivePitch(
  sql: SqlExecutor,
  match: PitchOwner,
): Promise<PitchAdjustment | null> {
  if (match.pitchAdjustment) return match.pitchAdjustment;
  const venue = await findVenue(sql, match.id);
  if (venue === null) return null;
  const rows = await sql.execute<{ venue: string; adjustment: string }>(
    `SELECT venue, settings -> 'pitchAdjustment' AS adjustment
     FROM visible_matches AS adjusted CROSS JOIN recordings ON match_id = id
     WHERE has_pitch_adjustment AND venue IS NOT NULL
     ORDER BY adjusted.started_at_ms DESC`,
  );
  for (const row of rows) {
    const adjustedVenue: Venue = JSON.parse(row.venue);
    if (isSameVenue(venue, adjustedVenue)) {
      return movePitchAdjustment(JSON.parse(row.adjustment), adjustedVenue.origin, venue.origin);
    }
  }
  return null;
}

export async function markThumbnailStale(sql: SqlExecutor, matchId: string): Promise<void> {
  await sql.execute('UPDATE thumbnails SET is_stale = 1 WHERE match_id = ?', [matchId]);
}

/** Marks the match and every match that could take its pitch adjustment from it. */
export async function markVenueThumbnailsStale(sql: SqlExecutor, matchId: string): Promise<void> {
  const venue = await findVenue(sql, matchId);
  if (venue === null) return;
  const rows = await sql.execute<{ id: string; venue: string }>(
    `SELECT id, venue FROM visible_matches JOIN recordings ON match_id = id
     WHERE NOT has_pitch_adjustment AND venue IS NOT NULL`,
  );
  const staleIds = rows.filter(row => isSameVenue(venue, JSON.parse(row.venue))).map(row => row.id);
  await sql.execute(
    'UPDATE thumbnails SET is_stale = 1 WHERE match_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([matchId, ...staleIds])],
  );
}
