import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '../errors';
import type { WatchStatus } from '../gateways/watch';

export type Startup = { status: 'loading' | 'ready' } | { status: 'failed'; error: AppError };

/** A file that stays in the inbox because it could not be stored as a match. */
export interface InboxProblem {
  fileName: string;
  /** `recording_corrupt`, `recording_too_new`, `storage_full` or `storage_error`. */
  error: AppError;
}

export interface DeviceState {
  startup: Startup;
  isOnline: boolean;
  isForeground: boolean;
  /** Null until the first answer of the watch link. */
  watchStatus: WatchStatus | null;
  inboxProblems: InboxProblem[];
}

const initialState: DeviceState = {
  startup: { status: 'loading' },
  isOnline: true,
  isForeground: true,
  watchStatus: null,
  inboxProblems: [],
};

/** Dispatched after the player's data has been removed from the phone. */
export const deviceDataErased = createAction('device/dataErased');

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    startupChanged(state, { payload }: PayloadAction<Startup>) {
      state.startup = payload;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    watchStatusChanged(state, { payload }: PayloadAction<WatchStatus>) {
      state.watchStatus = payload;
    },
    inboxProblemsChanged(state, { payload }: PayloadAction<InboxProblem[]>) {
      state.inboxProblems = payload;
    },
  },
  selectors: {
    selectStartup: state => state.startup,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectWatchStatus: state => state.watchStatus,
    selectInboxProblems: state => state.inboxProblems,
  },
});

export const {
  startupChanged,
  connectivityChanged,
  foregroundChanged,
  watchStatusChanged,
  inboxProblemsChanged,
} = deviceSlice.actions;

export const {
  selectStartup,
  selectIsOnline,
  selectIsForeground,
  selectWatchStatus,
  selectInboxProblems,
} = deviceSlice.selectors;
