import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { VISIBILITIES, type Profile } from '@domain/types';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

/** A missing or invalid field takes its default and leaves the others as stored. */
export const settingsSchema = z.object({
  defaultVisibility: z.enum(VISIBILITIES).catch('private'),
  theme: z.enum(THEME_SETTINGS).catch('system'),
  onboardingCompleted: z.boolean().catch(false),
  sharingPromptAnswered: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** The part of the profile that the player enters and the account stores. */
export type ProfileFields = Pick<Profile, 'displayName' | 'gender'>;

export interface StoredProfile extends Profile {
  /** Whether the account has yet to receive an edit. */
  hasUnsentEdit: boolean;
}

export interface PreferencesState {
  profile: StoredProfile | null;
  settings: Settings;
}

const initialState: PreferencesState = { profile: null, settings: DEFAULT_SETTINGS };

/** Mirrors key-value storage. An action is dispatched only after its write has succeeded. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<PreferencesState>>) {
      return { ...state, ...payload };
    },
  },
  selectors: {
    selectProfile: state => state.profile,
    selectSettings: state => state.settings,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectProfile, selectSettings } = preferencesSlice.selectors;
