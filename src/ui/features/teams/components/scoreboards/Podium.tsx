import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScoreboardRow } from '@data/api/generated';
import { AppText, Avatar, Icon } from '@ui/shared/components';
import { pitchColors, radii, spacing } from '@ui/shared/theme';

import { formatRank } from '../../format';

/** Indexed by rank, so equal ranks have equal heights. */
const STEP_HEIGHTS = [108, 84, 66];
const STRIPE_COUNT = 7;

type RankedRow = ScoreboardRow & { rank: number };

function Step({ row: { rank, match } }: { row: RankedRow }): ReactElement {
  const isWinner = rank === 1;
  return (
    <View style={styles.column}>
      {isWinner && <Icon name="crown" size={24} fixedColor={pitchColors.highlight} />}
      <View style={[styles.ring, isWinner && styles.winnerRing]}>
        <Avatar name={match.displayName} size={isWinner ? 58 : 46} />
      </View>
      <AppText
        variant="captionStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {match.displayName}
      </AppText>
      <View style={[styles.step, { minHeight: STEP_HEIGHTS[rank - 1] }]}>
        <AppText variant={isWinner ? 'figureLarge' : 'figure'} style={styles.score}>
          {match.energyScore}
        </AppText>
        <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.rank}>
          {formatRank(rank)}
        </AppText>
      </View>
    </View>
  );
}

/** The first three rows that have a score. Renders nothing when there is none. */
export function Podium({ rows }: { rows: ScoreboardRow[] }): ReactElement | null {
  const { t } = useTranslation('teams');
  const leaders = rows.filter((row): row is RankedRow => row.rank !== null).slice(0, 3);
  if (leaders.length === 0) return null;

  const players = leaders
    .map(({ rank, match }) =>
      t('scoreboard.podiumEntry', {
        rank: formatRank(rank),
        name: match.displayName,
        score: String(match.energyScore),
      }),
    )
    .join('; ');
  const displayOrder = [1, 0, 2].flatMap(index => leaders[index] ?? []);
  return (
    <View
      accessible
      role="img"
      aria-label={t('scoreboard.podium', { players })}
      style={styles.podium}
    >
      <View style={styles.stripes}>
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <View key={index} style={[styles.stripe, index % 2 === 1 && styles.lightStripe]} />
        ))}
      </View>
      {displayOrder.map(row => (
        <Step key={row.match.id} row={row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: pitchColors.grass,
    overflow: 'hidden',
  },
  stripes: { position: 'absolute', inset: 0, flexDirection: 'row', opacity: 0.45 },
  stripe: { flex: 1 },
  lightStripe: { backgroundColor: pitchColors.stripe },
  column: { flex: 1, maxWidth: 130, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: pitchColors.line, borderRadius: radii.round },
  winnerRing: { borderColor: pitchColors.highlight },
  name: { alignSelf: 'stretch', color: pitchColors.text, marginVertical: 2 },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 6,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: pitchColors.panel,
  },
  score: { color: pitchColors.text },
  rank: { color: pitchColors.secondary },
});
