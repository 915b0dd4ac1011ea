import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Clock } from '@data/gateways';
import { createEventQueue } from '@data/gateways/eventQueue';
import type { PushGateway, PushMessage, ScheduledMessage } from '@data/gateways/push';
import { createMutex } from '@data/workers/mutex';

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

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Without the permission, iOS can reject a notification request. Android accepts and hides it. */
async function canPostNotifications(): Promise<boolean> {
  return Platform.OS !== 'ios' || isAuthorized(await notifee.getNotificationSettings());
}

/** Create it while the bundle loads: Android delivers background presses before any render. */
export function createPushGateway(clock: Clock, channelName: string): PushGateway {
  const openings = createEventQueue<PushMessage>();
  const scheduleMutex = createMutex();
  let permissionRequest: Promise<boolean> | undefined;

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

  async function replaceScheduled(messages: ScheduledMessage[]): Promise<void> {
    await notifee.cancelTriggerNotifications();
    if (!(await canPostNotifications())) return;
    await createChannel();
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
  }

  return {
    register() {
      // Android cancels a permission request that starts while another is on the screen.
      permissionRequest ??= notifee
        .requestPermission()
        .then(isAuthorized)
        .finally(() => (permissionRequest = undefined));
      return permissionRequest;
    },
    onMessage: openings.subscribe,
    async showLocal(message) {
      if (!(await canPostNotifications())) return;
      await createChannel();
      await notifee.displayNotification(toNotification(message));
    },
    // An earlier call that is still running would otherwise schedule what a later one cancelled.
    replaceScheduled: messages => scheduleMutex.runExclusive(() => replaceScheduled(messages)),
  };
}
