import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Clock } from '@data/gateways';
import { createEventQueue } from '@data/gateways/eventQueue';
import type { PushGateway, PushMessage } from '@data/gateways/push';

const CHANNEL_ID = 'team';
/** iOS keeps at most 64 pending notifications and Android's notifee at most 50. */
const MAX_SCHEDULED_COUNT = 50;

/** Android's notifee renders the title and the body as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

function toNotification({ id, title, body, teamId }: PushMessage): Notification {
  return {
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { id, title, body, teamId },
    // Without `pressAction`, a press does not open the app.
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

/** Create it while the bundle loads: Android delivers background presses before any render. */
export function createPushGateway(clock: Clock, channelName: string): PushGateway {
  const openings = createEventQueue<PushMessage>();

  function publishOpening(notification: Notification | undefined): void {
    if (notification?.data) {
      openings.publish(notification.data as unknown as PushMessage);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      publishOpening(detail.notification);
    }
  }

  function createChannel(): Promise<string> {
    return notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports a launching press as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(launch => publishOpening(launch?.notification));
  }

  return {
    async register() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    onMessage: openings.subscribe,
    async showLocal(message) {
      await createChannel();
      await notifee.displayNotification(toNotification(message));
    },
    async replaceScheduled(messages) {
      await createChannel();
      await notifee.cancelTriggerNotifications();
      const upcomingMessages = messages
        .filter(({ timestampMs }) => timestampMs > clock.now())
        .sort((first, second) => first.timestampMs - second.timestampMs)
        .slice(0, MAX_SCHEDULED_COUNT);
      for (const message of upcomingMessages) {
        await notifee.createTriggerNotification(toNotification(message), {
          type: TriggerType.TIMESTAMP,
          timestamp: message.timestampMs,
          // An inexact alarm fires in Doze mode and needs no permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },
  };
}
