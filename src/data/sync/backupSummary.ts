import type { AppContext } from '../context';
import { readLifetimeTotals } from '../matches/lifetimeStats';

export interface BackupSummary {
  /** The visible matches that the backup holds or will hold. */
  matchCount: number;
  /** Matches that the server does not have yet. */
  pendingUploadCount: number;
  /** Matches with an unsent edit, and unsent deletions. */
  pendingChangeCount: number;
  /** Restored matches whose recording is not on the phone yet. */
  pendingDownloadCount: number;
  /** The matches that erasing the phone's data loses. Includes those of hidden accounts. */
  unrecoverableCount: number;
  /** The matches of other accounts, which the phone does not list. */
  hiddenCount: number;
}

interface QueueCounts {
  newCount: number;
  editedCount: number;
  deletedCount: number;
  downloadCount: number;
  /**
   * Matches whose account was deleted elsewhere before their recording had been downloaded. They
   * keep their figures, but can be neither completed nor uploaded.
   */
  summaryOnlyCount: number;
  unrecoverableCount: number;
  hiddenCount: number;
}

export async function getBackupSummary({
  gateways: { database },
}: AppContext): Promise<BackupSummary> {
  const { matchCount } = await readLifetimeTotals(database);
  const [counts] = await database.execute<QueueCounts>(
    `SELECT * FROM
       (SELECT count(*) - count(revision) AS newCount, count(revision) AS editedCount
        FROM visible_matches WHERE sync_state <> 'synced'),
       (SELECT count(*) AS deletedCount
        FROM tombstones WHERE is_unsent AND owner_id = (SELECT id FROM last_account)),
       (SELECT count(revision) AS downloadCount, count(*) - count(revision) AS summaryOnlyCount
        FROM pending_downloads CROSS JOIN visible_matches ON id = match_id),
       (SELECT count(*) AS unrecoverableCount
        FROM matches WHERE sync_state <> 'synced' AND revision IS NULL),
       (SELECT coalesce(sum(match_count), 0) AS hiddenCount
        FROM match_totals WHERE owner_key IN (SELECT id FROM accounts WHERE session_status IS NULL))`,
  );
  return {
    matchCount: matchCount - counts.summaryOnlyCount,
    pendingUploadCount: counts.newCount - counts.summaryOnlyCount,
    pendingChangeCount: counts.editedCount + counts.deletedCount,
    pendingDownloadCount: counts.downloadCount,
    unrecoverableCount: counts.unrecoverableCount,
    hiddenCount: counts.hiddenCount,
  };
}
