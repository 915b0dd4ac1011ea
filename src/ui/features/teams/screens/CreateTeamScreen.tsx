import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@data/hooks';
import { createTeam } from '@data/teams/commands';
import { MAX_MEMBER_COUNT, teamFormSchema } from '@data/teams/forms';
import { NEW_TEAM_KEY } from '@data/teams/teamsSlice';
import { ListRow, RowGroup } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { DraftFormScreen } from '../components/DraftFormScreen';
import { TeamNameField } from '../components/TeamNameField';
import { useDraftForm } from '../hooks/useDraftForm';

export function CreateTeamScreen({ navigation }: ScreenProps<'CreateTeam'>): ReactElement {
  const { t } = useTranslation('teams');
  const dispatch = useAppDispatch();
  const model = useDraftForm({
    kind: 'team',
    key: NEW_TEAM_KEY,
    schema: teamFormSchema,
    emptyValues: { name: '' },
    async onSubmit(id, { name }) {
      await dispatch(createTeam(id, name));
      if (navigation.isFocused())
        navigation.replace('TeamDetail', { teamId: id, subTab: 'schedule' });
    },
  });

  return (
    <DraftFormScreen title={t('create.title')} submitLabel={t('create.submit')} model={model}>
      <TeamNameField control={model.form.control} onSubmit={model.submit} />
      <RowGroup>
        <ListRow
          icon="dialpad"
          title={t('create.inviteTitle')}
          subtitle={t('create.inviteBody', { count: MAX_MEMBER_COUNT })}
        />
        <ListRow
          icon="calendar-check-outline"
          title={t('create.scheduleTitle')}
          subtitle={t('create.scheduleBody')}
        />
        <ListRow
          icon="podium"
          title={t('create.scoreboardTitle')}
          subtitle={t('create.scoreboardBody')}
        />
      </RowGroup>
    </DraftFormScreen>
  );
}
