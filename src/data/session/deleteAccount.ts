import { sendSessionRequest } from '../api/sendSessionRequest';
import type { AppContext } from '../context';
import { eraseDeviceData } from '../device/eraseDeviceData';
import { DataError, hasErrorCode, isTransientError } from '../errors';
import { forgetDeletedAccount } from './session';
import { selectAccountId, selectToken } from './sessionSlice';

export interface AccountDeletion {
  erasesDeviceData: boolean;
}

/** Brings the whole backup to the phone, where the only copy will be. */
async function downloadBackup({ workers }: AppContext): Promise<void> {
  for (const worker of [workers.sync, workers.downloads]) {
    const error = await worker.requestRun();
    if (error && isTransientError(error)) {
      throw new DataError(error.code, 'The backup could not be downloaded', error);
    }
  }
}

export async function deleteAccount(
  context: AppContext,
  { erasesDeviceData }: AccountDeletion,
): Promise<void> {
  const token = selectToken(context.getState());
  const accountId = selectAccountId(context.getState());
  if (accountId === null) throw new DataError('signed_out', 'No account is signed in');
  if (!erasesDeviceData) await downloadBackup(context);
  try {
    await sendSessionRequest(context, { method: 'DELETE', url: '/me' }, { token });
  } catch (error) {
    // The response to an earlier request was lost, or another phone deleted the account.
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
  await forgetDeletedAccount(context, accountId);
  if (erasesDeviceData) await eraseDeviceData(context);
}
