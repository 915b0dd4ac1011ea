import type { StoredMatch as RemoteMatch } from '../api/generated';
import type { SqlExecutor } from '../gateways/database';
import { changeMatchId, freeMatchId } from '../matches/matchIds';
import {
  EDITABLE_FIELDS,
  isEqualValue,
  pickFields,
  type EditableField,
  type EditableFields,
} from '../matches/matchRecord';
import {
  findStoredMatch,
  insertMatch,
  removeMatchRows,
  writeMatchFields,
  writeTombstone,
  type StoredMatch,
} from '../matches/matchTable';

export interface PendingEdit {
  field: EditableField;
  /** 0 when the edit was made before the server had confirmed the match. */
  baseRevision: number;
}

/** In ascending order of `baseRevision`. */
export function listPendingEdits(sql: SqlExecutor, matchId: string): Promise<PendingEdit[]> {
  return sql.execute<PendingEdit>(
    `SELECT field, base_revision AS baseRevision FROM pending_edits
     WHERE match_id = ? ORDER BY base_revision`,
    [matchId],
  );
}

/** Removes the edits that `remote` settles, and returns the fields that stay pending. */
async function settlePendingEdits(
  sql: SqlExecutor,
  { record }: StoredMatch,
  remote: RemoteMatch,
  sentFields: Partial<EditableFields>,
): Promise<EditableField[]> {
  const pendingFields: EditableField[] = [];
  for (const { field, baseRevision } of await listPendingEdits(sql, record.id)) {
    const wasSent = field in sentFields;
    // A sent edit is settled even if it lost a conflict, unless the player has edited it again.
    // An edit that preceded the upload is settled if the upload carried it.
    const isSettled = wasSent
      ? isEqualValue(record[field], sentFields[field])
      : baseRevision === 0 && isEqualValue(record[field], remote[field]);
    if (isSettled) {
      await sql.execute('DELETE FROM pending_edits WHERE match_id = ? AND field = ?', [
        record.id,
        field,
      ]);
      continue;
    }
    pendingFields.push(field);
    if (wasSent && isEqualValue(remote[field], sentFields[field])) {
      // The next request must not conflict with this phone's own previous one.
      await sql.execute(
        'UPDATE pending_edits SET base_revision = ? WHERE match_id = ? AND field = ?',
        [remote.revision, record.id, field],
      );
    }
  }
  return pendingFields;
}

/**
 * Takes the server's state for every field without a pending edit.
 * `sentFields` are those of the PATCH request that `remote` answers.
 */
export async function mergeRemoteMatch(
  sql: SqlExecutor,
  local: StoredMatch,
  remote: RemoteMatch,
  sentFields: Partial<EditableFields> = {},
): Promise<void> {
  const pendingFields = await settlePendingEdits(sql, local, remote, sentFields);
  const settledFields = EDITABLE_FIELDS.filter(field => !pendingFields.includes(field));
  await writeMatchFields(sql, local.record, pickFields(remote, settledFields));
  await sql.execute(
    `UPDATE matches SET revision = ?, sync_state = ?, attempt_count = 0, is_from_archive = 0
     WHERE id = ?`,
    [remote.revision, pendingFields.length > 0 ? 'local' : 'synced', remote.id],
  );
}

/** Applies a live entry of the change feed. A match that this phone has deleted stays deleted. */
export async function applyRemoteMatch(
  sql: SqlExecutor,
  accountId: string,
  remote: RemoteMatch,
): Promise<void> {
  const local = await findStoredMatch(sql, remote.id);
  if (local?.ownerId === accountId) {
    if (remote.revision > (local.revision ?? 0)) await mergeRemoteMatch(sql, local, remote);
    return;
  }
  const tombstones = await sql.execute(
    'SELECT 1 FROM tombstones WHERE match_id = ? AND owner_id = ?',
    [remote.id, accountId],
  );
  if (tombstones.length > 0) return;
  if (local) await freeMatchId(sql, remote.id, accountId);
  const { revision, ...record } = remote;
  await insertMatch(sql, { record, ownerId: accountId, revision, isFromArchive: false });
  await sql.execute('INSERT INTO pending_downloads (match_id, started_at_ms) VALUES (?, ?)', [
    record.id,
    Date.parse(record.figures.startedAt),
  ]);
}

/**
 * Deletion wins over every unsent edit. The exception is a match that the player has restored from
 * an archive and that was never uploaded: the deletion is of an older copy, so it gets a new id.
 */
export async function applyRemoteDeletion(
  sql: SqlExecutor,
  accountId: string,
  matchId: string,
  createUuid: () => string,
): Promise<void> {
  const local = await findStoredMatch(sql, matchId);
  if (local?.ownerId === accountId) {
    if (local.isFromArchive) await changeMatchId(sql, matchId, createUuid());
    else await removeMatchRows(sql, local.record);
  }
  await writeTombstone(sql, { matchId, ownerId: accountId, isUnsent: false });
}
