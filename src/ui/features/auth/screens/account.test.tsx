import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakeApi';
import { createFaultyBackend, refuseConnection, respondWithError } from '@test/fakes/faultyBackend';
import { deliverRecording, pressButton, renderApp } from '@test/renderApp';
import { createNumberedRecording } from '@test/TestPhone';

const EMAIL = 'sam@example.com';
const laterRecording = createNumberedRecording(2);

/** Opens Profile on a phone that has backed up one match. */
async function openProfile() {
  const api = createFakeApi({ clock: Date });
  const network = createFaultyBackend(api);
  const recordings = [createNumberedRecording(1)];
  const { gateways, session } = await renderApp({ backend: network, email: EMAIL, recordings });
  await pressButton('Profile', 'tab');
  await screen.findByText('1 match backed up');
  return { server: api.server, network, gateways, token: session!.token };
}

describe('backup status', () => {
  test('it names the account', async () => {
    await openProfile();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  test('offline, it counts the changes that are waiting', async () => {
    const { gateways } = await openProfile();
    gateways.switches.updateState({ isOffline: true });
    await deliverRecording(gateways, laterRecording);
    expect(await screen.findByText(/^1 change is waiting/)).toBeOnTheScreen();
  });

  test('a failure names its cause and can be retried', async () => {
    const { gateways, network } = await openProfile();
    network.setFault('POST /matches', respondWithError(500, 'internal_error'));
    await deliverRecording(gateways, laterRecording);
    await screen.findByText(/server is having trouble/);
    await pressButton('Try again');
    network.clearFaults();
    expect(await screen.findByText('2 matches backed up')).toBeOnTheScreen();
  });

  test('a revoked session asks to sign in again, with the address filled in', async () => {
    const { gateways, server, token } = await openProfile();
    server.revokeSession(token);
    await deliverRecording(gateways, laterRecording);
    await pressButton('Sign in again');
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('sign-out', () => {
  test('it asks first, and then offers to sign in', async () => {
    await openProfile();
    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Yes, sign out');
    expect(await screen.findByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  });

  test('it warns of changes that are not backed up', async () => {
    const { gateways } = await openProfile();
    gateways.switches.updateState({ isOffline: true });
    await deliverRecording(gateways, laterRecording);
    await pressButton('Settings');
    await pressButton('Sign out');
    expect(await screen.findByText(/^1 change isn’t backed up yet/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function openDeleteAccount() {
    const phone = await openProfile();
    await pressButton('Settings');
    await pressButton('Delete account');
    return phone;
  }

  test('cancelling the confirmation deletes nothing', async () => {
    const { server } = await openDeleteAccount();
    await pressButton('Delete my account');
    await pressButton('Cancel');
    expect(server.accounts.size).toBe(1);
  });

  test('by default the matches stay on the phone', async () => {
    const { server, gateways } = await openDeleteAccount();
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    expect(await screen.findByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
    expect(server.accounts.size).toBe(0);
    expect(await gateways.database.execute('SELECT id FROM visible_matches')).toHaveLength(1);
  });

  test('with "Erase device data" the app returns to onboarding', async () => {
    const { gateways } = await openDeleteAccount();
    await pressButton(/Erase device data/, 'switch');
    await pressButton('Delete my account');
    await screen.findByText(/every match on this phone are lost/);
    await pressButton('Delete for good');
    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('');
    expect(await gateways.database.execute('SELECT id FROM matches')).toEqual([]);
  });

  test("erasing warns about another account's matches", async () => {
    const { gateways } = await openDeleteAccount();
    await gateways.database.execute(`INSERT INTO accounts (id) VALUES ('other')`);
    await gateways.database.execute(`UPDATE matches SET owner_id = 'other'`);
    await deliverRecording(gateways, laterRecording);
    await pressButton(/Erase device data/, 'switch');
    await pressButton('Delete my account');
    expect(await screen.findByText(/matches from another account/)).toBeOnTheScreen();
  });

  test('a failure is shown in the confirmation, and the account stays', async () => {
    const { server, network } = await openDeleteAccount();
    network.setFault('DELETE /me', refuseConnection);
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    expect(await screen.findByText(/^Can’t reach Mezzala/)).toBeOnTheScreen();
    expect(server.accounts.size).toBe(1);
  });

  test('offline, the button is disabled', async () => {
    const { gateways } = await openDeleteAccount();
    gateways.switches.updateState({ isOffline: true });
    await screen.findByText('Connect to the internet to delete your account.');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
