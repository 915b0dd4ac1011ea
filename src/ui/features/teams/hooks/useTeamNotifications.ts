import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@data/hooks';
import { createReminders, isFeedMessage, showPendingNotices } from '@data/teams/notifications';
import { useGoingSessions } from '@data/teams/queries';
import { selectPendingNotices } from '@data/teams/teamsSlice';
import { showErrorToast } from '@ui/shared/errorToast';
import { useGateways } from '@ui/shared/gateways';

import { formatNotice, formatReminder } from '../notificationText';

function useNotices(): void {
  const dispatch = useAppDispatch();
  const pendingNotices = useAppSelector(selectPendingNotices);
  useEffect(() => {
    if (pendingNotices.length > 0) dispatch(showPendingNotices(formatNotice)).catch(showErrorToast);
  }, [dispatch, pendingNotices]);
}

function useReminders(): void {
  const { clock, push } = useGateways();
  const resource = useGoingSessions();
  const sessions = resource.status === 'ready' ? resource.data : null;

  useEffect(() => {
    if (sessions === null) return undefined;
    let isCurrent = true;
    const scheduleReminders = async (): Promise<void> => {
      if (sessions.length > 0) await push.register();
      // The permission prompt can outlast a newer list or a sign-out.
      if (isCurrent)
        await push.replaceScheduled(createReminders(sessions, clock.now(), formatReminder));
    };
    scheduleReminders().catch(showErrorToast);
    return () => {
      isCurrent = false;
    };
  }, [clock, push, sessions]);
}

function useOpenedNotifications(): void {
  const { push } = useGateways();
  const navigation = useNavigation();
  useEffect(
    () =>
      push.onMessage(message => {
        const subTab = isFeedMessage(message) ? 'feed' : 'schedule';
        navigation.navigate('TeamDetail', { teamId: message.teamId, subTab });
      }),
    [navigation, push],
  );
}

/** Shows notices, keeps reminders scheduled, and opens the team of a pressed notification. */
export function useTeamNotifications(): void {
  useNotices();
  useReminders();
  useOpenedNotifications();
}
