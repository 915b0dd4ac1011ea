import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRecording } from '@test/factories/recording';
import { deliverRecording, pressButton, renderApp, type RenderAppOptions } from '@test/renderApp';
import { darkColors } from '@ui/shared/theme';

async function openSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await pressButton('Settings');
  return app;
}

describe('Settings', () => {
  it('starts with private as the default visibility', async () => {
    await openSettings();
    expect(await screen.findByRole('button', { name: /Who sees new/ })).toHaveTextContent(
      /Only me/,
    );
  });

  it('applies the default visibility to the next match', async () => {
    const { gateways } = await openSettings();
    await pressButton(/Who sees new/);
    fireEvent.press(await screen.findByRole('radio', { name: /^My teams/ }));
    await screen.findByText('My teams');
    await deliverRecording(gateways, createRecording());
    expect(await gateways.database.execute('SELECT visibility FROM matches')).toEqual([
      { visibility: 'team' },
    ]);
  });

  it('overrides the system theme', async () => {
    await openSettings();
    fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
    await waitFor(() => expect(screen.getByText('Theme')).toHaveStyle({ color: darkColors.text }));
  });

  it('shows the version on About', async () => {
    const { gateways } = await openSettings();
    await pressButton('About');
    expect(
      await screen.findByText(new RegExp(`Version ${gateways.device.appVersion}`)),
    ).toBeOnTheScreen();
  });
});

describe('erasing device data', () => {
  it('names the matches that have no backup', async () => {
    await openSettings({ recordings: [createRecording()] });
    await pressButton('Erase device data');
    expect(await screen.findByText('1 match exists only on this phone')).toBeOnTheScreen();
  });

  it('returns to onboarding', async () => {
    await openSettings({ recordings: [createRecording()] });
    await pressButton('Erase device data');
    await pressButton('Erase everything');
    expect(await screen.findByText('Who’s playing?')).toBeOnTheScreen();
  });
});
