import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@data/api/generated';
import { useTeams } from '@data/teams/queries';
import type { ReadyResource } from '@data/teams/resources';
import { Button, EmptyState, ListRow, RowGroup, Screen, TabHeader } from '@ui/shared/components';

import { OfflineBanner } from '../components/OfflineBanner';
import { ResourceFallback } from '../components/ResourceFallback';
import { TeamCard } from '../components/TeamCard';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { getInitialSubTab } from '../initialSubTab';

function TeamList({ teams }: { teams: ReadyResource<Team[]> }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const openJoinForm = (): void => navigation.navigate('JoinTeam');
  const openCreateForm = (): void => navigation.navigate('CreateTeam');

  if (teams.data.length === 0) {
    return (
      <EmptyState icon="account-group" title={t('list.emptyTitle')} body={t('list.emptyBody')}>
        <Button icon="dialpad" label={t('list.join')} onPress={openJoinForm} />
        <Button variant="secondary" icon="plus" label={t('list.create')} onPress={openCreateForm} />
      </EmptyState>
    );
  }
  return (
    <>
      {teams.data.map(team => (
        <TeamCard
          key={team.id}
          team={team}
          onPress={() =>
            navigation.navigate('TeamDetail', {
              teamId: team.id,
              subTab: getInitialSubTab(team),
            })
          }
        />
      ))}
      <RowGroup>
        <ListRow icon="dialpad" title={t('list.join')} onPress={openJoinForm} />
        <ListRow icon="plus" title={t('list.create')} onPress={openCreateForm} />
      </RowGroup>
    </>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const teams = useTeams();
  const refreshControl = useRefreshControl();
  return (
    <Screen isTab header={<TabHeader title={t('tabs.team')} />} scrollProps={{ refreshControl }}>
      <OfflineBanner resources={[teams]} hasWrites />
      {teams.status === 'ready' ? (
        <TeamList teams={teams} />
      ) : (
        <ResourceFallback resource={teams} skeletonHeights={[168, 122]} />
      )}
    </Screen>
  );
}
