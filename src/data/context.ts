import type { Dispatch } from '@reduxjs/toolkit';

import type { DeviceState } from './device/deviceSlice';
import type { Gateways } from './gateways';
import type { PreferencesState } from './preferences/preferencesSlice';
import type { SessionState } from './session/sessionSlice';
import type { SyncStatus } from './sync/syncSlice';
import type { Mutex } from './workers/mutex';
import type { Worker } from './workers/worker';

/** The slices that services read. Declared apart from `RootState`, which depends on this file. */
export interface CoreState {
  device: DeviceState;
  preferences: PreferencesState;
  session: SessionState;
  sync: SyncStatus;
}

export interface Workers {
  /** Stores the files that the watch has delivered. */
  inbox: Worker;
  /** Reads the change feed and sends local changes. */
  sync: Worker;
  /** Fetches the recordings of restored matches. */
  downloads: Worker;
  /** Redraws stale list thumbnails. */
  thumbnails: Worker;
}

/** The dependencies of every service function. It is also the thunk extra argument. */
export interface AppContext {
  gateways: Gateways;
  workers: Workers;
  /** Serializes the read-modify-write cycles of the profile and the settings. */
  preferencesMutex: Mutex;
  dispatch: Dispatch;
  getState(): CoreState;
}
