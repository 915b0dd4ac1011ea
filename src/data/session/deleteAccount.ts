import { sendSessionRequest } from '../api/sendSessionRequest';
import type { AppContext } from '../context';
import { eraseDeviceData } from '../device/eraseDeviceData';
import { DataError, hasErrorCode, isTransientError, toAppError, type AppError } from '../errors';
import { createBackupClient, type BackupClient } from '../sync/backupClient';
import { pullChanges } from '../sync/pullChanges';
import { forgetDeletedAccount } from './session';
import { selectToken } from './sessionSlice';

export interface AccountDeletion {
  erasesDeviceData: boolean;
}

function throwIfRetriable(error: AppError | null): void {
  if (error && (isTransientError(error) || error.code === 'storage_full')) {
    throw new DataError(error.code, 'The backup could not be downloaded', error);
  }
}

/**
 * Brings the whole backup to the phone, where the only copy will be. Rejects only when a retry could
 * download more, so that a damaged backup does not block the deletion.
 */
async function downloadBackup(context: AppContext, client: BackupClient): Promise<void> {
  const { sync, downloads } = context.workers;
  const feedError = await sync
    .interrupt(() => pullChanges(context, client))
    .then(() => null, toAppError);
  throwIfRetriable(feedError);
  throwIfRetriable(await downloads.requestRun());
}

export async function deleteAccount(
  context: AppContext,
  { erasesDeviceData }: AccountDeletion,
): Promise<void> {
  const token = selectToken(context.getState());
  const client = createBackupClient(context);
  if (client === null) throw new DataError('signed_out', 'No account is signed in');
  try {
    if (!erasesDeviceData) await downloadBackup(context, client);
    await sendSessionRequest(context, { method: 'DELETE', url: '/me' }, { token });
  } catch (error) {
    // `account_deleted`: an earlier response was lost, or another phone deleted the account.
    if (!hasErrorCode(error, 'account_deleted')) {
      void context.workers.sync.requestRun();
      throw error;
    }
  }
  await forgetDeletedAccount(context, client.accountId);
  if (erasesDeviceData) await eraseDeviceData(context);
}
