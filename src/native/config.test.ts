import { parseBuildConfig } from './config';

const PINS = [`${'A'.repeat(43)}=`, `${'B'.repeat(43)}=`];
const RELEASE = { platform: 'ios', isRelease: true };
const DEBUG = { platform: 'ios', isRelease: false };
const API = { API_URL: 'https://api.example.com:8443/', API_PUBLIC_KEY_PINS: PINS.join(', ') };

test('a build without settings has no server and no provider', () => {
  expect(parseBuildConfig({}, RELEASE)).toEqual({
    api: null,
    google: null,
    isAppleSignInEnabled: false,
  });
});

test('reads the server of a release build', () => {
  expect(parseBuildConfig(API, RELEASE).api).toEqual({
    url: 'https://api.example.com:8443',
    hostname: 'api.example.com',
    publicKeyPins: PINS,
  });
});

test('a debug build accepts http without pins', () => {
  expect(parseBuildConfig({ API_URL: 'http://127.0.0.1:8000' }, DEBUG).api?.publicKeyPins).toEqual(
    [],
  );
});

test.each([
  ['http', { API_URL: 'http://api.example.com' }, 'must use https'],
  ['credentials in the URL', { API_URL: 'https://user@api.example.com' }, 'API_URL'],
  ['no pin', { API_PUBLIC_KEY_PINS: '' }, 'backup pin'],
  ['one pin twice', { API_PUBLIC_KEY_PINS: `${PINS[0]},${PINS[0]}` }, 'backup pin'],
  ['a malformed pin', { API_PUBLIC_KEY_PINS: `${PINS[0]},abc` }, 'API_PUBLIC_KEY_PINS'],
  ['a client id without a scheme', { GOOGLE_CLIENT_ID_IOS: 'id' }, 'GOOGLE_REDIRECT_SCHEME'],
  ['a flag that is not a boolean', { APPLE_SIGN_IN: 'yes' }, 'APPLE_SIGN_IN'],
])('a release build rejects %s', (_name, overrides, expectedMessage) => {
  expect(() => parseBuildConfig({ ...API, ...overrides }, RELEASE)).toThrow(expectedMessage);
});

test('Android takes its own client id and has no Sign in with Apple', () => {
  const environment = {
    GOOGLE_CLIENT_ID_IOS: 'ios-id',
    GOOGLE_CLIENT_ID_ANDROID: 'android-id',
    GOOGLE_REDIRECT_SCHEME: 'app.mezzala',
    APPLE_SIGN_IN: 'true',
  };
  expect(parseBuildConfig(environment, { platform: 'android', isRelease: true })).toMatchObject({
    google: { clientId: 'android-id' },
    isAppleSignInEnabled: false,
  });
});
