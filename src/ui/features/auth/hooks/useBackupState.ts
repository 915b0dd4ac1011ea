import { selectIsOnline } from '@data/device/deviceSlice';
import type { AppError } from '@data/errors';
import { useAppSelector } from '@data/hooks';
import { useGetBackupSummaryQuery } from '@data/session/sessionApi';
import { selectSession } from '@data/session/sessionSlice';
import { selectSyncStatus } from '@data/sync/syncSlice';

export type BackupState =
  | { kind: 'signedOut' | 'expired' | 'profileConflict' | 'syncing' }
  | { kind: 'offline'; pendingCount: number }
  | { kind: 'failed'; error: AppError }
  | { kind: 'uploading' | 'restoring'; doneCount: number; matchCount: number }
  | { kind: 'upToDate'; matchCount: number; email: string | null };

export function useBackupState(): BackupState {
  const session = useAppSelector(selectSession);
  const isOnline = useAppSelector(selectIsOnline);
  const { isSyncing, error, downloadError, conflictingProfile } = useAppSelector(selectSyncStatus);
  const { data: summary } = useGetBackupSummaryQuery(undefined, {
    skip: session.status !== 'signedIn',
  });

  if (session.status !== 'signedIn') return { kind: session.status };
  if (conflictingProfile) return { kind: 'profileConflict' };
  if (!summary) return { kind: 'syncing' };
  const { matchCount, pendingUploadCount, pendingChangeCount, pendingDownloadCount } = summary;
  if (!isOnline) return { kind: 'offline', pendingCount: pendingUploadCount + pendingChangeCount };
  if (error && !isSyncing) return { kind: 'failed', error };
  if (pendingUploadCount > 0) {
    return { kind: 'uploading', doneCount: matchCount - pendingUploadCount, matchCount };
  }
  if (pendingDownloadCount > 0) {
    return downloadError
      ? { kind: 'failed', error: downloadError }
      : { kind: 'restoring', doneCount: matchCount - pendingDownloadCount, matchCount };
  }
  if (pendingChangeCount > 0 || (isSyncing && (matchCount === 0 || error))) {
    return { kind: 'syncing' };
  }
  return { kind: 'upToDate', matchCount, email: session.email };
}
