import { findLastAccount } from '../session/accountTable';
import { addAppListener, type AppStore } from '../store';
import { remoteMatchesChanged, selectSyncStatus } from './syncSlice';

/**
 * Syncs when the server announces a revision that the phone has not read. The phone's own uploads
 * are announced too, so the announcements that arrive during a run lead to one run after it.
 * Returns the unsubscribe function.
 */
export function followRemoteChanges(store: AppStore): () => void {
  const unsubscribe = store.dispatch(
    addAppListener({
      actionCreator: remoteMatchesChanged,
      async effect({ payload }, { cancelActiveListeners, condition, extra: context, getState }) {
        cancelActiveListeners();
        if (selectSyncStatus(getState()).isSyncing) {
          await condition((_action, state) => !selectSyncStatus(state).isSyncing);
        }
        const account = await findLastAccount(context.gateways.database);
        if (account && payload.revision > account.feedRevision) {
          void context.workers.sync.requestRun();
        }
      },
    }),
  );
  return () => unsubscribe({ cancelActive: true });
}
