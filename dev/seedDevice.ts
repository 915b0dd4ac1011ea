import { migrateDatabase } from '@data/database/migrateDatabase';
import type { Gateways } from '@data/gateways';
import { loadPreferences, saveProfile, updateSettings } from '@data/preferences/preferences';
import type { ProfileFields, Settings } from '@data/preferences/preferencesSlice';
import { createAppStore, getAppContext } from '@data/store';

export const DEMO_PROFILE: ProfileFields = { displayName: 'Alex Moreno', gender: 'male' };

export interface DeviceSeed {
  profile: ProfileFields;
  settings?: Partial<Settings>;
}

/** Stores what onboarding would, through the app's own services. The app reads it when it starts. */
export async function seedDevice(gateways: Gateways, seed: DeviceSeed): Promise<void> {
  const context = getAppContext(createAppStore(gateways));
  await migrateDatabase(gateways.database);
  await loadPreferences(context);
  await saveProfile(context, seed.profile);
  await updateSettings(context, { onboardingCompleted: true, ...seed.settings });
}
