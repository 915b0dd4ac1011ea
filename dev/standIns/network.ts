import type { NetworkGateway } from '@data/gateways/network';
import { ABNORMAL_CLOSURE_CODE } from '@data/gateways/openWebSocket';

import type { Switches } from './switches';

/** The server that a device talks to: the real one or the in-memory fake. */
export type Backend = Pick<NetworkGateway, 'apiUrl' | 'fetch' | 'openSocket'>;

/** Fails as React Native does when no connection can be made. */
export const UNREACHABLE_BACKEND: Backend = {
  apiUrl: 'https://api.mezzala.invalid',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
  openSocket(_url, handlers) {
    void Promise.resolve().then(() => handlers.onClose(ABNORMAL_CLOSURE_CODE));
    return { send: () => undefined, close: () => undefined };
  },
};

/** Connects to `backend` unless the `isOffline` switch is set, which also closes open sockets. */
export function createNetworkStandIn(backend: Backend, switches: Switches): NetworkGateway {
  function getBackend(): Backend {
    return switches.getState().isOffline ? UNREACHABLE_BACKEND : backend;
  }

  function onConnectivityChange(listener: (isOnline: boolean) => void): () => void {
    let wasOffline = switches.getState().isOffline;
    listener(!wasOffline);
    return switches.subscribe(({ isOffline }) => {
      if (isOffline !== wasOffline) {
        wasOffline = isOffline;
        listener(!isOffline);
      }
    });
  }

  return {
    apiUrl: backend.apiUrl,
    fetch: (url, init) => getBackend().fetch(url, init),
    openSocket(url, handlers) {
      let isClosed = false;
      function reportClosure(code: number): void {
        if (!isClosed) {
          isClosed = true;
          unsubscribe();
          handlers.onClose(code);
        }
      }
      const unsubscribe = switches.subscribe(({ isOffline }) => {
        if (isOffline) {
          reportClosure(ABNORMAL_CLOSURE_CODE);
          socket.close();
        }
      });
      const socket = getBackend().openSocket(url, { ...handlers, onClose: reportClosure });
      return socket;
    },
    onConnectivityChange,
  };
}
