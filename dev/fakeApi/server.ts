import type { Account, LiveMessage, StoredMatch } from '@data/api/generated';
import type { Clock } from '@data/gateways';
import type { SocketConnection, SocketHandlers } from '@data/gateways/network';

import type { MailMessage } from '../devRoutes';
import { ApiError, createRouter, type Router } from './router';

const TOKEN_REJECTED_CLOSE_CODE = 4401;

export interface BackedUpMatch {
  match: StoredMatch;
  recordingBytes: ArrayBuffer;
  /** The revision of the last edit that changed the visibility, or 0. */
  visibilityRevision: number;
}

/** The matches of one account. */
export interface Backup {
  revision: number;
  matches: Map<string, BackedUpMatch>;
  /** Revisions by match id. */
  tombstones: Map<string, number>;
}

export interface ServerEvents {
  /** A match was uploaded, edited or deleted. */
  matchesChanged: ((accountId: string) => void)[];
  /** Called while the account still exists. */
  accountDeleting: ((accountId: string) => void)[];
  socketAuthenticated: ((accountId: string) => void)[];
}

/** The state that every group of routes shares. */
export class FakeServer {
  readonly router: Router = createRouter(token => this.authenticate(token));
  readonly accounts = new Map<string, Account>();
  /** Account ids by session token. */
  readonly sessions = new Map<string, string>();
  /** Session tokens by socket ticket. The fake's tickets do not expire. */
  readonly tickets = new Map<string, string>();
  readonly backups = new Map<string, Backup>();
  readonly mailbox: MailMessage[] = [];
  readonly listeners: ServerEvents = {
    matchesChanged: [],
    accountDeleting: [],
    socketAuthenticated: [],
  };
  /** Session tokens by open, authenticated socket. */
  private readonly sockets = new Map<SocketHandlers, string>();

  constructor(readonly clock: Clock) {}

  emitEvent(name: keyof ServerEvents, accountId: string): void {
    for (const listener of this.listeners[name]) listener(accountId);
  }

  getBackup(accountId: string): Backup {
    const backup = this.backups.get(accountId) ?? {
      revision: 0,
      matches: new Map(),
      tombstones: new Map(),
    };
    this.backups.set(accountId, backup);
    return backup;
  }

  sendMail(mail: Omit<MailMessage, 'sentAt'>): void {
    this.mailbox.push({ ...mail, sentAt: new Date(this.clock.now()).toISOString() });
  }

  /** Creates the account of `email` if it has none, and returns a new session. */
  startSession(email: string): { token: string; account: Account } {
    const existingAccount = [...this.accounts.values()].find(account => account.email === email);
    const account = existingAccount ?? { id: crypto.randomUUID(), email, profile: null };
    const token = crypto.randomUUID();
    this.accounts.set(account.id, account);
    this.sessions.set(token, account.id);
    return { token, account };
  }

  revokeSession(token: string): void {
    this.sessions.delete(token);
    this.closeRejectedSockets();
  }

  deleteAccount(accountId: string): void {
    this.emitEvent('accountDeleting', accountId);
    this.accounts.delete(accountId);
    this.backups.delete(accountId);
    this.closeRejectedSockets();
  }

  /** Delivers `message` to each open socket of the account, after the current request's handler. */
  sendLiveMessage(accountId: string, message: LiveMessage): void {
    const text = JSON.stringify(message);
    for (const [socket, token] of this.sockets) {
      if (this.sessions.get(token) !== accountId) continue;
      queueMicrotask(() => this.sockets.has(socket) && socket.onMessage(text));
    }
  }

  openSocket(socket: SocketHandlers): SocketConnection {
    queueMicrotask(() => socket.onOpen());
    return {
      send: text => {
        const token = this.tickets.get(JSON.parse(text).ticket) ?? '';
        this.sockets.set(socket, token);
        const account = this.findAccount(token);
        if (!account) return this.closeRejectedSockets();
        queueMicrotask(() => socket.onMessage(JSON.stringify({ type: 'ready' })));
        this.emitEvent('socketAuthenticated', account.id);
      },
      close: () => void this.sockets.delete(socket),
    };
  }

  private findAccount(token: string): Account | undefined {
    return this.accounts.get(this.sessions.get(token) ?? '');
  }

  private authenticate(token: string): Account {
    const account = this.findAccount(token);
    if (account) return account;
    throw new ApiError(401, this.sessions.has(token) ? 'account_deleted' : 'unauthorized');
  }

  private closeRejectedSockets(): void {
    for (const [socket, token] of this.sockets) {
      if (this.findAccount(token)) continue;
      this.sockets.delete(socket);
      queueMicrotask(() => socket.onClose(TOKEN_REJECTED_CLOSE_CODE));
    }
  }
}
