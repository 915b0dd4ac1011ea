import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OccurrenceScope, TeamSession } from '@data/api/generated';
import { useAppDispatch } from '@data/hooks';
import { scheduleSession } from '@data/teams/commands';
import {
  createEmptySessionForm,
  createSessionFormSchema,
  toSessionFields,
  toSessionForm,
} from '@data/teams/forms';
import { useSession, useTeam } from '@data/teams/queries';
import { teamsApi } from '@data/teams/teamsApi';
import {
  ConfirmSheet,
  Field,
  RowGroup,
  Screen,
  ScreenHeader,
  showToast,
} from '@ui/shared/components';
import { useGateways } from '@ui/shared/gateways';
import { useDiscardGuard } from '@ui/shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@ui/shared/navigation';

import { DraftFormScreen } from '../components/DraftFormScreen';
import { FormFooter } from '../components/FormFooter';
import { ResourceFallback } from '../components/ResourceFallback';
import { ScopeField } from '../components/schedule/ScopeField';
import { SessionFields } from '../components/schedule/SessionFields';
import { useAction } from '../hooks/useAction';
import { useDraftForm } from '../hooks/useDraftForm';

function NewSession({ teamId, onDone }: { teamId: string; onDone: () => void }): ReactElement {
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

function SessionEditor({
  session,
  onDone,
}: {
  session: TeamSession;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('teams');
  const { clock } = useGateways();
  const [editSession] = teamsApi.useEditSessionMutation();
  const [scope, setScope] = useState<OccurrenceScope>('single');
  const action = useAction();
  const form = useForm({
    resolver: zodResolver(createSessionFormSchema(clock)),
    defaultValues: toSessionForm(session),
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit(values =>
    action.run(async () => {
      // The series stays in its own time zone when it is edited from another one.
      const sessionEdit = { ...toSessionFields(values, session.timeZone), scope };
      await editSession({ sessionId: session.id, sessionEdit }).unwrap();
      guard.allowLeaving();
      onDone();
      showToast('success', t('sessionForm.saved'));
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('session.edit')} />}
      footer={
        <FormFooter
          label={t('sessionForm.save')}
          isBusy={action.isBusy}
          error={action.error}
          onSubmit={submit}
        />
      }
    >
      {session.seriesId !== null && (
        <Field label={t('session.scope')}>
          <RowGroup>
            <ScopeField value={scope} onChange={setScope} />
          </RowGroup>
        </Field>
      )}
      <SessionFields control={form.control} canRepeat={false} />
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
}

function EditSession({
  sessionId,
  onDone,
}: {
  sessionId: string;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('teams');
  const session = useSession(sessionId);
  if (session.status === 'ready') return <SessionEditor session={session.data} onDone={onDone} />;
  return (
    <Screen header={<ScreenHeader title={t('session.edit')} />}>
      <ResourceFallback resource={session} subject="session" skeletonHeights={[72, 72, 360]} />
    </Screen>
  );
}

export function SessionFormScreen({ navigation, route }: ScreenProps<'SessionForm'>): ReactElement {
  const { teamId, sessionId } = route.params;
  function leaveForm(): void {
    if (navigation.isFocused()) navigation.goBack();
  }
  return sessionId ? (
    <EditSession sessionId={sessionId} onDone={leaveForm} />
  ) : (
    <NewSession teamId={teamId} onDone={leaveForm} />
  );
}
