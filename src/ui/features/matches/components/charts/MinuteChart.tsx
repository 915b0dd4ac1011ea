import { maxIndex } from 'd3-array';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import type { MinuteStat } from '@domain/types';
import { AppText, Card, ChipGroup } from '@ui/shared/components';
import { spacing, useTheme } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { formatMinute, getMinuteTicks, getYTicks } from './axes';
import { Chart, type ChartScales } from './Chart';
import { ChartCaption } from './ChartCaption';
import { HorizontalDragArea } from './HorizontalDragArea';

const MINUTE_METRICS = ['distanceM', 'hsrM', 'sprints', 'agility'] as const;
type MinuteMetric = (typeof MINUTE_METRICS)[number];

const MAX_BAR_WIDTH = 18;

interface MinuteChartProps {
  /** At least one row. */
  minuteStats: MinuteStat[];
  /** Active minutes before half-time, or null without a half-time. */
  halfTimeMinute: number | null;
}

export const MinuteChart = memo(function MinuteChart({
  minuteStats,
  halfTimeMinute,
}: MinuteChartProps): ReactElement {
  const t = useMatchText();
  const { colors } = useTheme();
  const [metric, setMetric] = useState<MinuteMetric>('distanceM');
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const values = minuteStats.map(row => Math.round(row[metric]));
  const bestIndex = maxIndex(values);
  const index = Math.min(touchedIndex ?? bestIndex, values.length - 1);
  const describeMinute = (rowIndex: number): string =>
    t(`minutes.value.${metric}`, { count: values[rowIndex], minute: formatMinute(rowIndex + 1) });
  const best =
    values[bestIndex] > 0
      ? t('minutes.best', { value: describeMinute(bestIndex) })
      : t('minutes.none');
  const highlight = touchedIndex === null ? 'warning' : 'text';

  function renderBars({ x, y }: ChartScales): ReactElement {
    const barWidth = Math.min((x(1.5) - x(0.5)) * 0.7, MAX_BAR_WIDTH);
    const bars = values.map((value, rowIndex) => `M${x(rowIndex + 1)},${y(0)}V${y(value)}`);
    const cursor = `M${x(index + 1)},${y(0)}V${y.range()[1]}`;
    return (
      <>
        {touchedIndex !== null && <Path d={cursor} stroke={colors.outline} />}
        <Path d={bars.join('')} stroke={colors.accent} strokeWidth={barWidth} />
        <Path d={bars[index]} stroke={colors[highlight]} strokeWidth={Math.max(barWidth, 2)} />
      </>
    );
  }

  function renderTouchArea({ x }: ChartScales): ReactElement {
    const select = (touchX: number): void => setTouchedIndex(Math.round(x.invert(touchX)) - 1);
    return <HorizontalDragArea testID="minute-chart" onTap={select} onDrag={select} />;
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('minutes.title')}
      </AppText>
      <ChipGroup
        label={t('minutes.metricLabel')}
        options={MINUTE_METRICS.map(value => ({ value, label: t(`minutes.metric.${value}`) }))}
        value={metric}
        onChange={value => {
          setMetric(value);
          setTouchedIndex(null);
        }}
      />
      <View style={styles.chart}>
        <ChartCaption
          unit={t(`minutes.unit.${metric}`)}
          readout={touchedIndex === null ? best : describeMinute(index)}
          color={values[bestIndex] > 0 ? highlight : 'secondary'}
        />
        <Chart
          summary={t('minutes.summary', {
            unit: t(`minutes.unit.${metric}`),
            count: values.length,
            best,
          })}
          height={140}
          xDomain={[0.5, values.length + 0.5]}
          xTicks={getMinuteTicks(
            1,
            values.length,
            halfTimeMinute === null ? null : { value: halfTimeMinute + 0.5, label: t('halfTime') },
          )}
          yTicks={getYTicks(0, values[bestIndex])}
          renderPlot={renderBars}
          renderOverlay={renderTouchArea}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  chart: { gap: spacing.xs },
});
