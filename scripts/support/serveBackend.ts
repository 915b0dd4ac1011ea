import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { WebSocketServer, type WebSocket } from 'ws';

import { ABNORMAL_CLOSURE_CODE } from '@data/gateways/openWebSocket';
import type { Backend } from '@dev/standIns/network';

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

async function forwardRequest(
  backend: Backend,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { origin = '' } = request.headers;
  if (LOOPBACK_ORIGIN.test(origin)) {
    response.setHeader('Access-Control-Allow-Origin', origin);
    response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
  }
  if (request.method === 'OPTIONS') {
    response.writeHead(204).end();
    return;
  }
  const body = new Uint8Array(await buffer(request));
  const result = await backend.fetch(backend.apiUrl + request.url, {
    method: request.method,
    headers: request.headers as Record<string, string>,
    body: body.length > 0 ? body : undefined,
  });
  const resultBody = Buffer.from(await result.arrayBuffer());
  response.writeHead(result.status, Object.fromEntries(result.headers)).end(resultBody);
}

function forwardSocket(backend: Backend, client: WebSocket, request: IncomingMessage): void {
  const socket = backend.openSocket(backend.apiUrl + request.url, {
    onOpen: () => client.on('message', data => socket.send(String(data))),
    onMessage: text => client.send(text),
    onClose: code => (code === ABNORMAL_CLOSURE_CODE ? client.terminate() : client.close(code)),
  });
  client.on('close', () => socket.close());
}

/** Exposes an in-process `backend` on loopback, so that its state outlives a page reload. */
export async function serveBackend(backend: Backend, port: number): Promise<Server> {
  const server = createServer((request, response) => {
    forwardRequest(backend, request, response).catch((error: unknown) => {
      console.error(error);
      response.writeHead(500).end();
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  new WebSocketServer({ server }).on('connection', (client, request) =>
    forwardSocket(backend, client, request),
  );
  return server;
}
