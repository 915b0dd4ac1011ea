import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '../errors';
import type { ProfileFields } from '../preferences/preferencesSlice';
import { sessionEnded } from '../session/sessionSlice';

export interface SyncStatus {
  isSyncing: boolean;
  /** The error of the last finished run. */
  error: AppError | null;
  /** Why a restore could not download a recording. The next download clears it. */
  downloadError: AppError | null;
  /** The account's profile, while it differs from the phone's and the player has not chosen. */
  conflictingProfile: ProfileFields | null;
}

const initialState: SyncStatus = {
  isSyncing: false,
  error: null,
  downloadError: null,
  conflictingProfile: null,
};

/** Dispatched after a run in which the server accepted a change to a match or to the profile. */
export const backupChanged = createAction('sync/backupChanged');

/** Dispatched when the server announces the latest revision of the account's change feed. */
export const remoteMatchesChanged = createAction<{ revision: number }>('sync/remoteMatchesChanged');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state, { payload }: PayloadAction<AppError | null>) {
      state.isSyncing = false;
      state.error = payload;
    },
    downloadErrorChanged(state, { payload }: PayloadAction<AppError | null>) {
      state.downloadError = payload;
    },
    conflictingProfileChanged(state, { payload }: PayloadAction<ProfileFields | null>) {
      state.conflictingProfile = payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectSyncStatus: state => state,
    selectConflictingProfile: state => state.conflictingProfile,
  },
});

export const { syncStarted, syncFinished, downloadErrorChanged, conflictingProfileChanged } =
  syncSlice.actions;
export const { selectSyncStatus, selectConflictingProfile } = syncSlice.selectors;
