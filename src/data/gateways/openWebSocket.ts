import type { SocketConnection, SocketHandlers } from './network';

/** The close code of a connection that ended without a close frame (RFC 6455). */
export const ABNORMAL_CLOSURE_CODE = 1006;

/** Adapts the standard WebSocket. A failed connection is reported by `onClose` alone. */
export function openWebSocket(url: string, handlers: SocketHandlers): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = event => handlers.onClose(event.code);
  return { send: text => socket.send(text), close: () => socket.close() };
}
