import type { AppContext } from '../context';
import { isTransientError, toAppError } from '../errors';
import { invalidateMatches } from '../localApi';
import { findLastAccount } from '../session/accountTable';
import { loadSession, revokeStoredToken } from '../session/session';
import { selectToken } from '../session/sessionSlice';
import type { WorkerRun } from '../workers/worker';
import { createBackupClient, type BackupClient } from './backupClient';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { syncProfile } from './syncProfile';
import { syncFinished, syncStarted } from './syncSlice';

/** Finishes what an offline sign-out or a locked keychain left undone. */
async function repairSession(context: AppContext, signal: AbortSignal): Promise<void> {
  const account = await findLastAccount(context.gateways.database);
  if (account?.sessionStatus === 'signedIn') await loadSession(context);
  else await revokeStoredToken(context, signal);
}

/** No request is in flight when a run begins, so `uploading` is left from an earlier process. */
async function resetInterruptedUploads(context: AppContext): Promise<void> {
  // The first condition selects the partial index.
  const resetRows = await context.gateways.database.execute(
    `UPDATE matches SET sync_state = 'local'
     WHERE sync_state <> 'synced' AND sync_state = 'uploading' RETURNING id`,
  );
  if (resetRows.length > 0) invalidateMatches(context);
}

async function syncAccount(
  context: AppContext,
  client: BackupClient,
  run: WorkerRun,
): Promise<void> {
  await resetInterruptedUploads(context);
  // A profile that the server rejects must not hold back the matches.
  const profileError = await syncProfile(context, client).catch((error: unknown) => {
    if (isTransientError(toAppError(error))) throw error;
    return error;
  });
  // The feed comes first: an upload or an edit of a match that was deleted elsewhere is dropped.
  await pullChanges(context, client);
  void context.workers.downloads.requestRun();
  await pushChanges(context, client, run);
  if (profileError) throw profileError;
}

/** The task of the sync worker. */
export async function runSync(context: AppContext, run: WorkerRun): Promise<void> {
  if (selectToken(context.getState()) === null) await repairSession(context, run.signal);
  const client = createBackupClient(context, run.signal);
  if (client === null) return;
  context.dispatch(syncStarted());
  try {
    await syncAccount(context, client, run);
    context.dispatch(syncFinished(null));
  } catch (error) {
    context.dispatch(syncFinished(run.signal.aborted ? null : toAppError(error, 'storage_error')));
    throw error;
  }
}
