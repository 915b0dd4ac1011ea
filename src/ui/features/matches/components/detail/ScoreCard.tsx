import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { compareMetric } from '@domain/comparison';
import { calculateScoreParts, toScore } from '@domain/energyScore';
import type { Match } from '@domain/types';
import { AppText, Card, Pill, ScoreRing, Touchable } from '@ui/shared/components';
import { formatChange } from '@ui/shared/format';
import { spacing } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { LabelledBar } from '../LabelledBar';
import { PersonalBestMark } from '../PersonalBestMark';
import { TextLink } from '../TextLink';

export const SCORE_PARTS = ['workRate', 'speed', 'agility'] as const;

function ScoreBasis({ match }: { match: Match }): ReactElement {
  const t = useMatchText();
  if (match.energyScore !== null && !match.indoor) {
    const parts = calculateScoreParts(match);
    return (
      <View style={styles.parts}>
        {SCORE_PARTS.map(part => (
          <LabelledBar
            key={part}
            label={t(`score.part.${part}`)}
            value={String(toScore(parts[part]))}
            fraction={parts[part]}
          />
        ))}
      </View>
    );
  }
  const hasScore = match.energyScore !== null;
  const missingSensor = match.indoor ? 'heartRate' : 'positions';
  return (
    <View style={styles.note}>
      <AppText variant="heading">{hasScore ? t('indoorEstimate') : t('common:noScore')}</AppText>
      <AppText variant="caption" color="secondary">
        {hasScore ? t('score.indoorBasis') : t(`score.missing.${missingSensor}`)}
      </AppText>
    </View>
  );
}

interface ScoreChangeProps {
  match: Match;
  previousMatch: Match | null;
}

function ScoreChange({ match, previousMatch }: ScoreChangeProps): ReactElement {
  const t = useMatchText();
  if (!previousMatch) return <Pill label={t('score.firstMatch')} />;
  const { change } = compareMetric(match, previousMatch, 'energyScore');
  if (change === null) return <Pill tone="neutral" label={t('score.notComparable')} />;
  return (
    <Pill
      tone={change > 0 ? 'accent' : 'neutral'}
      label={change === 0 ? t('score.same') : t('score.change', { change: formatChange(change) })}
    />
  );
}

interface ScoreCardProps extends ScoreChangeProps {
  isPersonalBest: boolean;
  onExplain: () => void;
  onCompare: () => void;
}

export function ScoreCard({
  match,
  previousMatch,
  isPersonalBest,
  onExplain,
  onCompare,
}: ScoreCardProps): ReactElement {
  const t = useMatchText();
  return (
    <Card style={styles.card}>
      <View style={styles.score}>
        {/* A shortcut for touch. Screen readers reach the guide through its own row. */}
        <Touchable role="none" accessible={false} tabIndex={-1} onPress={onExplain}>
          <ScoreRing score={match.energyScore} size="large" isAnimated />
        </Touchable>
        <ScoreBasis match={match} />
      </View>
      <View style={styles.footer}>
        <View style={styles.change}>
          <ScoreChange match={match} previousMatch={previousMatch} />
          {isPersonalBest && <PersonalBestMark />}
        </View>
        <TextLink label={t('compare.title')} onPress={onCompare} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  parts: { flex: 1, gap: spacing.sm },
  note: { flex: 1, gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  change: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
