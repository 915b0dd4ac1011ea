import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { pressButton, renderApp } from '@test/renderApp';

async function openSettings() {
  const { gateways } = await renderApp();
  await pressButton('Profile', 'tab');
  await pressButton('Settings');
  return gateways;
}

test('the theme setting reaches the system surfaces', async () => {
  const gateways = await openSettings();
  const listener = jest.fn();
  gateways.device.onColorSchemeChange(listener);
  await pressButton('Dark', 'radio');
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith('dark'));
  await pressButton('System', 'radio');
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(null));
});

test('a sheet dismisses the keyboard', async () => {
  await openSettings();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('Erase device data');
  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalledTimes(1));
});

test('a sheet is unmounted while another screen covers its own', async () => {
  const gateways = await openSettings();
  await pressButton('Erase device data');
  await screen.findByText('Erase everything on this phone?');
  const file = { name: 'empty.gpx', sizeBytes: 0, readBytes: async () => new Uint8Array() };
  act(() => gateways.files.openFiles([file]));
  await screen.findByText('empty.gpx');
  expect(
    screen.queryByText('Erase everything on this phone?', { includeHiddenElements: true }),
  ).toBeNull();
});

test('the screen reader announces the error of a field', async () => {
  await renderApp({ profile: null });
  await pressButton('Continue');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Use \d+ to \d+ characters/),
    ),
  );
});
