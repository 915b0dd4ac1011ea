import type { Backend } from '@dev/standIns/network';

/** Answers a request in place of the server. `forward` sends the request on to the server. */
export type Fault = (forward: () => Promise<Response>, signal: AbortSignal) => Promise<Response>;

export interface HeldRequest {
  /** Resolves when a request is being held. */
  reached: Promise<void>;
  release(): void;
}

/** The server processes the request, but its response never arrives. */
export const loseResponse: Fault = async forward => {
  await forward();
  throw new TypeError('Network request failed');
};

export const refuseConnection: Fault = () =>
  Promise.reject(new TypeError('Network request failed'));

export function respondWithError(status: number, code: string): Fault {
  return async () => Response.json({ code, message: code }, { status });
}

/** `route` is a method and a path, in which `*` stands for any text. */
function isRoute(route: string, request: string) {
  return new RegExp(`^${route.replaceAll('*', '.*')}$`).test(request);
}

/** One phone's connection to `backend`. Sockets never open, so a phone syncs only on request. */
export function createFaultyBackend(backend: Backend) {
  const faults = new Map<string, Fault>();
  /** Each request as its method and path. */
  const requests: string[] = [];

  /** Holds the next request of `route`, before or after the server has processed it. */
  function holdRequest(route: string, stage: 'beforeServer' | 'afterServer'): HeldRequest {
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    const reached = new Promise<void>(resolveReached => {
      faults.set(route, async (forward, signal) => {
        faults.delete(route);
        const response = stage === 'afterServer' ? await forward() : null;
        await new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('Aborted')));
          void released.then(resolve);
          resolveReached();
        });
        return response ?? forward();
      });
    });
    return { reached, release };
  }

  return {
    apiUrl: backend.apiUrl,
    requests,
    holdRequest,
    /** Applies `fault` to every request of `route` until `clearFaults`. */
    setFault: (route: string, fault: Fault) => void faults.set(route, fault),
    clearFaults: () => faults.clear(),
    listRequests: (route: string) => requests.filter(request => isRoute(route, request)),
    openSocket: () => ({ send: () => undefined, close: () => undefined }),
    fetch(url: string, init: RequestInit) {
      const request = `${init.method ?? 'GET'} ${new URL(url).pathname}`;
      requests.push(request);
      const forward = () => backend.fetch(url, init);
      const [, fault] = [...faults].find(([route]) => isRoute(route, request)) ?? [];
      return fault ? fault(forward, init.signal!) : forward();
    },
  };
}
