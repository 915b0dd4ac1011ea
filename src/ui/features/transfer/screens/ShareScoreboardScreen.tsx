import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@data/hooks';
import { selectAccountId } from '@data/session/sessionSlice';
import { useScoreboard } from '@data/teams/queries';
import { OfflineBanner, ResourceFallback } from '@ui/features/teams';
import { Button, EmptyState, Screen, ScreenHeader } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { PrivacyNote } from '../components/PrivacyNote';
import { ScoreboardCard } from '../components/share/ScoreboardCard';
import { useCardSharing } from '../hooks/useCardSharing';

export function ShareScoreboardScreen({
  navigation,
  route,
}: ScreenProps<'ShareScoreboard'>): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const resource = useScoreboard(route.params.scoreboardId);
  const viewerId = useAppSelector(selectAccountId);
  const [cardRef, sharing] = useCardSharing('mezzala-scoreboard.png');
  const header = <ScreenHeader title={t('share.scoreboardTitle')} />;

  if (resource.status !== 'ready') {
    return (
      <Screen header={header}>
        <ResourceFallback resource={resource} subject="scoreboard" skeletonHeights={[440]} />
      </Screen>
    );
  }
  const row = resource.data.rows.find(({ match }) => match.ownerId === viewerId);
  if (!row) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-off-outline"
          title={t('share.noRowTitle')}
          body={t('share.noRowBody')}
        >
          <Button variant="secondary" label={t('common:close')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button icon="share-variant" label={t('share.image')} {...sharing} />}
    >
      <OfflineBanner resources={[resource]} />
      <ScoreboardCard ref={cardRef} row={row} playerCount={resource.data.playerCount} />
      <PrivacyNote icon="shield-check-outline" text={t('share.scoreboardPrivacy')} />
    </Screen>
  );
}
