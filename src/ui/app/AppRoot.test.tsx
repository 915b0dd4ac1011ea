import { fireEvent, screen } from '@testing-library/react-native';

import { createTestGateways } from '@test/createTestGateways';
import { renderApp } from '@test/renderApp';

describe('start-up', () => {
  it('names the cause when the database cannot be created', async () => {
    await renderApp({ profile: null, switches: { isDiskFull: true } });
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  it('continues after Retry once the cause is gone', async () => {
    const { gateways } = await renderApp({ profile: null, switches: { isDiskFull: true } });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    gateways.switches.updateState({ isDiskFull: false });
    fireEvent.press(retryButton);
    expect(await screen.findByText('Who’s playing?')).toBeOnTheScreen();
  });

  it('asks for an update when the database has a newer schema', async () => {
    const gateways = createTestGateways();
    await gateways.database.execute('PRAGMA user_version = 999');
    await renderApp({ gateways, profile: null });
    expect(await screen.findByText(/Update the app to open them/)).toBeOnTheScreen();
  });
});
