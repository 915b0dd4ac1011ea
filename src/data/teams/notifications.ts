import { subHours } from 'date-fns';

import type { GoingSession, Notice } from '../api/generated';
import type { PushMessage, ScheduledMessage } from '../gateways/push';
import type { AppThunk } from '../store';
import { teamsApi } from './teamsApi';
import { noticesDequeued, noticeShown, selectLocalState, selectPendingNotices } from './teamsSlice';

export const REMINDER_LEAD_HOURS = 2;

export type MessageText = Pick<PushMessage, 'title' | 'body'>;

/** Whether `message` is about a feed entry. Every other one is about the schedule. */
export function isFeedMessage({ id }: PushMessage): boolean {
  const feedKinds: Notice['kind'][] = ['announcementPosted', 'sessionCancelled'];
  return feedKinds.some(kind => id.startsWith(kind));
}

/**
 * Shows each queued notice once. The server repeats a notice until it is acknowledged, so one whose
 * acknowledgement was lost is recognized by its id and only acknowledged again.
 */
export function showPendingNotices(
  formatNotice: (notice: Notice) => MessageText,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { gateways }) => {
    const notices = selectPendingNotices(getState());
    dispatch(noticesDequeued());
    for (const notice of notices) {
      if (!selectLocalState(getState()).shownNoticeIds.includes(notice.id)) {
        const id = `${notice.kind}-${notice.id}`;
        await gateways.push.showLocal({ ...formatNotice(notice), id, teamId: notice.teamId });
        dispatch(noticeShown(notice.id));
      }
      void dispatch(
        teamsApi.endpoints.acknowledgeNotice.initiate({ noticeId: notice.id }, { track: false }),
      );
    }
  };
}

export function getReminderTimeMs({ startsAt }: { startsAt: string }): number {
  return subHours(startsAt, REMINDER_LEAD_HOURS).getTime();
}

/** One reminder for each session whose reminder time is still ahead. */
export function createReminders(
  sessions: GoingSession[],
  nowMs: number,
  formatReminder: (session: GoingSession) => MessageText,
): ScheduledMessage[] {
  return sessions
    .map(session => ({
      ...formatReminder(session),
      id: `reminder-${session.id}`,
      teamId: session.teamId,
      timestampMs: getReminderTimeMs(session),
    }))
    .filter(({ timestampMs }) => timestampMs > nowMs);
}
