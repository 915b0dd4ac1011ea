import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakeApi';
import { signIn } from '@test/contract/harness';
import { createTestGateways } from '@test/createTestGateways';
import { createFakeClock } from '@test/fakes/clock';
import { createFaultyBackend, respondWithError } from '@test/fakes/faultyBackend';
import { pressButton, renderApp, type RenderAppOptions } from '@test/renderApp';
import { createNumberedRecording } from '@test/TestPhone';

const EMAIL = 'sam@example.com';

function createDevice() {
  const clock = createFakeClock();
  const api = createFakeApi({ clock });
  const network = createFaultyBackend(api);
  return { api, network, gateways: createTestGateways({ backend: network, clock }) };
}

let device: ReturnType<typeof createDevice>;

beforeEach(() => {
  device = createDevice();
});

async function openSignIn(options: RenderAppOptions = {}) {
  await renderApp({ gateways: device.gateways, ...options });
  await pressButton('Profile', 'tab');
  await pressButton('Sign in');
  await screen.findByLabelText('Email');
}

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
}

function getLatestCode() {
  return device.api.server.mailbox.at(-1)!.code!;
}

async function enterCode(getCode = getLatestCode) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), getCode());
}

function getWrongCode() {
  return getLatestCode() === '000000' ? '000001' : '000000';
}

describe('email step', () => {
  test('a malformed address is reported beside its field, without a request', async () => {
    await openSignIn();
    await submitEmail('sam@example');
    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(device.network.listRequests('POST *')).toEqual([]);
  });

  test('the address is trimmed and lower-cased', async () => {
    await openSignIn();
    await submitEmail(' Sam@Example.com ');
    expect(await screen.findByText(/^We sent a code to sam@example\.com/)).toBeOnTheScreen();
  });

  test('a server failure is shown, and the address is kept', async () => {
    device.network.setFault('POST /auth/*', respondWithError(503, 'service_unavailable'));
    await openSignIn();
    await submitEmail();
    expect(await screen.findByText(/server is having trouble/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('the button cannot be pressed twice while the request is in flight', async () => {
    const request = device.network.holdRequest('POST /auth/email/request', 'beforeServer');
    await openSignIn();
    await submitEmail();
    await request.reached;
    expect(await screen.findByRole('button', { name: 'Send code', busy: true })).toBeDisabled();
  });

  test('offline, it says so and sends nothing', async () => {
    device.gateways.switches.updateState({ isOffline: true });
    await openSignIn();
    expect(screen.getByText('Connect to the internet to sign in.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });
});

describe('code step', () => {
  beforeEach(async () => {
    await openSignIn();
    await submitEmail();
  });

  test('the sixth digit signs in', async () => {
    await enterCode();
    expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
    expect(await device.gateways.tokenStorage.getToken()).not.toBeNull();
  });

  test('a wrong code is reported, and the right one still works', async () => {
    await enterCode(getWrongCode);
    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
    await enterCode();
    expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
  });

  test('an incomplete code uses up no attempt', async () => {
    await enterCode(() => '123');
    await pressButton('Confirm code');
    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(device.network.listRequests('POST /auth/email/verify')).toEqual([]);
  });

  test('a new code can be requested after 30 seconds', async () => {
    expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
    device.gateways.clock.advanceTime(30_000);
    await pressButton('Send a new code');
    await screen.findByRole('button', { name: 'Send a new code in 30 s' });
    expect(device.api.server.mailbox).toHaveLength(2);
  });

  test('a new code clears the digits and the error of the previous one', async () => {
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123');
    await pressButton('Confirm code');
    await screen.findByText('Enter all 6 digits.');
    device.gateways.clock.advanceTime(30_000);
    await pressButton('Send a new code');
    await screen.findByText('New code sent');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    expect(screen.queryByText('Enter all 6 digits.')).toBeNull();
  });

  test('going back returns to the address', async () => {
    await screen.findByLabelText('6-digit code');
    await pressButton('Back');
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('social sign-in', () => {
  test('a provider signs in', async () => {
    await openSignIn();
    await pressButton('Continue with Google');
    expect(await screen.findByText('You’re signed in')).toBeOnTheScreen();
  });

  test('a provider that the server is not configured for has no button', async () => {
    device.network.setFault('GET /auth/providers', async () =>
      Response.json({ providers: ['apple'] }),
    );
    await openSignIn();
    await screen.findByRole('button', { name: 'Continue with Apple' });
    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });

  test('a provider that the build is not configured for has no button', async () => {
    device.gateways.identity.providers.splice(0, 1);
    await openSignIn();
    await screen.findByRole('button', { name: 'Continue with Google' });
    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  test('a cancelled dialog sends nothing', async () => {
    device.gateways.identity.email = null;
    const requestToken = jest.spyOn(device.gateways.identity, 'requestIdentityToken');
    await openSignIn();
    await pressButton('Continue with Apple');
    await waitFor(() => expect(requestToken).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Continue with Apple', disabled: false });
    expect(device.network.listRequests('POST *')).toEqual([]);
  });

  test('a failure of the provider is shown', async () => {
    jest
      .spyOn(device.gateways.identity, 'requestIdentityToken')
      .mockRejectedValue(new Error('1000'));
    await openSignIn();
    await pressButton('Continue with Apple');
    expect(await screen.findByText(/^That sign-in didn’t finish/)).toBeOnTheScreen();
  });
});

describe('an account with a different profile', () => {
  const ACCOUNT_PROFILE = { displayName: 'Sam Okafor', gender: 'female' } as const;

  beforeEach(async () => {
    await signIn(device.api, { email: EMAIL, profile: ACCOUNT_PROFILE });
    await openSignIn();
    await submitEmail();
    await enterCode();
    await screen.findByText('Which one is you?');
  });

  test("the form starts from the account's profile, and saving it updates the watch", async () => {
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam Okafor');
    await pressButton('Save profile');
    await screen.findByText('You’re signed in');
    expect(device.gateways.watch.link.getState().profile).toEqual(ACCOUNT_PROFILE);
  });

  test("choosing the phone's profile updates the account", async () => {
    await pressButton(/This phone/, 'radio');
    await pressButton('Save profile');
    const [account] = device.api.server.accounts.values();
    await waitFor(() => expect(account.profile?.displayName).toBe('Alex Moreno'));
  });

  test('a player who leaves the form can return to it from Profile', async () => {
    await pressButton('Back');
    await pressButton('Choose profile');
    expect(await screen.findByText('Which one is you?')).toBeOnTheScreen();
  });
});

test('the first upload shows its progress', async () => {
  const upload = device.network.holdRequest('POST /matches', 'afterServer');
  await openSignIn({ recordings: [1, 2].map(index => createNumberedRecording(index)) });
  await pressButton('Continue with Google');
  await screen.findByText('You’re signed in');
  await upload.reached;
  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();

  const nextUpload = device.network.holdRequest('POST /matches', 'afterServer');
  upload.release();
  await screen.findByText('1 of 2');
  expect(screen.getByRole('progressbar', { name: 'Backup progress' })).toHaveAccessibilityValue({
    now: 50,
  });
  nextUpload.release();
  expect(await screen.findByText('2 matches backed up')).toBeOnTheScreen();
});
