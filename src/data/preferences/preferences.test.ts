import { waitFor } from '@testing-library/react-native';

import { TestPhone } from '@test/TestPhone';

import { saveProfile, updateSettings } from './preferences';
import { preferencesApi } from './preferencesApi';

const PROFILE = { displayName: 'Sam Okafor', gender: 'female' } as const;

test('a fresh installation has no profile and private defaults', async () => {
  const phone = await TestPhone.start({ profile: null });
  expect(phone.state.preferences).toEqual({
    profile: null,
    settings: {
      defaultVisibility: 'private',
      theme: 'system',
      onboardingCompleted: false,
      sharingPromptAnswered: false,
    },
  });
});

test('the profile survives a restart and keeps its id through an edit', async () => {
  const phone = await TestPhone.start();
  const { id } = phone.state.preferences.profile!;
  await saveProfile(phone.context, PROFILE);
  await phone.restartApp();
  expect(phone.state.preferences.profile).toMatchObject({ ...PROFILE, id });
});

test('concurrent changes of two settings are both stored', async () => {
  const phone = await TestPhone.start();
  await Promise.all([
    updateSettings(phone.context, { theme: 'dark' }),
    updateSettings(phone.context, { defaultVisibility: 'team' }),
  ]);
  await phone.restartApp();
  expect(phone.state.preferences.settings).toMatchObject({
    theme: 'dark',
    defaultVisibility: 'team',
  });
});

test('a failed save is reported and changes nothing', async () => {
  const phone = await TestPhone.start();
  const { profile } = phone.state.preferences;
  phone.gateways.switches.updateState({ isDiskFull: true });
  const { error } = await phone.store.dispatch(
    preferencesApi.endpoints.saveProfile.initiate(PROFILE),
  );
  expect(error).toEqual({ code: 'storage_full' });
  expect(phone.state.preferences.profile).toEqual(profile);
});

test('an invalid stored setting takes its default and spares the others', async () => {
  const phone = await TestPhone.start();
  phone.gateways.keyValueStorage.items.set(
    'settings',
    '{"defaultVisibility":"all","theme":"dark"}',
  );
  await phone.restartApp();
  expect(phone.state.preferences.settings).toMatchObject({
    defaultVisibility: 'private',
    theme: 'dark',
  });
});

test('a corrupt stored profile is asked for again', async () => {
  const phone = await TestPhone.start();
  phone.gateways.keyValueStorage.items.set('profile', '{"displayName":');
  await phone.restartApp();
  expect(phone.state.device.startup.status).toBe('ready');
  expect(phone.state.preferences.profile).toBeNull();
});

test('the watch gets only the name and the gender', async () => {
  const phone = await TestPhone.start({ profile: null });
  await saveProfile(phone.context, PROFILE);
  await waitFor(() => expect(phone.gateways.watch.link.getState().profile).toEqual(PROFILE));
});

test('a watch that could not be reached gets the profile when its status changes', async () => {
  const phone = await TestPhone.start({ profile: null, switches: { isWatchAppMissing: true } });
  const sendProfile = jest.spyOn(phone.gateways.watch, 'sendProfile');
  sendProfile.mockRejectedValue(new Error('Not installed'));
  await saveProfile(phone.context, PROFILE);
  await phone.sync();
  sendProfile.mockRestore();
  phone.gateways.switches.updateState({ isWatchAppMissing: false });
  await waitFor(() => expect(phone.gateways.watch.link.getState().profile).toEqual(PROFILE));
  expect(phone.state.device.watchStatus).toBe('installed');
});
