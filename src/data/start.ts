import type { AppContext } from './context';
import { migrateDatabase } from './database/migrateDatabase';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsOnline,
  startupChanged,
} from './device/deviceSlice';
import { refreshWatchLink } from './device/watchLink';
import { toAppError } from './errors';
import { loadPreferences } from './preferences/preferences';
import { loadSession } from './session/session';
import { getAppContext, type AppStore } from './store';
import { followRemoteChanges } from './sync/followRemoteChanges';
import { startTeamServices } from './teams/start';
import type { Worker } from './workers/worker';

export interface AppServices {
  /** Resolves when `selectStartup` has become `ready` or `failed`. Never rejects. */
  ready: Promise<void>;
  stop(): void;
}

/** Migrates the database and reads the profile, the settings and the session. */
export async function loadStoredState(context: AppContext): Promise<void> {
  await migrateDatabase(context.gateways.database);
  await loadPreferences(context);
  await loadSession(context);
}

/** Starts the workers and connects them to their triggers. Returns the cleanup functions. */
function startWorkers(context: AppContext): (() => void)[] {
  const { gateways, workers, dispatch, getState } = context;
  const allWorkers: Worker[] = Object.values(workers);

  function refreshAll(): void {
    void refreshWatchLink(context);
    for (const worker of allWorkers) void worker.requestRun();
  }

  for (const worker of allWorkers) worker.start();
  refreshAll();
  return [
    ...allWorkers.map(worker => worker.stop),
    gateways.watch.onChange(() => {
      void refreshWatchLink(context);
      void workers.inbox.requestRun();
    }),
    gateways.network.onConnectivityChange(isOnline => {
      if (isOnline === selectIsOnline(getState())) return;
      dispatch(connectivityChanged(isOnline));
      if (isOnline) void workers.sync.requestRun();
    }),
    gateways.device.onForegroundChange(isForeground => {
      dispatch(foregroundChanged(isForeground));
      if (isForeground) refreshAll();
    }),
  ];
}

/** Opens the stored data and starts the background work. Call it again to retry a failure. */
export function startAppServices(store: AppStore): AppServices {
  const context = getAppContext(store);
  let isStopped = false;
  let cleanups: (() => void)[] = [];

  store.dispatch(startupChanged({ status: 'loading' }));
  const ready = loadStoredState(context).then(
    () => {
      if (isStopped) return;
      cleanups = [...startWorkers(context), followRemoteChanges(store), startTeamServices(store)];
      store.dispatch(startupChanged({ status: 'ready' }));
    },
    (cause: unknown) => {
      if (isStopped) return;
      store.dispatch(
        startupChanged({ status: 'failed', error: toAppError(cause, 'storage_error') }),
      );
    },
  );

  return {
    ready,
    stop() {
      isStopped = true;
      for (const cleanUp of cleanups) cleanUp();
    },
  };
}
