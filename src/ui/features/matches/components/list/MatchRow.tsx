import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PersonalBestMetric } from '@data/matches/lifetimeStats';
import type { MatchListItem } from '@data/matches/matchQueries';
import { AppText, Icon, ScoreRing, TouchableCard } from '@ui/shared/components';
import { formatMatchDate } from '@ui/shared/format';
import { useIsLargeText } from '@ui/shared/hooks/useIsLargeText';
import { createThemedStyles, spacing } from '@ui/shared/theme';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useMatchText, type MatchText } from '../../hooks/useMatchText';
import { formatMetric, joinDetails } from '../../metricFormat';
import { SYNC_STATE_ICONS } from '../../syncStateIcons';
import { HeatLayer } from '../pitch/HeatLayer';
import { Pitch, PITCH_ASPECT_RATIO } from '../pitch/Pitch';

function Thumbnail({ match }: { match: MatchListItem }): ReactElement {
  const styles = useStyles();
  const size = { width: useIsNarrowScreen() ? 68 : 84 };
  if (match.indoor) {
    const hasHeartRate = match.avgHr !== null;
    return (
      <View style={[styles.thumbnail, styles.indoor, size]}>
        <Icon
          name={hasHeartRate ? 'heart-pulse' : 'timer-outline'}
          size={28}
          color={hasHeartRate ? 'danger' : 'secondary'}
        />
      </View>
    );
  }
  return (
    <Pitch isThumbnail sport={match.sport} style={[styles.thumbnail, size]}>
      {match.thumbnail && <HeatLayer paths={match.thumbnail} />}
    </Pitch>
  );
}

function getResult(match: MatchListItem, t: MatchText): string {
  if (match.energyScore === null) return t('common:noScore');
  return match.indoor ? t('indoorEstimate') : formatMetric('distanceM', match.distanceM, t);
}

export interface MatchRowProps {
  match: MatchListItem;
  bestMetrics: PersonalBestMetric[] | undefined;
  showsSyncState: boolean;
  onPress: (matchId: string) => void;
}

export function MatchRow({
  match,
  bestMetrics = [],
  showsSyncState,
  onPress,
}: MatchRowProps): ReactElement {
  const t = useMatchText();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // The month heading above the row names the year.
  const day = formatMatchDate(match, 'day');
  const summary = joinDetails(
    t(`common:sport.${match.sport}`),
    formatMetric('durationSec', match.durationSec, t),
  );
  const result = getResult(match, t);
  const descriptions = [
    match.title,
    day,
    summary,
    result,
    match.energyScore !== null && t('common:energyScoreValue', { score: match.energyScore }),
    ...bestMetrics.map(metric => t('personalBestIn', { metric: t(`metric.${metric}`) })),
    showsSyncState && t(`syncState.${match.syncState}`),
  ];
  return (
    <TouchableCard
      aria-label={descriptions.filter(Boolean).join(', ')}
      onPress={() => onPress(match.id)}
      style={styles.row}
    >
      {!isLargeText && <Thumbnail match={match} />}
      <View style={styles.texts}>
        {match.title !== null && (
          <AppText variant="caption" color="secondary">
            {day}
          </AppText>
        )}
        <AppText variant="heading" numberOfLines={2}>
          {match.title ?? day}
        </AppText>
        <AppText variant="caption" color="secondary">
          {summary}
        </AppText>
        <View style={styles.result}>
          <AppText variant="bodyStrong">{result}</AppText>
          {showsSyncState && <Icon size={16} {...SYNC_STATE_ICONS[match.syncState]} />}
          {bestMetrics.length > 0 && (
            <View style={styles.best}>
              <Icon name="trophy" size={14} color="warning" />
              <AppText variant="captionStrong" color="warning">
                {bestMetrics.length === 1
                  ? t(`metricShort.${bestMetrics[0]}`)
                  : t('list.bestCount', { count: bestMetrics.length })}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <View aria-hidden>
        <ScoreRing score={match.energyScore} />
      </View>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { aspectRatio: PITCH_ASPECT_RATIO, borderRadius: spacing.sm },
  indoor: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
  texts: { flex: 1 },
  best: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
}));
