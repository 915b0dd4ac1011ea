import { z } from 'zod';

import { DataError, type ErrorCode } from '../errors';
import type { NetworkGateway } from '../gateways/network';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface HttpRequest {
  /** The path, starting with a slash. */
  url: string;
  method?: string;
  /** Null and undefined values are omitted. */
  params?: Record<string, string | number | boolean | null | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  binaryBody?: { contentType: string; bytes: Uint8Array<ArrayBuffer> };
  responseType?: 'json' | 'bytes';
}

export interface RequestOptions {
  token: string | null;
  signal?: AbortSignal;
}

// A later server can send a code that this release does not know. It gets the generic message.
const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

function buildQueryString(params: HttpRequest['params'] = {}): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function buildRequestInit(request: HttpRequest, token: string | null): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const init: RequestInit = { method: request.method ?? 'GET', headers };
  if (request.binaryBody) {
    headers['Content-Type'] = request.binaryBody.contentType;
    init.body = request.binaryBody.bytes;
  } else if (request.body !== undefined) {
    headers['Content-Type'] = 'application/json';
    init.body = JSON.stringify(request.body);
  }
  return init;
}

function parseErrorResponse(response: Response, text: string): DataError {
  const { status } = response;
  const retryAfterSec = Number(response.headers.get('Retry-After')) || undefined;
  try {
    const { code, message } = errorResponseSchema.parse(JSON.parse(text));
    return new DataError(code as ErrorCode, message, { status, retryAfterSec });
  } catch (cause) {
    // A proxy in front of the server answered.
    return new DataError('server_error', `HTTP ${status}`, { status, retryAfterSec, cause });
  }
}

async function readResponse(response: Response, request: HttpRequest): Promise<unknown> {
  if (!response.ok) throw parseErrorResponse(response, await response.text());
  if (request.responseType === 'bytes') return new Uint8Array(await response.arrayBuffer());
  const text = await response.text();
  try {
    return text === '' ? null : JSON.parse(text);
  } catch (cause) {
    throw new DataError('invalid_response', `${request.url} did not return JSON`, { cause });
  }
}

/**
 * The app's only call of `fetch`. The timeout includes reading the body.
 * Resolves with the parsed body, or null for an empty one. Rejects with a `DataError`.
 */
export async function sendRequest(
  network: NetworkGateway,
  request: HttpRequest,
  { token, signal }: RequestOptions,
): Promise<unknown> {
  if (signal?.aborted) throw new DataError('network_error', `${request.url} was aborted`);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await network.fetch(
      network.apiUrl + request.url + buildQueryString(request.params),
      { ...buildRequestInit(request, token), signal: controller.signal },
    );
    return await readResponse(response, request);
  } catch (cause) {
    if (cause instanceof DataError) throw cause;
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    const code = isTimeout ? 'request_timeout' : 'network_error';
    throw new DataError(code, `No response for ${request.url}`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
