import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Metric } from '@domain/comparison';
import type { Match } from '@domain/types';
import { StatTile, StatTileRow } from '@ui/shared/components';
import { useIsLargeText } from '@ui/shared/hooks/useIsLargeText';
import { spacing } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { readMetric } from '../../metricFormat';
import { ChangeText } from '../ChangeText';
import { PersonalBestMark } from '../PersonalBestMark';

interface MetricTilesProps {
  rows: readonly (readonly Metric[])[];
  match: Match;
  previousMatch: Match | null;
  bestMetrics: readonly Metric[];
}

export function MetricTiles({
  rows,
  match,
  previousMatch,
  bestMetrics,
}: MetricTilesProps): ReactElement {
  const t = useMatchText();
  const fittedRows = useIsLargeText() ? rows.flat().map(metric => [metric]) : rows;

  function renderTile(metric: Metric): ReactElement {
    const { value, valueText, unit, change } = readMetric(match, previousMatch, metric, t);
    const isEstimated = metric === 'topSpeedKmh' && match.speedEstimated;
    return (
      <StatTile
        key={metric}
        label={t(`metricShort.${metric}`)}
        value={valueText}
        unit={value === null ? undefined : isEstimated ? t('estimatedSpeedUnit') : unit}
        badge={bestMetrics.includes(metric) && <PersonalBestMark />}
      >
        <ChangeText change={change} />
      </StatTile>
    );
  }

  return (
    <View style={styles.grid}>
      {fittedRows.map(metrics => (
        <StatTileRow key={metrics[0]}>{metrics.map(renderTile)}</StatTileRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
});
