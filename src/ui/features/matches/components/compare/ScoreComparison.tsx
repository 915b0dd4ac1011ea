import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@domain/types';
import { AppText, Card, Icon, Pill, ScoreRing, Touchable } from '@ui/shared/components';
import { formatMatchDate } from '@ui/shared/format';
import { spacing } from '@ui/shared/theme';

import { useDateFormatter } from '../../hooks/useMatchLabels';
import { useMatchText } from '../../hooks/useMatchText';
import { joinDetails, readMetric } from '../../metricFormat';

export type ComparisonSide = 'left' | 'right';

interface SideProps {
  match: Match;
  side: ComparisonSide;
  onPress: (side: ComparisonSide) => void;
}

function Side({ match, side, onPress }: SideProps): ReactElement {
  const t = useMatchText();
  const day = useDateFormatter()(match, 'shortDay');
  const sport = t(`common:sport.${match.sport}`);
  const score = match.energyScore ?? t('common:noScore');
  return (
    <Touchable
      aria-label={t(`compare.change.${side}`, { day, score })}
      onPress={() => onPress(side)}
      style={styles.side}
    >
      <ScoreRing
        score={match.energyScore}
        size="medium"
        color={side === 'left' ? 'accent' : 'secondary'}
      />
      <View style={styles.day}>
        <AppText variant="bodyStrong" align="center" style={styles.dayText}>
          {day}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </View>
      <AppText variant="caption" color="secondary" align="center" numberOfLines={2}>
        {match.title ?? joinDetails(sport, formatMatchDate(match, 'time'))}
      </AppText>
      {match.indoor && match.energyScore !== null && (
        <AppText variant="caption" color="secondary" align="center">
          {t('indoorEstimate')}
        </AppText>
      )}
    </Touchable>
  );
}

interface ScoreComparisonProps {
  match: Match;
  otherMatch: Match;
  onPressSide: (side: ComparisonSide) => void;
}

export function ScoreComparison({
  match,
  otherMatch,
  onPressSide,
}: ScoreComparisonProps): ReactElement {
  const t = useMatchText();
  const { change } = readMetric(match, otherMatch, 'energyScore', t);
  return (
    <Card style={styles.card}>
      <Side match={match} side="left" onPress={onPressSide} />
      <View style={styles.change}>
        {change && <Pill label={change.text} tone={change.isImprovement ? 'accent' : 'neutral'} />}
      </View>
      <Side match={otherMatch} side="right" onPress={onPressSide} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm },
  side: { flex: 1, alignItems: 'center' },
  day: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm, marginRight: -6 },
  dayText: { flexShrink: 1 },
  change: { minWidth: 44, height: 88, alignItems: 'center', justifyContent: 'center' },
});
