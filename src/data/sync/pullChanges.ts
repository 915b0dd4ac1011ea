import type { MatchChanges } from '../api/generated';
import type { AppContext } from '../context';
import { invalidateMatches } from '../localApi';
import { findLastAccount, setFeedRevision } from '../session/accountTable';
import { applyRemoteDeletion, applyRemoteMatch } from './applyRemoteChanges';
import type { BackupClient } from './backupClient';
import { isFeedDiscontinuous, reconcileBackup } from './reconcileBackup';

function applyPage(
  { gateways: { database, device } }: AppContext,
  accountId: string,
  page: MatchChanges,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const match of page.matches) await applyRemoteMatch(transaction, accountId, match);
    for (const { id } of page.deletions) {
      await applyRemoteDeletion(transaction, accountId, id, () => device.createUuid());
    }
    await setFeedRevision(transaction, accountId, page.revision);
  });
}

/** Reads the change feed to its end. Each page commits together with its cursor. */
export async function pullChanges(context: AppContext, client: BackupClient): Promise<void> {
  let since = (await findLastAccount(context.gateways.database))?.feedRevision ?? 0;
  for (;;) {
    const page = await client.listChanges(since);
    if (page.revision === since) return;
    const isDiscontinuous = isFeedDiscontinuous(since, page.revision);
    if (isDiscontinuous) await reconcileBackup(context, client);
    else await applyPage(context, client.accountId, page);
    const changedIds = [...page.matches, ...page.deletions].map(({ id }) => id);
    invalidateMatches(context, isDiscontinuous ? undefined : changedIds);
    void context.workers.thumbnails.requestRun();
    if (isDiscontinuous || !page.hasMore) return;
    since = page.revision;
  }
}
