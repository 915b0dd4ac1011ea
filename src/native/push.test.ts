import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createPushGateway } from './push';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOW_MS = 1_000_000;
const MESSAGE = { id: 'notice', title: 'Reds <b> Blues', body: 'Bring a ball', teamId: 'team' };

function createPush() {
  return createPushGateway({ now: () => NOW_MS }, 'Team');
}

beforeEach(() => jest.clearAllMocks());

test('delivers a press that preceded the subscription, once', async () => {
  const push = createPush();
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0];
  await handleEvent({ type: EventType.PRESS, detail: { notification: { data: MESSAGE } } });
  const listener = jest.fn();
  push.onMessage(listener)();
  push.onMessage(listener);
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('ignores a dismissal', async () => {
  const listener = jest.fn();
  createPush().onMessage(listener);
  const [handleEvent] = jest.mocked(notifee.onForegroundEvent).mock.calls[0];
  handleEvent({ type: EventType.DISMISSED, detail: { notification: { data: MESSAGE } } });
  expect(listener).not.toHaveBeenCalled();
});

test("shows a player's markup as text on Android", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await createPush().showLocal(MESSAGE);
  platform.restore();
  expect(jest.mocked(notifee.displayNotification).mock.calls[0][0].title).toBe(
    'Reds &lt;b&gt; Blues',
  );
});

test('schedules the 50 earliest future messages', async () => {
  const messages = Array.from({ length: 60 }, (_, index) => ({
    ...MESSAGE,
    id: String(index),
    timestampMs: NOW_MS + index,
  }));
  await createPush().replaceScheduled([...messages].reverse());
  const scheduledIds = jest
    .mocked(notifee.createTriggerNotification)
    .mock.calls.map(([{ id }]) => id);
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(scheduledIds).toEqual(messages.slice(1, 51).map(({ id }) => id));
});

test('posts nothing on iOS without the permission', async () => {
  const denial = { authorizationStatus: AuthorizationStatus.DENIED } as never;
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValueOnce(denial)
    .mockResolvedValueOnce(denial);
  const push = createPush();
  await push.showLocal(MESSAGE);
  await push.replaceScheduled([{ ...MESSAGE, timestampMs: NOW_MS + 1 }]);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('concurrent registrations share one permission request', async () => {
  const push = createPush();
  expect(await Promise.all([push.register(), push.register()])).toEqual([true, true]);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  await push.register();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(2);
});

test('a later replacement cancels what a concurrent earlier one schedules', async () => {
  const push = createPush();
  await Promise.all([
    push.replaceScheduled([{ ...MESSAGE, timestampMs: NOW_MS + 1 }]),
    push.replaceScheduled([]),
  ]);
  const [creationOrder] = jest.mocked(notifee.createTriggerNotification).mock.invocationCallOrder;
  const [, cancellationOrder] = jest.mocked(notifee.cancelTriggerNotifications).mock
    .invocationCallOrder;
  expect(cancellationOrder).toBeGreaterThan(creationOrder);
});
