import type { z } from 'zod';

import type { AuthenticateMessage } from '../api/generated';
import type { NetworkGateway, SocketConnection } from '../gateways/network';
import { liveMessageSchema } from './responseSchemas';

export type LiveMessage = z.infer<typeof liveMessageSchema>;

const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const READY_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 25 s, so this allows for one that is lost. */
const IDLE_TIMEOUT_MS = 60_000;

export interface LiveOptions {
  network: Pick<NetworkGateway, 'apiUrl' | 'openSocket'>;
  /** Called for each attempt, because a ticket expires within seconds. */
  fetchTicket(): Promise<string>;
  onMessage(message: LiveMessage): void;
  /** Called once when a connection that was ready ends without `close` having been called. */
  onInterrupted(): void;
}

export interface LiveConnection {
  /** Replaces the socket at once, without waiting for the backoff delay. */
  reconnect(): void;
  /** Closes the socket and stops reconnecting until `reconnect` is called. */
  close(): void;
}

interface Attempt {
  socket?: SocketConnection;
  isReady?: boolean;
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
export function createLiveConnection({ network, ...options }: LiveOptions): LiveConnection {
  /** A replaced attempt can still emit events, so each handler checks that its own is current. */
  let currentAttempt: Attempt | null = null;
  /** The ready timeout, the idle timeout or the reconnect delay, whichever is running. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close(): void {
    const socket = currentAttempt?.socket;
    clearTimeout(timer);
    currentAttempt = null;
    socket?.close();
  }

  function handleFailure(attempt: Attempt): void {
    if (attempt !== currentAttempt) return;
    close();
    const intervalMs = Math.min(
      FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // The jitter keeps phones from reconnecting together after a server restart.
    restartTimer(connect, (intervalMs * (1 + Math.random())) / 2);
    if (attempt.isReady) options.onInterrupted();
  }

  function handleText(attempt: Attempt, text: string): void {
    if (attempt !== currentAttempt) return;
    restartTimer(() => handleFailure(attempt), IDLE_TIMEOUT_MS);
    const message = parseMessage(text);
    if (message?.type === 'ready') {
      attempt.isReady = true;
      failureCount = 0;
    }
    if (message) options.onMessage(message);
  }

  function openSocket(attempt: Attempt, ticket: string): void {
    if (attempt !== currentAttempt) return;
    const authentication: AuthenticateMessage = { type: 'authenticate', ticket };
    restartTimer(() => handleFailure(attempt), READY_TIMEOUT_MS);
    attempt.socket = network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen() {
        if (attempt === currentAttempt) attempt.socket?.send(JSON.stringify(authentication));
      },
      onMessage: text => handleText(attempt, text),
      onClose: () => handleFailure(attempt),
    });
  }

  function connect(): void {
    const attempt: Attempt = {};
    currentAttempt = attempt;
    options
      .fetchTicket()
      .then(ticket => openSocket(attempt, ticket))
      .catch(() => handleFailure(attempt));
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
