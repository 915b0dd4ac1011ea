import type { PushGateway, PushMessage, ScheduledMessage } from '@data/gateways/push';

import { createEmitter, createObservable, type Observable } from './observable';

export interface NotificationState {
  shownMessages: PushMessage[];
  scheduledMessages: ScheduledMessage[];
}

export interface PushStandIn extends PushGateway {
  readonly notifications: Observable<NotificationState>;
  /** Dismisses `message` and reports to the app that the player opened it. */
  openMessage(message: PushMessage): void;
}

/** The notification centre of a preview phone. The panel displays it. */
export function createPushStandIn(): PushStandIn {
  const openings = createEmitter<PushMessage>();
  const notifications = createObservable<NotificationState>({
    shownMessages: [],
    scheduledMessages: [],
  });

  function listOtherMessages(message: PushMessage): PushMessage[] {
    return notifications.getState().shownMessages.filter(({ id }) => id !== message.id);
  }

  return {
    notifications,
    register: async () => true,
    onMessage: openings.subscribe,
    showLocal: async message =>
      notifications.updateState({ shownMessages: [message, ...listOtherMessages(message)] }),
    replaceScheduled: async scheduledMessages => notifications.updateState({ scheduledMessages }),
    openMessage(message) {
      notifications.updateState({ shownMessages: listOtherMessages(message) });
      openings.emit(message);
    },
  };
}
