import { extent } from 'd3-array';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import type { MatchReport } from '@domain/report/matchReport';
import { formatClock } from '@ui/shared/format';
import { spacing, useTheme } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { getMinuteTicks, getYTicks } from './axes';
import { Chart, type ChartScales } from './Chart';
import { ChartCaption } from './ChartCaption';
import { HorizontalDragArea } from './HorizontalDragArea';
import { SeriesLayer } from './SeriesLayer';
import { buildSeriesPaths, findNearestPoint, type Series } from './seriesPaths';

export const HEART_RATE_CHART_HEIGHT = 124;

/** A touch farther from every sample than this share of the match is in a gap. */
const GAP_TOLERANCE = 0.01;

interface HeartRateChartProps {
  /** At least one sample. */
  curve: MatchReport['heartRateCurve'];
  durationSec: number;
  halfTimeMinute: number | null;
  avgHr: number;
  maxHr: number;
}

export const HeartRateChart = memo(function HeartRateChart({
  curve,
  durationSec,
  halfTimeMinute,
  avgHr,
  maxHr,
}: HeartRateChartProps): ReactElement {
  const t = useMatchText();
  const { colors } = useTheme();
  const [touchedMinute, setTouchedMinute] = useState<number | null>(null);

  const durationMin = Math.max(durationSec / 60, 1);
  const series: Series = curve.map(run => run.map(point => [point.activeSec / 60, point.bpm]));
  const [minBpm = avgHr, maxBpm = maxHr] = extent(series.flat(), point => point[1]);
  const touchedPoint =
    touchedMinute === null
      ? null
      : findNearestPoint(series, touchedMinute, Math.max(durationMin * GAP_TOLERANCE, 0.2));

  function getReadout(): string {
    if (touchedMinute === null) return t('heartRate.hint');
    if (!touchedPoint) return t('heartRate.gap', { time: formatClock(touchedMinute * 60) });
    const [minute, bpm] = touchedPoint;
    return t('heartRate.value', { bpm: Math.round(bpm), time: formatClock(minute * 60) });
  }

  function renderCurve(scales: ChartScales): ReactElement {
    const { x, y } = scales;
    const cursorMinute = touchedPoint?.[0] ?? touchedMinute;
    return (
      <>
        <SeriesLayer
          {...buildSeriesPaths(series, scales)}
          color={colors.danger}
          strokeWidth={1.75}
        />
        {cursorMinute !== null && (
          <Path d={`M${x(cursorMinute)},${y.range().join('V')}`} stroke={colors.outline} />
        )}
        {touchedPoint && (
          <Circle cx={x(touchedPoint[0])} cy={y(touchedPoint[1])} r={4} fill={colors.text} />
        )}
      </>
    );
  }

  function renderTouchArea({ x }: ChartScales): ReactElement {
    const select = (touchX: number): void => setTouchedMinute(x.invert(touchX));
    return <HorizontalDragArea testID="heart-rate-chart" onTap={select} onDrag={select} />;
  }

  return (
    <View style={styles.chart}>
      <ChartCaption
        unit={t('heartRate.unit')}
        readout={getReadout()}
        color={touchedMinute === null ? 'secondary' : 'text'}
      />
      <Chart
        summary={t('heartRate.summary', { avgHr, maxHr })}
        height={HEART_RATE_CHART_HEIGHT}
        xDomain={[0, durationMin]}
        xTicks={getMinuteTicks(
          0,
          durationMin,
          halfTimeMinute === null ? null : { value: halfTimeMinute, label: t('halfTime') },
        )}
        yTicks={getYTicks(minBpm, maxBpm)}
        renderPlot={renderCurve}
        renderOverlay={renderTouchArea}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
});
