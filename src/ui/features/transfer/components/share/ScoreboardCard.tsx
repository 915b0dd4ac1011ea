import { format } from 'date-fns';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScoreboardRow } from '@data/api/generated';
import type { Metric } from '@domain/comparison';
import { joinDetails, useMatchText } from '@ui/features/matches';
import { formatRank } from '@ui/features/teams';
import { DATE_PATTERNS } from '@ui/shared/format';
import { pitchColors, radii } from '@ui/shared/theme';

import { CardFigures } from './CardFigures';
import { CardFrame } from './CardFrame';
import { useCardScale } from './cardLayout';
import { CardScore } from './CardScore';
import { CardText } from './CardText';

const METRICS: Metric[] = [
  'distanceM',
  'topSpeedKmh',
  'sprintCount',
  'durationSec',
  'avgHr',
  'activeKcal',
];

interface ScoreboardCardProps {
  ref: Ref<View>;
  /** The sharer's row. The card takes nothing else of the scoreboard but its size. */
  row: ScoreboardRow;
  playerCount: number;
}

/** One dot for each player, with the sharer's at its rank. */
function RankDots({ rank, playerCount }: { rank: number; playerCount: number }): ReactElement {
  const scale = useCardScale();
  const size = scale(playerCount > 14 ? 9 : 13);
  return (
    <View aria-hidden style={[styles.dots, { gap: scale(6), marginTop: scale(16) }]}>
      {Array.from({ length: playerCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { width: size, height: size }, index + 1 === rank && styles.ownDot]}
        />
      ))}
    </View>
  );
}

export function ScoreboardCard({ ref, row, playerCount }: ScoreboardCardProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const matchText = useMatchText();
  const scale = useCardScale();
  const { rank, match } = row;
  return (
    <CardFrame
      ref={ref}
      heading={t('share.rankLabel')}
      details={joinDetails(
        format(match.startedAt, DATE_PATTERNS.dayWithYear),
        match.indoor ? matchText('indoorEstimate') : t(`common:sport.${match.sport}`),
      )}
      playerName={match.displayName}
      badge={<CardScore score={match.energyScore} diameter={56} />}
    >
      <View accessible style={styles.rank}>
        <CardText
          size={rank === null ? 72 : 128}
          font="figure"
          color="highlight"
          style={{ marginTop: scale(-18), marginBottom: scale(-8) }}
        >
          {rank === null ? t('common:noScore') : formatRank(rank)}
        </CardText>
        <CardText size={20}>
          {t(rank === null ? 'share.unrankedPlayerCount' : 'share.playerCount', {
            count: playerCount,
          })}
        </CardText>
        {rank !== null && <RankDots rank={rank} playerCount={playerCount} />}
      </View>
      <CardFigures match={match} metrics={METRICS} />
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  rank: { alignItems: 'center' },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  dot: { borderRadius: radii.round, backgroundColor: pitchColors.line },
  ownDot: { backgroundColor: pitchColors.highlight },
});
