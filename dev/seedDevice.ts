import type { SignInResult } from '@data/api/generated';
import type { Gateways } from '@data/gateways';
import { saveProfile, updateSettings } from '@data/preferences/preferences';
import {
  selectProfile,
  type ProfileFields,
  type Settings,
} from '@data/preferences/preferencesSlice';
import { startSession } from '@data/session/session';
import { loadStoredState } from '@data/start';
import { createAppStore, getAppContext } from '@data/store';

export const DEMO_PROFILE: ProfileFields = { displayName: 'Alex Moreno', gender: 'male' };

export interface DeviceSeed {
  profile: ProfileFields;
  settings?: Partial<Settings>;
  session?: SignInResult;
}

/** Stores what onboarding and sign-in would, through the app's own services, while it is stopped. */
export async function seedDevice(gateways: Gateways, seed: DeviceSeed): Promise<void> {
  const context = getAppContext(createAppStore(gateways));
  await loadStoredState(context);
  if (seed.session) {
    await startSession(context, seed.session);
  }
  const { displayName, gender } = selectProfile(context.getState()) ?? {};
  if (displayName !== seed.profile.displayName || gender !== seed.profile.gender) {
    await saveProfile(context, seed.profile);
  }
  await updateSettings(context, { onboardingCompleted: true, ...seed.settings });
}
