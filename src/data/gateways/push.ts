export interface PushMessage {
  /** A message replaces a displayed or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  teamId: string;
}

export interface ScheduledMessage extends PushMessage {
  timestampMs: number;
}

export interface PushGateway {
  /** Requests the notification permission. Resolves with whether it is granted. */
  register(): Promise<boolean>;
  /** Calls `listener` when the player opens a notification. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  showLocal(message: PushMessage): Promise<void>;
  /** Replaces every pending local notification with `messages`. */
  replaceScheduled(messages: ScheduledMessage[]): Promise<void>;
}
