import type { AppContext } from '../context';
import { readLifetimeTotals } from '../matches/lifetimeStats';

export interface BackupSummary {
  matchCount: number;
  /** Matches that the server does not have. */
  pendingUploadCount: number;
  /** Matches with an unsent edit, and unsent deletions. */
  pendingChangeCount: number;
  /** Restored matches whose recording is not on the phone yet. */
  pendingDownloadCount: number;
  /** The matches that erasing the phone's data loses. Only this count includes hidden accounts. */
  unrecoverableCount: number;
}

export async function getBackupSummary({
  gateways: { database },
}: AppContext): Promise<BackupSummary> {
  const { matchCount } = await readLifetimeTotals(database);
  const [counts] = await database.execute<Omit<BackupSummary, 'matchCount'>>(
    `SELECT count(*) - count(revision) AS pendingUploadCount,
       count(revision) + (
         SELECT count(*) FROM tombstones
         WHERE is_unsent AND owner_id = (SELECT id FROM last_account)
       ) AS pendingChangeCount,
       (
         SELECT count(*) FROM pending_downloads CROSS JOIN visible_matches ON id = match_id
       ) AS pendingDownloadCount,
       (
         SELECT count(*) FROM matches WHERE sync_state <> 'synced' AND revision IS NULL
       ) AS unrecoverableCount
     FROM visible_matches WHERE sync_state <> 'synced'`,
  );
  return { matchCount, ...counts };
}
