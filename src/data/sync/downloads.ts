import type { AppContext } from '../context';
import { hasErrorCode, toAppError } from '../errors';
import { invalidateMatches, localApi } from '../localApi';
import { mergeDuplicates } from '../matches/duplicates';
import { findStoredMatch } from '../matches/matchTable';
import { notifyMatchesChanged } from '../matches/notifyMatchesChanged';
import { decodeRecording } from '../recordings/codec';
import { insertRecording } from '../recordings/recordingTable';
import { drawFirstThumbnail } from '../recordings/thumbnails';
import { selectAccountId } from '../session/sessionSlice';
import type { WorkerRun } from '../workers/worker';
import { createBackupClient, type BackupClient } from './backupClient';
import { processQueue, throwQueueError } from './processQueue';
import { downloadErrorChanged } from './syncSlice';

/** Downloads, validates and stores the recording of a restored match, and returns its bytes. */
export async function downloadRecording(
  context: AppContext,
  client: BackupClient,
  matchId: string,
): Promise<Uint8Array> {
  const bytes = await client.downloadRecording(matchId);
  const recording = decodeRecording(bytes);
  const hasMerged = await context.gateways.database.runTransaction(async transaction => {
    const match = await findStoredMatch(transaction, matchId);
    if (match?.ownerId !== client.accountId) return false;
    const pendingRows = await transaction.execute(
      'DELETE FROM pending_downloads WHERE match_id = ? RETURNING match_id',
      [matchId],
    );
    if (pendingRows.length === 0) return false;
    await insertRecording(transaction, match.record, recording, bytes);
    return mergeDuplicates(transaction, recording);
  });
  await drawFirstThumbnail(context, matchId, recording);
  if (hasMerged) {
    notifyMatchesChanged(context);
  } else {
    invalidateMatches(context, [matchId]);
    void context.workers.thumbnails.requestRun();
  }
  return bytes;
}

async function downloadIfPending(
  context: AppContext,
  client: BackupClient,
  matchId: string,
): Promise<void> {
  const { database } = context.gateways;
  const rows = await database.execute('SELECT 1 FROM pending_downloads WHERE match_id = ?', [
    matchId,
  ]);
  if (rows.length === 0) return;
  try {
    await downloadRecording(context, client, matchId);
    context.dispatch(downloadErrorChanged(null));
    // A screen may be showing the error of its own, earlier attempt.
    context.dispatch(localApi.util.invalidateTags([{ type: 'Recordings', id: matchId }]));
  } catch (error) {
    if (hasErrorCode(error, 'match_deleted')) return;
    await database.execute(
      'UPDATE pending_downloads SET failure_count = failure_count + 1 WHERE match_id = ?',
      [matchId],
    );
    throw error;
  }
}

/** The task of the downloads worker. The newest matches come first. */
export async function downloadPendingRecordings(
  context: AppContext,
  run: WorkerRun,
): Promise<void> {
  const client = createBackupClient(context, run.signal);
  if (client === null) return;
  const rows = await context.gateways.database.execute<{ id: string }>(
    `SELECT id FROM pending_downloads CROSS JOIN matches ON id = match_id
     WHERE owner_id = ? AND revision IS NOT NULL
     ORDER BY failure_count, pending_downloads.started_at_ms DESC`,
    [client.accountId],
  );
  try {
    const errors = await processQueue(rows, ({ id }) => downloadIfPending(context, client, id));
    throwQueueError(errors);
  } catch (error) {
    if (selectAccountId(context.getState()) === client.accountId && !run.signal.aborted) {
      context.dispatch(downloadErrorChanged(toAppError(error, 'storage_error')));
    }
    throw error;
  }
}
