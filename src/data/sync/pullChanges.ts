import type { AppContext } from '../context';
import { invalidateMatches } from '../localApi';
import { findLastAccount } from '../session/accountTable';
import { applyRemoteDeletion, applyRemoteMatch } from './applyRemoteChanges';
import type { BackupClient } from './backupClient';

/** Reads the change feed to its end. Each page commits together with its cursor. */
export async function pullChanges(context: AppContext, client: BackupClient): Promise<void> {
  const { database, device } = context.gateways;
  let since = (await findLastAccount(database))?.feedRevision ?? 0;
  let hasMore = true;
  while (hasMore) {
    const page = await client.listChanges(since);
    if (page.matches.length === 0 && page.deletions.length === 0) return;
    await database.runTransaction(async transaction => {
      for (const match of page.matches) {
        await applyRemoteMatch(transaction, client.accountId, match);
      }
      for (const { id } of page.deletions) {
        await applyRemoteDeletion(transaction, client.accountId, id, () => device.createUuid());
      }
      await transaction.execute('UPDATE accounts SET feed_revision = ? WHERE id = ?', [
        page.revision,
        client.accountId,
      ]);
    });
    invalidateMatches(context);
    void context.workers.thumbnails.requestRun();
    ({ revision: since, hasMore } = page);
  }
}
