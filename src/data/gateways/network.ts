export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface NetworkGateway {
  /** The API origin, without a trailing slash. */
  readonly apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): SocketConnection;
  /** Calls `listener` with the current connectivity and on each change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): () => void;
}
