import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Screen, ScreenHeader, SubTabs } from '@ui/shared/components';
import type { ScreenProps, TeamSubTab } from '@ui/shared/navigation';
import { createThemedStyles, spacing } from '@ui/shared/theme';

import { FeedTab } from '../components/feed/FeedTab';
import { InviteCard } from '../components/InviteCard';
import { MembersTab } from '../components/members/MembersTab';
import { OfflineBanner } from '../components/OfflineBanner';
import { ResourceFallback } from '../components/ResourceFallback';
import { ScheduleTab } from '../components/schedule/ScheduleTab';
import { ScoreboardsTab } from '../components/scoreboards/ScoreboardsTab';
import { SharingPrompt } from '../components/SharingPrompt';
import { TeamMenu } from '../components/TeamMenu';
import { joinParts } from '../format';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useTeamDetailModel } from '../hooks/useTeamDetailModel';

const SUB_TABS: TeamSubTab[] = ['feed', 'schedule', 'members', 'scoreboards'];

/** Enabled offline too: the form then keeps a draft and only its submit button is disabled. */
function AdminButton({
  teamId,
  subTab,
}: {
  teamId: string;
  subTab: 'feed' | 'schedule';
}): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  return subTab === 'feed' ? (
    <Button
      icon="bullhorn-outline"
      label={t('feed.post')}
      onPress={() => navigation.navigate('NewAnnouncement', { teamId })}
    />
  ) : (
    <Button
      icon="plus"
      label={t('schedule.new')}
      onPress={() => navigation.navigate('SessionForm', { teamId })}
    />
  );
}

export function TeamDetailScreen({ navigation, route }: ScreenProps<'TeamDetail'>): ReactElement {
  const { t } = useTranslation('teams');
  const styles = useStyles();
  const { teamId, subTab = 'feed' } = route.params;
  const model = useTeamDetailModel(teamId, subTab);
  const refreshControl = useRefreshControl();

  if (model.status !== 'ready') {
    return (
      <Screen header={<ScreenHeader title={t('detail.title')} />}>
        <ResourceFallback resource={model} skeletonHeights={[74, 44, 186, 186]} />
      </Screen>
    );
  }

  const { team, isOffline } = model;
  const isAdmin = team.role === 'admin';
  const showSubTab = (value: TeamSubTab): void => navigation.setParams({ subTab: value });
  return (
    <Screen
      scrollProps={{
        refreshControl,
        stickyHeaderIndices: [1],
        contentContainerStyle: styles.content,
      }}
      header={
        <ScreenHeader
          title={team.name}
          subtitle={joinParts(
            t('players', { count: team.memberCount }),
            isAdmin && t('detail.youAreAdmin'),
          )}
          actions={
            <TeamMenu
              team={team}
              isLastAdmin={model.isLastAdmin}
              isOffline={isOffline}
              onShowMembers={() => showSubTab('members')}
            />
          }
        />
      }
      footer={
        isAdmin &&
        (subTab === 'feed' || subTab === 'schedule') && (
          <AdminButton teamId={teamId} subTab={subTab} />
        )
      }
    >
      <View style={styles.top}>
        <OfflineBanner resources={model.visibleResources} hasWrites />
        {team.joinCode !== null && (
          <InviteCard
            teamId={teamId}
            teamName={team.name}
            joinCode={team.joinCode}
            isOffline={isOffline}
          />
        )}
        {model.shouldAskToShare && <SharingPrompt />}
      </View>
      <View style={styles.subTabs}>
        <SubTabs
          label={t('detail.sections')}
          options={SUB_TABS.map(value => ({ value, label: t(`detail.tabs.${value}`) }))}
          value={subTab}
          onChange={showSubTab}
        />
      </View>
      <View style={styles.list}>
        {subTab === 'feed' && <FeedTab team={team} feed={model.feed} isOffline={isOffline} />}
        {subTab === 'schedule' && <ScheduleTab team={team} isOffline={isOffline} />}
        {subTab === 'members' && (
          <MembersTab team={team} members={model.members} isOffline={isOffline} />
        )}
        {subTab === 'scoreboards' && <ScoreboardsTab scoreboards={model.scoreboards} />}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  top: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  subTabs: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
}));
