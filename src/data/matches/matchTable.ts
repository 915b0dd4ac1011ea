import { DataError } from '../errors';
import type { SqlExecutor, SqlValue } from '../gateways/database';
import { markThumbnailStale, markVenueThumbnailsStale } from '../recordings/recordingTable';
import {
  EDITABLE_FIELDS,
  isEqualValue,
  MATCH_COLUMNS,
  pickFields,
  SETTINGS_FIELDS,
  type EditableField,
  type EditableFields,
  type MatchRecord,
  type MatchRow,
} from './matchRecord';

export interface StoredMatch {
  record: MatchRecord;
  ownerId: string | null;
  /** Null until the server is known to have the match. */
  revision: number | null;
  /** Set from an archive restore until the first upload attempt. */
  isFromArchive: boolean;
}

interface StoredMatchRow extends MatchRow {
  revision: number | null;
  is_from_archive: number;
  minute_stats: string;
}

/** Reads a match of any owner. */
export async function findStoredMatch(
  sql: SqlExecutor,
  matchId: string,
): Promise<StoredMatch | null> {
  const [row] = await sql.execute<StoredMatchRow>(
    `SELECT ${MATCH_COLUMNS}, revision, is_from_archive, minute_stats FROM matches WHERE id = ?`,
    [matchId],
  );
  if (!row) return null;
  return {
    record: {
      id: row.id,
      source: row.source,
      utcOffsetMin: row.utc_offset_min,
      locationGranted: row.location_granted === 1,
      healthGranted: row.health_granted === 1,
      ...JSON.parse(row.settings),
      figures: { ...JSON.parse(row.figures), minuteStats: JSON.parse(row.minute_stats) },
    },
    ownerId: row.owner_id,
    revision: row.revision,
    isFromArchive: row.is_from_archive === 1,
  };
}

export async function getStoredMatch(sql: SqlExecutor, matchId: string): Promise<StoredMatch> {
  const match = await findStoredMatch(sql, matchId);
  if (!match) throw new DataError('match_missing', `No match has id ${matchId}`);
  return match;
}

/** The values of `started_at_ms`, `settings`, `figures` and `minute_stats`. */
function getEditableValues(fields: EditableFields): SqlValue[] {
  const { minuteStats, ...figures } = fields.figures;
  return [
    Date.parse(figures.startedAt),
    JSON.stringify(pickFields(fields, SETTINGS_FIELDS)),
    JSON.stringify(figures),
    JSON.stringify(minuteStats),
  ];
}

export async function insertMatch(sql: SqlExecutor, match: StoredMatch): Promise<void> {
  const { record } = match;
  await sql.execute(
    `INSERT INTO matches (id, owner_id, source, utc_offset_min, location_granted, health_granted,
       revision, sync_state, is_from_archive, started_at_ms, settings, figures, minute_stats)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      record.id,
      match.ownerId,
      record.source,
      record.utcOffsetMin,
      Number(record.locationGranted),
      Number(record.healthGranted),
      match.revision,
      match.revision === null ? 'local' : 'synced',
      Number(match.isFromArchive),
      ...getEditableValues(record),
    ],
  );
}

/** Writes `changes` without queueing them for the server. Returns the fields that differed. */
export async function writeMatchFields(
  sql: SqlExecutor,
  record: MatchRecord,
  changes: Partial<EditableFields>,
): Promise<EditableField[]> {
  const changedFields = EDITABLE_FIELDS.filter(
    field => changes[field] !== undefined && !isEqualValue(record[field], changes[field]),
  );
  if (changedFields.length === 0) return [];
  const updatedRecord = { ...record, ...pickFields({ ...record, ...changes }, changedFields) };
  await sql.execute(
    'UPDATE matches SET started_at_ms = ?, settings = ?, figures = ?, minute_stats = ? WHERE id = ?',
    [...getEditableValues(updatedRecord), record.id],
  );
  if (changedFields.includes('pitchAdjustment')) await markVenueThumbnailsStale(sql, record.id);
  if (
    changedFields.includes('sport') ||
    changedFields.includes('rotateSecondHalf') ||
    !isEqualValue(record.figures.trim, updatedRecord.figures.trim)
  ) {
    await markThumbnailStale(sql, record.id);
  }
  return changedFields;
}

/** Writes the player's `changes` and queues them for the server. */
export async function editMatch(
  sql: SqlExecutor,
  { record, revision }: StoredMatch,
  changes: Partial<EditableFields>,
): Promise<void> {
  const changedFields = await writeMatchFields(sql, record, changes);
  if (changedFields.length === 0) return;
  // Also queued before the first upload: one may have reached the server without a response.
  for (const field of changedFields) {
    await sql.execute(
      'INSERT OR REPLACE INTO pending_edits (match_id, field, base_revision) VALUES (?, ?, ?)',
      [record.id, field, revision ?? 0],
    );
  }
  await sql.execute(
    `UPDATE matches SET sync_state = 'local' WHERE id = ? AND sync_state = 'synced'`,
    [record.id],
  );
}

export interface Tombstone {
  matchId: string;
  ownerId: string | null;
  /** Whether the server has yet to receive the deletion. */
  isUnsent: boolean;
  /** The match whose upload must precede the deletion. */
  replacementId?: string;
}

export async function writeTombstone(sql: SqlExecutor, tombstone: Tombstone): Promise<void> {
  await sql.execute(
    `INSERT OR REPLACE INTO tombstones (match_id, owner_id, is_unsent, replacement_id)
     VALUES (?, ?, ?, ?)`,
    [
      tombstone.matchId,
      tombstone.ownerId,
      Number(tombstone.isUnsent),
      tombstone.replacementId ?? null,
    ],
  );
}

/** Removes the match and, by trigger, its other rows. Leaves no tombstone. */
export async function removeMatchRows(sql: SqlExecutor, record: MatchRecord): Promise<void> {
  if (record.pitchAdjustment) await markVenueThumbnailsStale(sql, record.id);
  await sql.execute('DELETE FROM matches WHERE id = ?', [record.id]);
}

/**
 * Deletes the match and, if it is claimed, queues the deletion. A match without a revision is
 * included, because an upload may have reached the server without a response.
 */
export async function deleteMatchEverywhere(
  sql: SqlExecutor,
  { record, ownerId }: StoredMatch,
  replacementId?: string,
): Promise<void> {
  await removeMatchRows(sql, record);
  await writeTombstone(sql, {
    matchId: record.id,
    ownerId,
    isUnsent: ownerId !== null,
    replacementId,
  });
}
