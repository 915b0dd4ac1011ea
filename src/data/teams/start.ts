import { isAnyOf } from '@reduxjs/toolkit';

import { selectToken, sessionEnded } from '../session/sessionSlice';
import { addAppListener, getAppContext, type AppStore } from '../store';
import { backupChanged, remoteMatchesChanged } from '../sync/syncSlice';
import { startLiveUpdates } from './liveUpdates';
import { startSnapshots } from './snapshots';
import { startTeamStorage } from './storage';
import { teamsApi } from './teamsApi';
import { selectIsRestored } from './teamsSlice';

/** Connects while there is a token, once the ids of the notices already shown are restored. */
function watchSession(store: AppStore): () => void {
  let stopLiveUpdates: (() => void) | undefined;
  const unsubscribe = store.dispatch(
    addAppListener({
      predicate: (_action, state, previous) =>
        selectIsRestored(state) !== selectIsRestored(previous),
      effect() {
        const state = store.getState();
        const token = selectIsRestored(state) ? selectToken(state) : null;
        stopLiveUpdates?.();
        stopLiveUpdates = token === null ? undefined : startLiveUpdates(store, token);
      },
    }),
  );
  return () => {
    unsubscribe();
    stopLiveUpdates?.();
  };
}

/** Starts the team services. Returns the function that stops them. */
export function startTeamServices(store: AppStore): () => void {
  const { push } = getAppContext(store).gateways;
  const cleanups = [
    store.dispatch(
      addAppListener({
        actionCreator: sessionEnded,
        async effect() {
          store.dispatch(teamsApi.util.resetApiState());
          await push.replaceScheduled([]);
        },
      }),
    ),
    store.dispatch(
      addAppListener({
        matcher: isAnyOf(backupChanged, remoteMatchesChanged),
        effect: () =>
          void store.dispatch(teamsApi.util.invalidateTags(['scoreboards', 'rankings'])),
      }),
    ),
    watchSession(store),
    startSnapshots(store),
    startTeamStorage(store),
  ];
  return () => cleanups.forEach(cleanUp => cleanUp());
}
