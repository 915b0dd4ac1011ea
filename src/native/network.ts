import NetInfo from '@react-native-community/netinfo';
import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';

import type { NetworkGateway, SocketConnection, SocketHandlers } from '@data/gateways/network';
import { ABNORMAL_CLOSURE_CODE, openWebSocket } from '@data/gateways/openWebSocket';

import type { ApiConfig } from './config';

async function prepareTransport(api: ApiConfig | null): Promise<void> {
  if (api === null) {
    throw new TypeError('Network request failed: this build has no API_URL');
  }
  if (api.publicKeyPins.length > 0) {
    await initializeSslPinning({ [api.hostname]: { publicKeyHashes: api.publicKeyPins } });
  }
}

/** Nothing is sent before pinning is active, or after its initialization has failed. */
export function createNetworkGateway(api: ApiConfig | null): NetworkGateway {
  // By default NetInfo probes a Google server on iOS. The app needs only the link state.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let preparation: Promise<void> | undefined;

  function waitForTransport(): Promise<void> {
    preparation ??= prepareTransport(api);
    return preparation;
  }

  function openSocket(url: string, handlers: SocketHandlers): SocketConnection {
    let socket: SocketConnection | undefined;
    let isClosed = false;
    waitForTransport()
      .then(() => {
        if (isClosed) {
          handlers.onClose(ABNORMAL_CLOSURE_CODE);
        } else {
          socket = openWebSocket(url, handlers);
        }
      })
      .catch(() => handlers.onClose(ABNORMAL_CLOSURE_CODE));
    return {
      send(text) {
        if (socket === undefined) {
          throw new Error('send was called before onOpen');
        }
        socket.send(text);
      },
      close() {
        isClosed = true;
        socket?.close();
      },
    };
  }

  return {
    apiUrl: api?.url ?? '',
    async fetch(url, init) {
      await waitForTransport();
      return fetch(url, init);
    },
    openSocket,
    // `isConnected` is null while unknown, in which case a request is worth trying.
    onConnectivityChange: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
