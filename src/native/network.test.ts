import NetInfo from '@react-native-community/netinfo';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

import { createNetworkGateway } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-ssl-public-key-pinning', () => ({ initializeSslPinning: jest.fn() }));

const API = {
  url: 'https://api.example.com',
  hostname: 'api.example.com',
  publicKeyPins: ['current', 'backup'],
};
const SOCKET_URL = 'wss://api.example.com/live';
const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(initializeSslPinning).mockResolvedValue();
  Object.assign(globalThis, { fetch: jest.fn(), WebSocket: jest.fn() });
});

test('sends a request only once pinning is active', async () => {
  let finishPinning = () => {};
  jest
    .mocked(initializeSslPinning)
    .mockReturnValue(new Promise(resolve => (finishPinning = resolve)));
  const response = createNetworkGateway(API).fetch(API.url, {});
  await flushPromises();
  expect(initializeSslPinning).toHaveBeenCalledWith({
    'api.example.com': { publicKeyHashes: ['current', 'backup'] },
  });
  expect(fetch).not.toHaveBeenCalled();

  finishPinning();
  await response;
  expect(fetch).toHaveBeenCalledWith(API.url, {});
});

test('connects to nothing after pinning has failed', async () => {
  jest.mocked(initializeSslPinning).mockRejectedValue(new Error('invalid pin'));
  const network = createNetworkGateway(API);
  network.openSocket(SOCKET_URL, handlers);
  await expect(network.fetch(API.url, {})).rejects.toThrow('invalid pin');
  await flushPromises();
  expect(fetch).not.toHaveBeenCalled();
  expect(WebSocket).not.toHaveBeenCalled();
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test('a build without a server fails like an offline phone', async () => {
  await expect(createNetworkGateway(null).fetch('/me', {})).rejects.toThrow(
    'Network request failed',
  );
});

test('does not open a socket that was closed while it waited for pinning', async () => {
  const network = createNetworkGateway(API);
  network.openSocket(SOCKET_URL, handlers).close();
  network.openSocket(`${SOCKET_URL}?second`, handlers);
  await flushPromises();
  expect(jest.mocked(WebSocket).mock.calls).toEqual([[`${SOCKET_URL}?second`]]);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkGateway(API).onConnectivityChange(listener);
  jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({ isConnected } as never);
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
