import type { GoingSession, Notice } from '@data/api/generated';
import type { MessageText } from '@data/teams/notifications';
import { i18next } from '@ui/shared/i18n';

import { formatDayAndTime, formatTime, joinParts } from './format';

const t = i18next.getFixedT(null, 'teams');

export function formatNotice({
  kind,
  teamName,
  subject,
  startsAt,
  occurrenceCount,
}: Notice): MessageText {
  const text = t(`notice.${kind}`, { subject, when: startsAt ? formatDayAndTime(startsAt) : '' });
  return {
    title: teamName,
    body: occurrenceCount > 1 ? t('notice.laterWeeks', { text, count: occurrenceCount }) : text,
  };
}

export function formatReminder({ title, startsAt, teamName, location }: GoingSession): MessageText {
  return {
    title: t('notice.reminderTitle', { title, time: formatTime(startsAt) }),
    body: joinParts(teamName, location),
  };
}
