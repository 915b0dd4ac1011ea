import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Metric, MetricSource } from '@domain/comparison';
import { readMetric, useMatchText } from '@ui/features/matches';
import { pitchColors } from '@ui/shared/theme';

import { useCardScale } from './cardLayout';
import { CardLabel, CardText } from './CardText';

const FIGURE_COUNT = 3;

interface CardFiguresProps {
  match: MetricSource & { speedEstimated?: boolean };
  /** In order of preference. One that the match lacks, or that indoor play hides, is skipped. */
  metrics: readonly Metric[];
}

export function CardFigures({ match, metrics }: CardFiguresProps): ReactElement {
  const t = useMatchText();
  const scale = useCardScale();
  const readings = metrics
    .map(metric => readMetric(match, null, metric, t))
    .filter(reading => reading.value !== null)
    .slice(0, FIGURE_COUNT);
  return (
    <View
      style={[
        styles.panel,
        { borderRadius: scale(14), paddingVertical: scale(11), paddingHorizontal: scale(6) },
      ]}
    >
      {readings.map(({ metric, valueText, unit }) => (
        <View key={metric} accessible style={styles.figure}>
          <View style={[styles.value, { gap: scale(3) }]}>
            <CardText size={30} font="figure">
              {metric === 'topSpeedKmh' && match.speedEstimated ? `~${valueText}` : valueText}
            </CardText>
            {unit ? (
              <CardText size={12} font="semiBold" color="secondary">
                {unit}
              </CardText>
            ) : null}
          </View>
          <CardLabel>{t(`metricShort.${metric}`)}</CardLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', backgroundColor: pitchColors.panel },
  figure: { flex: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'baseline' },
});
