import type { AppContext } from '../context';
import { TABLE_NAMES } from '../database/migrations';
import { localApi } from '../localApi';
import { erasePreferences } from '../preferences/preferences';
import { signOut } from '../session/session';
import { deviceDataErased, inboxProblemsChanged } from './deviceSlice';

/**
 * Signs out and removes the player's data from the phone. The backup is not changed: rows are
 * deleted without tombstones. Inbox files are not acknowledged, so the watch keeps its copies.
 */
export async function eraseDeviceData(context: AppContext): Promise<void> {
  const { gateways, workers, dispatch } = context;
  await signOut(context);
  await workers.inbox.interrupt(async () => {
    await gateways.database.runTransaction(async transaction => {
      for (const tableName of TABLE_NAMES) await transaction.execute(`DELETE FROM ${tableName}`);
    });
    dispatch(localApi.util.invalidateTags(['Matches', 'Recordings']));
    for (const fileName of await gateways.watch.listInboxFiles()) {
      await gateways.watch.deleteInboxFile(fileName);
    }
    dispatch(inboxProblemsChanged([]));
  });
  // Deleted rows stay readable in free pages and in the write-ahead log until both are rewritten.
  await gateways.database.execute('VACUUM');
  await gateways.database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  await erasePreferences(context);
  dispatch(deviceDataErased());
}
