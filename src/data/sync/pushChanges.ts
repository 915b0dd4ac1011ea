import type { AppContext } from '../context';
import { invalidateMatches } from '../localApi';
import type { WorkerRun } from '../workers/worker';
import type { BackupClient } from './backupClient';
import { processQueue, throwQueueError } from './processQueue';
import { pushMatch } from './pushMatch';
import { backupChanged } from './syncSlice';

/** Matches with fewer attempts come first, so one that keeps failing cannot block the rest. */
async function listUnsentMatchIds(
  { gateways }: AppContext,
  accountId: string,
  kind: 'edits' | 'uploads',
): Promise<string[]> {
  const rows = await gateways.database.execute<{ id: string }>(
    `SELECT id FROM matches
     WHERE sync_state <> 'synced' AND owner_id = ? AND (revision IS NULL) = ?
     ORDER BY attempt_count, started_at_ms DESC`,
    [accountId, Number(kind === 'uploads')],
  );
  return rows.map(row => row.id);
}

/** The deletion of a replaced duplicate waits until the server has the replacement. */
async function listUnsentDeletionIds(
  { gateways }: AppContext,
  accountId: string,
): Promise<string[]> {
  const rows = await gateways.database.execute<{ match_id: string }>(
    `SELECT match_id FROM tombstones
     WHERE is_unsent AND owner_id = ?
       AND NOT EXISTS (SELECT 1 FROM matches WHERE id = replacement_id AND revision IS NULL)
     ORDER BY failure_count`,
    [accountId],
  );
  return rows.map(row => row.match_id);
}

async function pushDeletion(
  { gateways: { database } }: AppContext,
  client: BackupClient,
  matchId: string,
): Promise<void> {
  const key = [matchId, client.accountId];
  try {
    await client.deleteMatch(matchId);
  } catch (error) {
    await database.execute(
      'UPDATE tombstones SET failure_count = failure_count + 1 WHERE match_id = ? AND owner_id = ?',
      key,
    );
    throw error;
  }
  await database.execute(
    'UPDATE tombstones SET is_unsent = 0 WHERE match_id = ? AND owner_id = ?',
    key,
  );
}

/**
 * Sends edits, then uploads, then deletions, and rejects with the first error. A long first upload
 * gives way to a queued run, so that a change to private or a deletion does not wait for its end.
 */
export async function pushChanges(
  context: AppContext,
  client: BackupClient,
  run: WorkerRun,
): Promise<void> {
  const sentIds: string[] = [];
  async function sendMatch(matchId: string): Promise<void> {
    await pushMatch(context, client, matchId);
    sentIds.push(matchId);
  }
  async function sendDeletion(matchId: string): Promise<void> {
    await pushDeletion(context, client, matchId);
    sentIds.push(matchId);
  }

  const { accountId } = client;
  try {
    const errors = [
      ...(await processQueue(await listUnsentMatchIds(context, accountId, 'edits'), sendMatch)),
      ...(await processQueue(
        await listUnsentMatchIds(context, accountId, 'uploads'),
        sendMatch,
        run.isSuperseded,
      )),
      ...(await processQueue(await listUnsentDeletionIds(context, accountId), sendDeletion)),
    ];
    throwQueueError(errors);
  } catch (error) {
    invalidateMatches(context);
    throw error;
  } finally {
    if (sentIds.length > 0) {
      invalidateMatches(context, sentIds);
      context.dispatch(backupChanged());
    }
  }
}
