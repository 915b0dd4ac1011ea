import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@data/hooks';
import { scheduleSession } from '@data/teams/commands';
import { createEmptySessionForm, createSessionFormSchema } from '@data/teams/forms';
import { useTeam } from '@data/teams/queries';
import { showToast } from '@ui/shared/components';
import { useGateways } from '@ui/shared/gateways';

import { useDraftForm } from '../../hooks/useDraftForm';
import { DraftFormScreen } from '../DraftFormScreen';
import { SessionFields } from './SessionFields';

export function NewSessionForm({
  teamId,
  onDone,
}: {
  teamId: string;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('teams');
  const { clock } = useGateways();
  const dispatch = useAppDispatch();
  const team = useTeam(teamId);
  const model = useDraftForm({
    kind: 'session',
    key: teamId,
    schema: createSessionFormSchema(clock),
    emptyValues: createEmptySessionForm(clock.now()),
    async onSubmit(id, values) {
      await dispatch(scheduleSession(teamId, id, values));
      onDone();
      showToast('success', t('sessionForm.scheduled', { count: values.occurrenceCount }));
    },
  });
  const count = useWatch({ control: model.form.control, name: 'occurrenceCount' });

  return (
    <DraftFormScreen
      title={t('schedule.new')}
      subtitle={team.status === 'ready' ? team.data.name : undefined}
      submitLabel={t('sessionForm.submit', { count })}
      model={model}
    >
      <SessionFields control={model.form.control} canRepeat />
    </DraftFormScreen>
  );
}
