import type { Clock } from '@data/gateways';

import type { Backend } from '../standIns/network';
import { registerAuthRoutes } from './auth';
import { registerDevRoutes } from './devRoutes';
import { registerMatchRoutes } from './matches';
import { FakeServer } from './server';
import { registerTeamRoutes } from './teams';

export interface FakeApi extends Backend {
  /** The stored data, for tests to read and to prepare. */
  server: FakeServer;
}

/** An in-memory server. The suite in test/contract holds it to the behaviour of the real one. */
export function createFakeApi({ clock }: { clock: Clock }): FakeApi {
  const server = new FakeServer(clock);
  registerAuthRoutes(server);
  registerMatchRoutes(server);
  registerTeamRoutes(server);
  registerDevRoutes(server);
  return {
    server,
    apiUrl: 'https://api.mezzala.invalid',
    fetch: server.router.fetch,
    openSocket: (_url, handlers) => server.openSocket(handlers),
  };
}
