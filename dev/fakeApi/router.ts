import type { Account, ErrorCode, ErrorResponse } from '@data/api/generated';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly retryAfterSec?: number,
  ) {
    super(`${status} ${code}`);
  }
}

export interface PublicRequest<Body> {
  /** The values of the `:name` segments of the route's path. */
  params: Record<string, string>;
  query: URLSearchParams;
  /** The parsed JSON, or the FormData of a multipart request. */
  body: Body;
}

export interface ViewerRequest<Body> extends PublicRequest<Body> {
  viewer: Account;
  token: string;
}

/** A `Response` is sent as it is, undefined as 204 and any other value as JSON. */
type Handler<Request> = (request: Request) => unknown;

export interface Router {
  /** Adds a route that needs a session. Of two matching routes, the one added first is used. */
  addRoute<Body = void>(method: string, path: string, handle: Handler<ViewerRequest<Body>>): void;
  addPublicRoute<Body = void>(
    method: string,
    path: string,
    handle: Handler<PublicRequest<Body>>,
  ): void;
  fetch(url: string, init: RequestInit): Promise<Response>;
}

interface Route {
  method: string;
  pattern: RegExp;
  handle(request: PublicRequest<unknown>, token: string): unknown;
}

async function readBody({ body, headers }: RequestInit): Promise<unknown> {
  if (!body || body instanceof FormData) return body;
  const message = new Response(body, { headers });
  const isMultipart = message.headers.get('Content-Type')?.startsWith('multipart/');
  return isMultipart ? message.formData() : message.json();
}

function createErrorResponse({ status, code, message, retryAfterSec }: ApiError): Response {
  const headers = retryAfterSec ? { 'Retry-After': String(retryAfterSec) } : undefined;
  return Response.json({ code, message } satisfies ErrorResponse, { status, headers });
}

/** `authenticate` throws the `ApiError` for a token without a session. */
export function createRouter(authenticate: (token: string) => Account): Router {
  const routes: Route[] = [];

  function registerRoute(method: string, path: string, handle: Route['handle']): void {
    const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    routes.push({ method, pattern, handle });
  }

  async function handleRequest(url: URL, init: RequestInit): Promise<unknown> {
    const route = routes.find(
      ({ method, pattern }) => method === (init.method ?? 'GET') && pattern.test(url.pathname),
    );
    if (!route) throw new ApiError(404, 'not_found');
    const params = { ...route.pattern.exec(url.pathname)?.groups };
    const token = new Headers(init.headers).get('Authorization')?.replace('Bearer ', '') ?? '';
    return route.handle({ params, query: url.searchParams, body: await readBody(init) }, token);
  }

  return {
    addRoute<Body>(method: string, path: string, handle: Handler<ViewerRequest<Body>>) {
      registerRoute(method, path, (request, token) =>
        handle({ ...(request as PublicRequest<Body>), token, viewer: authenticate(token) }),
      );
    },
    addPublicRoute<Body>(method: string, path: string, handle: Handler<PublicRequest<Body>>) {
      registerRoute(method, path, request => handle(request as PublicRequest<Body>));
    },
    async fetch(url, init) {
      try {
        const result = await handleRequest(new URL(url), init);
        if (result instanceof Response) return result;
        return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
      } catch (error) {
        if (error instanceof ApiError) return createErrorResponse(error);
        throw error;
      }
    },
  };
}
