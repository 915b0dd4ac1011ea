import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useMatchText } from '../hooks/useMatchText';
import type { MetricReading } from '../metricFormat';
import { ChangeText } from './ChangeText';

/** Metrics side by side inside a card, each with its change. */
export function FigureRow({ readings }: { readings: MetricReading[] }): ReactElement {
  const t = useMatchText();
  return (
    <View style={styles.row}>
      {readings.map(({ metric, value, valueText, unit, change }) => (
        <View key={metric} accessible style={styles.figure}>
          <AppText variant="label" color="secondary">
            {t(`metricShort.${metric}`)}
          </AppText>
          <View style={styles.valueRow}>
            <AppText variant="figureSmall">{valueText}</AppText>
            {value !== null && unit ? (
              <AppText variant="caption" color="secondary">
                {unit}
              </AppText>
            ) : null}
          </View>
          <ChangeText change={change} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
