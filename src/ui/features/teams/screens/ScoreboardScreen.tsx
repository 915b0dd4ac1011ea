import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@data/hooks';
import { selectAccountId } from '@data/session/sessionSlice';
import { useScoreboard } from '@data/teams/queries';
import { AppText, IconButton, Screen, ScreenHeader } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { OfflineBanner } from '../components/OfflineBanner';
import { ResourceFallback } from '../components/ResourceFallback';
import { MatchSummarySheet } from '../components/scoreboards/MatchSummarySheet';
import { Podium } from '../components/scoreboards/Podium';
import { ScoreTable } from '../components/scoreboards/ScoreTable';
import { formatDate, formatScoreboardTitle, joinParts } from '../format';
import { useNow } from '../hooks/useNow';
import { useRefreshControl } from '../hooks/useRefreshControl';

export function ScoreboardScreen({ navigation, route }: ScreenProps<'Scoreboard'>): ReactElement {
  const { t } = useTranslation('teams');
  const resource = useScoreboard(route.params.scoreboardId);
  const viewerId = useAppSelector(selectAccountId);
  const refreshControl = useRefreshControl();
  const nowMs = useNow();
  const [selectedMatchId, setSelectedMatchId] = useState<string | null>(null);

  if (resource.status !== 'ready') {
    return (
      <Screen header={<ScreenHeader title={t('scoreboard.title')} />}>
        <ResourceFallback resource={resource} subject="scoreboard" skeletonHeights={[224, 360]} />
      </Screen>
    );
  }

  const { rows, startedAt, playerCount } = resource.data;
  const selectedMatch = rows.find(({ match }) => match.id === selectedMatchId)?.match;
  return (
    <Screen
      scrollProps={{ refreshControl }}
      header={
        <ScreenHeader
          title={formatScoreboardTitle(resource.data)}
          subtitle={joinParts(
            formatDate(startedAt, nowMs, 'day'),
            t('players', { count: playerCount }),
          )}
          actions={
            <IconButton
              icon="share-variant"
              label={t('scoreboard.share')}
              onPress={() => navigation.navigate('ShareScoreboard', route.params)}
            />
          }
        />
      }
    >
      <OfflineBanner resources={[resource]} />
      <Podium rows={rows} />
      <ScoreTable
        rows={rows}
        viewerId={viewerId}
        onSelect={match => setSelectedMatchId(match.id)}
      />
      <AppText variant="caption" color="secondary" align="center">
        {t('scoreboard.footnote')}
      </AppText>
      {selectedMatch && (
        <MatchSummarySheet
          match={selectedMatch}
          isViewer={selectedMatch.ownerId === viewerId}
          onClose={() => setSelectedMatchId(null)}
        />
      )}
    </Screen>
  );
}
