import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer, TeamSession } from '@data/api/generated';
import { useAppDispatch } from '@data/hooks';
import { answerSession } from '@data/teams/commands';
import { ConfirmSheet, SegmentedControl } from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/errorToast';
import { useGateways } from '@ui/shared/gateways';

import { formatDayAndTime } from '../../format';

const ANSWERS: Answer[] = ['going', 'maybe', 'no'];

export function RsvpControl({
  session,
  isOffline,
}: {
  session: TeamSession;
  isOffline: boolean;
}): ReactElement {
  const { t } = useTranslation('teams');
  const { push } = useGateways();
  const dispatch = useAppDispatch();
  const [sentAnswer, setSentAnswer] = useState<Answer | null>(null);
  const [answerToConfirm, setAnswerToConfirm] = useState<Answer | null>(null);
  const { counts, viewerAnswer, viewerWaitingPosition } = session;

  async function sendAnswer(answer: Answer): Promise<void> {
    setAnswerToConfirm(null);
    setSentAnswer(answer);
    await dispatch(answerSession(session.id, answer)).catch(showErrorToast);
    setSentAnswer(null);
    // These answers subscribe the player to reminders and cancellation notices.
    if (answer !== 'no') await push.register().catch(showErrorToast);
  }

  function selectAnswer(answer: Answer): void {
    if (sentAnswer !== null || answer === viewerAnswer) return;
    // The slot is reassigned to the waiting list immediately, which cannot be undone.
    const releasesSlot =
      viewerAnswer === 'going' && viewerWaitingPosition === null && counts.waiting > 0;
    if (releasesSlot) setAnswerToConfirm(answer);
    else void sendAnswer(answer);
  }

  return (
    <>
      <SegmentedControl
        label={t('session.answerGroup', {
          title: session.title,
          when: formatDayAndTime(session.startsAt),
        })}
        options={ANSWERS.map(value => ({
          value,
          label: `${t(`answer.${value}`)} ${counts[value]}`,
        }))}
        value={sentAnswer ?? viewerAnswer}
        isDisabled={isOffline}
        onChange={selectAnswer}
      />
      {answerToConfirm !== null && (
        <ConfirmSheet
          isVisible
          title={t('session.releaseSlotTitle')}
          body={t('session.releaseSlotBody')}
          confirmLabel={t('session.releaseSlotConfirm')}
          cancelLabel={t('session.releaseSlotCancel')}
          onConfirm={() => sendAnswer(answerToConfirm)}
          onClose={() => setAnswerToConfirm(null)}
        />
      )}
    </>
  );
}
