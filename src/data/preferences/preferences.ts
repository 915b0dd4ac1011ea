import { z } from 'zod';

import { GENDERS } from '@domain/types';

import type { AppContext } from '../context';
import { refreshWatchLink } from '../device/watchLink';
import { readStoredJson } from '../storedJson';
import {
  DEFAULT_SETTINGS,
  preferencesChanged,
  selectProfile,
  selectSettings,
  settingsSchema,
  type ProfileFields,
  type Settings,
  type StoredProfile,
} from './preferencesSlice';

const PROFILE_KEY = 'profile';
const SETTINGS_KEY = 'settings';

const storedProfileSchema = z.object({
  id: z.string(),
  displayName: z.string().min(1),
  gender: z.enum(GENDERS),
  accountId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  hasUnsentEdit: z.boolean(),
}) satisfies z.ZodType<StoredProfile>;

export async function loadPreferences({ gateways, dispatch }: AppContext): Promise<void> {
  const [profile, settings] = await Promise.all([
    readStoredJson(gateways.keyValueStorage, PROFILE_KEY, storedProfileSchema),
    readStoredJson(gateways.keyValueStorage, SETTINGS_KEY, settingsSchema),
  ]);
  dispatch(preferencesChanged({ profile, settings: settings ?? DEFAULT_SETTINGS }));
}

export function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return context.preferencesMutex.runExclusive(async () => {
    const settings = { ...selectSettings(context.getState()), ...changes };
    await context.gateways.keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    context.dispatch(preferencesChanged({ settings }));
  });
}

/** Stores the result of `update` and sends it to the watch. Returning the argument writes nothing. */
export function updateProfile(
  context: AppContext,
  update: (profile: StoredProfile | null) => StoredProfile | null,
): Promise<void> {
  return context.preferencesMutex.runExclusive(async () => {
    const previousProfile = selectProfile(context.getState());
    const profile = update(previousProfile);
    if (profile === previousProfile) return;
    await context.gateways.keyValueStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
    context.dispatch(preferencesChanged({ profile }));
    void refreshWatchLink(context);
  });
}

export function createProfile({ gateways }: AppContext, fields: ProfileFields): StoredProfile {
  return {
    ...fields,
    id: gateways.device.createUuid(),
    accountId: null,
    createdAt: new Date(gateways.clock.now()).toISOString(),
    hasUnsentEdit: false,
  };
}

export async function saveProfile(context: AppContext, fields: ProfileFields): Promise<void> {
  await updateProfile(context, profile => ({
    ...(profile ?? createProfile(context, fields)),
    ...fields,
    hasUnsentEdit: true,
  }));
  void context.workers.sync.requestRun();
}

export function erasePreferences(context: AppContext): Promise<void> {
  return context.preferencesMutex.runExclusive(async () => {
    await context.gateways.keyValueStorage.removeItem(SETTINGS_KEY);
    await context.gateways.keyValueStorage.removeItem(PROFILE_KEY);
    context.dispatch(preferencesChanged({ profile: null, settings: DEFAULT_SETTINGS }));
    void refreshWatchLink(context);
  });
}
