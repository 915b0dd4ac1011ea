import { appleAuth } from '@invertase/react-native-apple-authentication';
import { createHash } from 'node:crypto';
import { authorize } from 'react-native-app-auth';

import { createIdentityGateway } from './identity';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const google = { clientId: 'client-id', redirectScheme: 'app.mezzala' };
const identity = createIdentityGateway({ google, isAppleSignInEnabled: true }, () => 'raw-nonce');
const performRequest = jest.spyOn(appleAuth, 'performRequest');

test('lists only the configured providers', () => {
  expect(
    createIdentityGateway({ google, isAppleSignInEnabled: false }, () => '').providers,
  ).toEqual(['google']);
});

test('returns the hashed nonce that an Apple token carries', async () => {
  performRequest.mockResolvedValue({ identityToken: 'token' } as never);
  expect(await identity.requestIdentityToken('apple')).toEqual({
    idToken: 'token',
    nonce: createHash('sha256').update('raw-nonce').digest('hex'),
  });
  expect(performRequest.mock.lastCall?.[0]?.nonce).toBe('raw-nonce');
});

test('returns the nonce that it sent to Google', async () => {
  jest.mocked(authorize).mockResolvedValue({ idToken: 'token' } as never);
  expect(await identity.requestIdentityToken('google')).toEqual({
    idToken: 'token',
    nonce: 'raw-nonce',
  });
  expect(jest.mocked(authorize).mock.lastCall?.[0].additionalParameters?.nonce).toBe('raw-nonce');
});

test('resolves with null when the Apple sheet is dismissed', async () => {
  performRequest.mockRejectedValue({ code: '1001' });
  expect(await identity.requestIdentityToken('apple')).toBeNull();
});

test.each([
  { code: 'authentication_error', message: 'User cancelled flow' },
  { code: 'authentication_failed', message: '(org.openid.appauth.general error -3.)' },
  { code: 'access_denied', message: 'access_denied' },
])('resolves with null when Google sign-in ends with "$message"', async error => {
  jest.mocked(authorize).mockRejectedValue(error);
  expect(await identity.requestIdentityToken('google')).toBeNull();
});

test('rejects for any other failure', async () => {
  jest.mocked(authorize).mockRejectedValue(new Error('(org.openid.appauth.general error -5.)'));
  await expect(identity.requestIdentityToken('google')).rejects.toThrow('-5');
});
