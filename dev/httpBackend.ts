import { openWebSocket } from '@data/gateways/openWebSocket';

import type { Backend } from './standIns/network';

export function createHttpBackend(apiUrl: string): Backend {
  return { apiUrl, fetch: (url, init) => fetch(url, init), openSocket: openWebSocket };
}
