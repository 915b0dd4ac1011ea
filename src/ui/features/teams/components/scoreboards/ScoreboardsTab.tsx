import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScoreboardPage, ScoreboardPreview } from '@data/api/generated';
import type { PagedResource } from '@data/teams/queries';
import { AppText, Divider, EmptyState, Icon, Pill, TouchableCard } from '@ui/shared/components';
import { useIsLargeText } from '@ui/shared/hooks/useIsLargeText';
import { spacing } from '@ui/shared/theme';

import { formatRank, formatScoreboardTitle, formatTime, joinParts } from '../../format';
import { useNow } from '../../hooks/useNow';
import { DateTile } from '../DateTile';
import { MonthSections } from '../MonthSections';
import { RankBadge } from '../RankBadge';
import { ResourceFallback } from '../ResourceFallback';
import { ShowMoreButton } from '../ShowMoreButton';

function ScoreboardCard({ scoreboard }: { scoreboard: ScoreboardPreview }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const { id, teamId, startedAt, playerCount, leaders, viewerRank } = scoreboard;
  const isLargeText = useIsLargeText();
  const rankPill = viewerRank !== null && (
    <Pill label={t('scoreboard.yourRank', { rank: formatRank(viewerRank) })} />
  );
  return (
    <TouchableCard onPress={() => navigation.navigate('Scoreboard', { teamId, scoreboardId: id })}>
      <View style={styles.row}>
        <DateTile instant={startedAt} />
        <View style={styles.titles}>
          <AppText variant="heading" numberOfLines={2}>
            {formatScoreboardTitle(scoreboard)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinParts(formatTime(startedAt), t('players', { count: playerCount }))}
          </AppText>
        </View>
        {rankPill && !isLargeText ? rankPill : <Icon name="chevron-right" color="secondary" />}
      </View>
      {rankPill && isLargeText && <View style={styles.row}>{rankPill}</View>}
      {leaders.length > 0 && (
        <>
          <Divider />
          <View style={styles.leaders}>
            {leaders.map(({ userId, rank, displayName, energyScore }) => (
              <View key={userId} style={styles.leader}>
                <RankBadge rank={rank} />
                <AppText variant="bodyStrong" numberOfLines={1} style={styles.titles}>
                  {displayName}
                </AppText>
                <AppText variant="heading" color="accent">
                  {energyScore}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </TouchableCard>
  );
}

export function ScoreboardsTab({
  scoreboards,
}: {
  scoreboards: PagedResource<ScoreboardPage>;
}): ReactElement {
  const { t } = useTranslation('teams');
  const nowMs = useNow();
  if (scoreboards.status !== 'ready')
    return <ResourceFallback resource={scoreboards} skeletonHeights={[190, 190]} />;
  const items = scoreboards.data.flatMap(page => page.items);
  if (items.length === 0) {
    return (
      <EmptyState
        icon="podium"
        title={t('scoreboard.emptyTitle')}
        body={t('scoreboard.emptyBody')}
      />
    );
  }
  return (
    <>
      <MonthSections
        items={items}
        nowMs={nowMs}
        getInstant={scoreboard => scoreboard.startedAt}
        renderItem={scoreboard => <ScoreboardCard scoreboard={scoreboard} />}
      />
      <ShowMoreButton list={scoreboards} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  leaders: { gap: 6 },
  leader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
