import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/renderApp';

async function submitProfile(name: string, gender: string | null = 'Female') {
  fireEvent.changeText(await screen.findByLabelText('Your name'), name);
  if (gender) fireEvent.press(screen.getByRole('radio', { name: gender }));
  await pressButton('Continue');
}

describe('the profile step', () => {
  it.each(['', '  ', 'A', '⚽', 'x'.repeat(31)])('rejects the name %j', async name => {
    await renderApp({ profile: null });
    await submitProfile(name);
    expect(await screen.findByText('Use 2 to 30 characters.')).toBeOnTheScreen();
  });

  it('requires a gender', async () => {
    await renderApp({ profile: null });
    await submitProfile('Noor', null);
    expect(await screen.findByText(/^Choose one/)).toBeOnTheScreen();
  });

  it('shows the sprint threshold of the selected gender', async () => {
    await renderApp({ profile: null });
    fireEvent.press(await screen.findByRole('radio', { name: 'Female' }));
    expect(await screen.findByText(/a sprint is above 20.0 km\/h/)).toBeOnTheScreen();
  });

  it('sends the trimmed profile to the watch', async () => {
    const { gateways } = await renderApp({ profile: null });
    await submitProfile('  Noor H ');
    await screen.findByText('Two things to allow');
    await waitFor(() =>
      expect(gateways.watch.link.getState().profile).toEqual({
        displayName: 'Noor H',
        gender: 'female',
      }),
    );
  });

  it('reports a failed save and keeps the input', async () => {
    const { gateways } = await renderApp({ profile: null });
    await screen.findByLabelText('Your name');
    gateways.switches.updateState({ isDiskFull: true });
    await submitProfile('Noor');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Noor')).toBeOnTheScreen();
  });
});

describe('the permission step', () => {
  it('requests location and health', async () => {
    const { gateways } = await renderApp({ profile: null });
    await submitProfile('Noor');
    await pressButton('Allow access');
    await screen.findAllByText('Allowed');
    expect(gateways.permissions.calls).toEqual(['location', 'health']);
  });

  it('explains the effect of a denial', async () => {
    await renderApp({ profile: null, switches: { isHealthDenied: true } });
    await submitProfile('Noor');
    await pressButton('Allow access');
    expect(await screen.findByText(/Heart rate and calories will be empty/)).toBeOnTheScreen();
  });
});

describe('the watch step', () => {
  it('shows install steps while the watch app is missing', async () => {
    await renderApp({ profile: null, switches: { isWatchAppMissing: true } });
    await submitProfile('Noor');
    await pressButton('Not now');
    expect(await screen.findByText('Tap Install next to Mezzala.')).toBeOnTheScreen();
  });

  it('finishes with every permission denied and no watch app', async () => {
    const switches = { isWatchAppMissing: true, isHealthDenied: true, isLocationDenied: true };
    await renderApp({ profile: null, switches });
    await submitProfile('Noor');
    await pressButton('Allow access');
    await screen.findByText('Open Settings');
    await pressButton('Continue');
    await pressButton('Set it up later');
    expect(await screen.findByText('Start a session from your watch')).toBeOnTheScreen();
  });
});
