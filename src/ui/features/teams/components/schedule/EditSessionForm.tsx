import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OccurrenceScope, TeamSession } from '@data/api/generated';
import { createSessionFormSchema, toSessionFields, toSessionForm } from '@data/teams/forms';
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

import { useAction } from '../../hooks/useAction';
import { FormFooter } from '../FormFooter';
import { ScopeField } from './ScopeField';
import { SessionFields } from './SessionFields';

export function EditSessionForm({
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
        <Field
          label={t('session.scope')}
          hint={scope === 'following' ? t('sessionForm.followingHint') : undefined}
        >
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
