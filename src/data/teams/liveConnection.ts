import type { z } from 'zod';

import type { AuthenticateMessage } from '../api/generated';
import type { NetworkGateway, SocketConnection } from '../gateways/network';
import { liveMessageSchema } from './responseSchemas';

export type LiveMessage = z.infer<typeof liveMessageSchema>;

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const READY_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 25 s, so this allows for one that is lost. */
const IDLE_TIMEOUT_MS = 60_000;

export interface LiveHandlers {
  onMessage(message: LiveMessage): void;
  /** Called once when a connection that was ready ends without `close` having been called. */
  onInterrupted(): void;
  /** The server rejected the token. There is no further attempt. */
  onUnauthorized(): void;
}

export interface LiveConnection {
  /** Replaces the socket at once, without waiting for the backoff delay. */
  reconnect(): void;
  /** Closes the socket and stops reconnecting until `reconnect` is called. */
  close(): void;
}

/** Returns null for a message that this version of the app does not know. */
function parseMessage(text: string): LiveMessage | null {
  try {
    return liveMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Keeps one authenticated socket to `/live` open, starting at the first `reconnect`. */
export function createLiveConnection(
  network: NetworkGateway,
  token: string,
  handlers: LiveHandlers,
): LiveConnection {
  let socket: SocketConnection | null = null;
  /** The ready timeout, the idle timeout or the reconnect delay, whichever is running. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isReady = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close(): void {
    const closedSocket = socket;
    clearTimeout(timer);
    socket = null;
    isReady = false;
    closedSocket?.close();
  }

  function handleFailure(): void {
    const wasReady = isReady;
    close();
    const intervalMs = Math.min(
      FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // The jitter keeps phones from reconnecting together after a server restart.
    restartTimer(connect, (intervalMs * (1 + Math.random())) / 2);
    if (wasReady) handlers.onInterrupted();
  }

  function handleText(text: string): void {
    restartTimer(handleFailure, IDLE_TIMEOUT_MS);
    const message = parseMessage(text);
    if (message?.type === 'ready') {
      isReady = true;
      failureCount = 0;
    }
    if (message) handlers.onMessage(message);
  }

  function handleClosure(code: number): void {
    if (code !== UNAUTHORIZED_CLOSE_CODE) return handleFailure();
    close();
    handlers.onUnauthorized();
  }

  function connect(): void {
    const authentication: AuthenticateMessage = { type: 'authenticate', token };
    restartTimer(handleFailure, READY_TIMEOUT_MS);
    // A replaced socket can still emit events, so each handler checks that it is the current one.
    const opened: SocketConnection = network.openSocket(
      `${network.apiUrl.replace(/^http/, 'ws')}/live`,
      {
        onOpen: () => socket === opened && opened.send(JSON.stringify(authentication)),
        onMessage: text => socket === opened && handleText(text),
        onClose: code => socket === opened && handleClosure(code),
      },
    );
    socket = opened;
  }

  return {
    close,
    reconnect() {
      close();
      failureCount = 0;
      connect();
    },
  };
}
