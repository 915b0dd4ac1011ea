import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@ui/shared/components';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';

import { useMatchText } from '../hooks/useMatchText';
import { appendUnit, MISSING_VALUE, type MetricReading } from '../metricFormat';
import { ChangeText } from './ChangeText';

interface ComparisonRowProps {
  reading: MetricReading;
  /** What the two sides are, for screen readers. */
  valueName: string;
  baselineName: string;
  /** The side of `reading.value`, which is drawn in the accent colour. */
  valueSide?: 'left' | 'right';
}

/** Two values of a metric, their difference, and a bar split in their proportion. */
export function ComparisonRow({
  reading,
  valueName,
  baselineName,
  valueSide = 'left',
}: ComparisonRowProps): ReactElement {
  const t = useMatchText();
  const styles = useStyles();
  const { metric, value, baseline, valueText, baselineText, unit, change } = reading;
  const name = t(`metric.${metric}`);
  const describe = (text: string): string =>
    text === MISSING_VALUE ? t('notMeasured') : appendUnit(text, unit);
  const hasProportion = value !== null && baseline !== null && value + baseline > 0;
  const isLeft = valueSide === 'left';
  const direction = !isLeft && styles.reversed;
  return (
    <View
      accessible
      role="group"
      aria-label={t('compare.rowLabel', {
        name,
        valueName,
        value: describe(valueText),
        baselineName,
        baseline: describe(baselineText),
      })}
      style={styles.row}
    >
      <View style={[styles.texts, direction]}>
        <AppText variant="figureSmall" align={isLeft ? 'left' : 'right'} style={styles.value}>
          {valueText}
        </AppText>
        <View style={styles.name}>
          <AppText variant="captionStrong" align="center">
            {name}
          </AppText>
          <ChangeText change={change ?? (unit ? { text: unit, isImprovement: false } : null)} />
        </View>
        <AppText
          variant="figureSmall"
          color="secondary"
          align={isLeft ? 'right' : 'left'}
          style={styles.value}
        >
          {baselineText}
        </AppText>
      </View>
      {hasProportion ? (
        <View style={[styles.bars, direction]}>
          <View style={[styles.bar, styles.valueBar, { flex: value / (value + baseline) }]} />
          <View style={[styles.bar, styles.baselineBar, { flex: baseline / (value + baseline) }]} />
        </View>
      ) : (
        <View style={styles.bar} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: 6, paddingBottom: spacing.xs },
  texts: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  value: { minWidth: 56 },
  name: { flex: 1, alignItems: 'center' },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { height: 6, borderRadius: radii.round, backgroundColor: colors.raised },
  valueBar: { backgroundColor: colors.accent },
  baselineBar: { backgroundColor: colors.outline },
}));
