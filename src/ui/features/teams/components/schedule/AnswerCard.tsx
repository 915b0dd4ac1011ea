import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamSession } from '@data/api/generated';
import { getReminderTimeMs, REMINDER_LEAD_HOURS } from '@data/teams/notifications';
import { countFreeSlots, isSessionOpen } from '@data/teams/sessionState';
import { Banner, Card, Field } from '@ui/shared/components';

import { formatRank } from '../../format';
import { RsvpControl } from './RsvpControl';

interface AnswerCardProps {
  session: TeamSession;
  nowMs: number;
  isOffline: boolean;
}

/** The viewer's answer, or the reason why the session takes none. */
export function AnswerCard({ session, nowMs, isOffline }: AnswerCardProps): ReactElement {
  const { t } = useTranslation('teams');
  if (session.cancelled)
    return <Banner tone="danger" icon="calendar-remove" title={t('session.cancelledBanner')} />;
  if (!isSessionOpen(session, nowMs))
    return <Banner tone="neutral" icon="whistle-outline" title={t('session.closed')} />;

  const { viewerAnswer, viewerWaitingPosition } = session;
  function getHint(): string | undefined {
    if (viewerAnswer !== 'going')
      return countFreeSlots(session) === 0 ? t('session.fullHint') : undefined;
    const hasReminder = viewerWaitingPosition === null && getReminderTimeMs(session) > nowMs;
    return hasReminder ? t('session.reminderHint', { count: REMINDER_LEAD_HOURS }) : undefined;
  }

  return (
    <Card>
      <Field label={t('session.yourAnswer')} hint={getHint()}>
        <RsvpControl session={session} isOffline={isOffline} />
      </Field>
      {viewerWaitingPosition !== null && (
        <Banner
          icon="timer-sand"
          title={t('session.waitingPosition', { rank: formatRank(viewerWaitingPosition) })}
          body={t('session.waitingHint')}
        />
      )}
    </Card>
  );
}
