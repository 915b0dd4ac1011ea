/** Recovery after the server's database has been restored from an older copy. */
import type { StoredMatch as RemoteMatch } from '../api/generated';
import type { AppContext } from '../context';
import type { SqlExecutor } from '../gateways/database';
import { EDITABLE_FIELDS, isEqualValue, type EditableField } from '../matches/matchRecord';
import { getStoredMatch, type StoredMatch } from '../matches/matchTable';
import { setFeedRevision } from '../session/accountTable';
import { applyRemoteDeletion, applyRemoteMatch, mergeRemoteMatch } from './applyRemoteChanges';
import type { BackupClient } from './backupClient';

/** A write advances the revision by 1. The restore procedure advances it by more than this. */
const MAX_REVISION_STEP = 100_000;

interface BackupSnapshot {
  matches: Map<string, RemoteMatch>;
  deletedIds: Set<string>;
  revision: number;
}

/** Whether the feed page that was requested with `since` and ends at `revision` follows a restore. */
export function isFeedDiscontinuous(since: number, revision: number): boolean {
  return revision < since || revision - since > MAX_REVISION_STEP;
}

async function fetchSnapshot(client: BackupClient): Promise<BackupSnapshot> {
  const snapshot: BackupSnapshot = { matches: new Map(), deletedIds: new Set(), revision: 0 };
  for (;;) {
    const page = await client.listChanges(snapshot.revision);
    for (const match of page.matches) snapshot.matches.set(match.id, match);
    for (const { id } of page.deletions) snapshot.deletedIds.add(id);
    snapshot.revision = page.revision;
    if (!page.hasMore) return snapshot;
  }
}

/**
 * A copy with a later revision than the server's holds edits that the server has lost. Otherwise
 * only private is kept: the server's copy can come from a phone that had not seen that change.
 */
function listLostFields({ record, revision }: StoredMatch, remote: RemoteMatch): EditableField[] {
  const changedFields = EDITABLE_FIELDS.filter(
    field => !isEqualValue(record[field], remote[field]),
  );
  return (revision ?? 0) >= remote.revision
    ? changedFields
    : changedFields.filter(field => field === 'visibility' && record.visibility === 'private');
}

async function queueLostChanges(
  sql: SqlExecutor,
  matchId: string,
  remote: RemoteMatch | undefined,
): Promise<void> {
  if (!remote) {
    await sql.execute(`UPDATE matches SET revision = NULL, sync_state = 'local' WHERE id = ?`, [
      matchId,
    ]);
    return;
  }
  const local = await getStoredMatch(sql, matchId);
  for (const field of listLostFields(local, remote)) {
    await sql.execute(
      'INSERT OR IGNORE INTO pending_edits (match_id, field, base_revision) VALUES (?, ?, ?)',
      [matchId, field, remote.revision],
    );
  }
  await mergeRemoteMatch(sql, local, remote);
}

/** Compares the phone with the whole backup, and queues what the server has lost. */
export async function reconcileBackup(context: AppContext, client: BackupClient): Promise<void> {
  const { database, device } = context.gateways;
  const { accountId } = client;
  const { matches, deletedIds, revision } = await fetchSnapshot(client);
  await database.runTransaction(async transaction => {
    const confirmedRows = await transaction.execute<{ id: string }>(
      'SELECT id FROM matches WHERE owner_id = ? AND revision IS NOT NULL',
      [accountId],
    );
    for (const { id } of confirmedRows) await queueLostChanges(transaction, id, matches.get(id));
    for (const match of matches.values()) await applyRemoteMatch(transaction, accountId, match);
    // `applyRemoteDeletion` clears the flag of each deletion that the server still has.
    await transaction.execute('UPDATE tombstones SET is_unsent = 1 WHERE owner_id = ?', [
      accountId,
    ]);
    for (const id of deletedIds) {
      await applyRemoteDeletion(transaction, accountId, id, () => device.createUuid());
    }
    await setFeedRevision(transaction, accountId, revision);
  });
}
