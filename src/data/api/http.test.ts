import type { NetworkGateway } from '../gateways/network';
import { REQUEST_TIMEOUT_MS, sendRequest, type HttpRequest } from './http';

afterEach(() => jest.useRealTimers());

function sendTo(fetch: NetworkGateway['fetch'], request: HttpRequest = { url: '/me' }) {
  const network = { apiUrl: 'https://api.mezzala.invalid', fetch } as NetworkGateway;
  return sendRequest(network, request, { token: 'secret' });
}

test('the token is sent as a bearer header', async () => {
  const fetch = jest.fn(async (_url: string, _init: RequestInit) => Response.json({}));
  await sendTo(fetch);
  expect(fetch.mock.calls[0][1].headers).toEqual({ Authorization: 'Bearer secret' });
});

test('query values are encoded, and absent ones are omitted', async () => {
  const fetch = jest.fn(async (_url: string) => Response.json({}));
  await sendTo(fetch, {
    url: '/feed',
    params: { cursor: 'a+b=&', offset: 0, a: null, b: undefined },
  });
  expect(fetch.mock.calls[0][0]).toBe(
    'https://api.mezzala.invalid/feed?cursor=a%2Bb%3D%26&offset=0',
  );
});

test('a request times out after 10 seconds', async () => {
  jest.useFakeTimers();
  const result = sendTo(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal!.addEventListener('abort', reject)),
  );
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ code: 'request_timeout' });
  expect(REQUEST_TIMEOUT_MS).toBe(10_000);
});

test('an error response gives its code, status and Retry-After', async () => {
  const response = Response.json(
    { code: 'join_locked', message: 'Locked' },
    { status: 429, headers: { 'Retry-After': '900' } },
  );
  await expect(sendTo(async () => response)).rejects.toMatchObject({
    code: 'join_locked',
    status: 429,
    retryAfterSec: 900,
  });
});

test("a proxy's 401 page is a server error, which ends no session", async () => {
  await expect(sendTo(async () => new Response('<html>', { status: 401 }))).rejects.toMatchObject({
    code: 'server_error',
  });
});

test('a 200 response that is not JSON is invalid', async () => {
  await expect(sendTo(async () => new Response('<html>'))).rejects.toMatchObject({
    code: 'invalid_response',
  });
});
