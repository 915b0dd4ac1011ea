import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@data/hooks';
import { postAnnouncement } from '@data/teams/commands';
import { ANNOUNCEMENT_LIMITS, announcementFormSchema } from '@data/teams/forms';
import { useTeam } from '@data/teams/queries';
import { countCodePoints } from '@domain/text';
import { showToast } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { DraftFormScreen } from '../components/DraftFormScreen';
import { FormTextField } from '../components/FormTextField';
import { useDraftForm } from '../hooks/useDraftForm';

export function NewAnnouncementScreen({
  navigation,
  route,
}: ScreenProps<'NewAnnouncement'>): ReactElement {
  const { t } = useTranslation('teams');
  const { teamId } = route.params;
  const dispatch = useAppDispatch();
  const team = useTeam(teamId);
  const model = useDraftForm({
    kind: 'announcement',
    key: teamId,
    schema: announcementFormSchema,
    emptyValues: { body: '' },
    async onSubmit(id, { body }) {
      await dispatch(postAnnouncement(teamId, id, body));
      if (navigation.isFocused()) navigation.goBack();
      showToast('success', t('announcement.posted'));
    },
  });
  const { control } = model.form;
  const length = countCodePoints(useWatch({ control, name: 'body' }).trim());

  return (
    <DraftFormScreen
      title={t('announcement.title')}
      subtitle={team.status === 'ready' ? team.data.name : undefined}
      submitLabel={t('announcement.submit')}
      model={model}
    >
      <FormTextField
        multiline
        autoFocus
        control={control}
        name="body"
        limits={ANNOUNCEMENT_LIMITS}
        label={t('announcement.body')}
        placeholder={t('announcement.placeholder')}
        requiredMessage={t('announcement.required')}
        hint={t('announcement.length', { count: length, max: ANNOUNCEMENT_LIMITS.max })}
      />
    </DraftFormScreen>
  );
}
