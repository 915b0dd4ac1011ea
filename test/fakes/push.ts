import type { PushGateway, PushMessage, ScheduledMessage } from '@data/gateways/push';
import { createEmitter } from '@dev/standIns/observable';

export interface FakePush extends PushGateway {
  /** The answer to the permission prompt. */
  isGranted: boolean;
  registerCount: number;
  /** Every argument of `showLocal`, in order. */
  shownMessages: PushMessage[];
  scheduledMessages: ScheduledMessage[];
  /** Simulates the player opening a notification. */
  emitMessage(message: PushMessage): void;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  const push: FakePush = {
    isGranted: true,
    registerCount: 0,
    shownMessages: [],
    scheduledMessages: [],
    emitMessage: messages.emit,
    onMessage: messages.subscribe,
    async register() {
      push.registerCount += 1;
      return push.isGranted;
    },
    async showLocal(message) {
      push.shownMessages.push(message);
    },
    async replaceScheduled(scheduledMessages) {
      push.scheduledMessages = scheduledMessages;
    },
  };
  return push;
}
