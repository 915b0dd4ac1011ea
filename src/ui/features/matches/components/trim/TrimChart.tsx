import { extent, minIndex } from 'd3-array';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { buildHeartRateCurve } from '@domain/report/heartRateCurve';
import { buildSpeedCurve } from '@domain/report/speedCurve';
import type { Interval, Recording } from '@domain/types';
import { formatClock } from '@ui/shared/format';
import { spacing, useTheme } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { formatMetric } from '../../metricFormat';
import { listCutIntervals, type TrimHandles } from '../../trimHandles';
import { getMinuteTicks, getYTicks } from '../charts/axes';
import { Chart, type ChartScales } from '../charts/Chart';
import { ChartCaption } from '../charts/ChartCaption';
import { HorizontalDragArea } from '../charts/HorizontalDragArea';
import { SeriesLayer } from '../charts/SeriesLayer';
import { buildSeriesPaths, findNearestPoint, type Series } from '../charts/seriesPaths';

/** A drag that starts within this many points of a handle moves it. */
const HANDLE_REACH = 36;
const GRIP_HEIGHT = 22;

interface Curve {
  metric: 'topSpeedKmh' | 'avgHr';
  /** Over elapsed minutes. */
  series: Series;
}

/** The speed, or the heart rate where the speed means nothing. */
function buildCurve(recording: Recording, indoor: boolean): Curve {
  const speeds = indoor ? [] : buildSpeedCurve(recording);
  if (speeds.length > 0) {
    const series: Series = speeds.map(run => run.map(({ t, speedKmh }) => [t / 60, speedKmh]));
    return { metric: 'topSpeedKmh', series };
  }
  const heartRates = buildHeartRateCurve(analyzeRecording(recording));
  return { metric: 'avgHr', series: heartRates.map(run => run.map(({ t, bpm }) => [t / 60, bpm])) };
}

function buildBandsPath(intervals: readonly Interval[], { x, y }: ChartScales): string {
  const [bottom, top] = y.range();
  return intervals
    .map(({ startSec, endSec }) => {
      const left = x(startSec / 60);
      return `M${left},${top - 1}H${x(endSec / 60)}V${bottom + 1}H${left}Z`;
    })
    .join('');
}

interface TrimChartProps {
  recording: Recording;
  indoor: boolean;
  handles: TrimHandles;
  onMoveHandle: (index: number, timeSec: number) => void;
}

export function TrimChart({
  recording,
  indoor,
  handles,
  onMoveHandle,
}: TrimChartProps): ReactElement {
  const t = useMatchText();
  const { colors } = useTheme();
  const { metric, series } = useMemo(() => buildCurve(recording, indoor), [recording, indoor]);
  const draggedHandle = useRef<{ index: number; offsetX: number } | null>(null);
  const [touchedMinute, setTouchedMinute] = useState<number | null>(null);

  const elapsedMin = Math.max(recording.elapsedSec / 60, 1);
  const isSpeed = metric === 'topSpeedKmh';
  const [minValue = 0, maxValue = 0] = extent(series.flat(), point => point[1]);
  const cutIntervals = listCutIntervals(handles, recording.elapsedSec);

  function getReadout(): string {
    if (touchedMinute === null) return t('trim.hint');
    const timeSec = touchedMinute * 60;
    const time = formatClock(timeSec);
    if (recording.pauses.some(pause => pause.startSec < timeSec && timeSec < pause.endSec)) {
      return t('trim.paused', { time });
    }
    const point = findNearestPoint(series, touchedMinute, elapsedMin / 100);
    return point ? t('trim.value', { value: formatMetric(metric, point[1], t), time }) : time;
  }

  function renderPlot(scales: ChartScales): ReactElement {
    const [bottom, top] = scales.y.range();
    const drawVerticals = (minutes: number[], from: number, to: number): string =>
      minutes.map(minute => `M${scales.x(minute)},${from}V${to}`).join('');
    const minutes = handles.map(timeSec => timeSec / 60);
    const gripTop = (top + bottom - GRIP_HEIGHT) / 2;
    const grips = drawVerticals(minutes, gripTop, gripTop + GRIP_HEIGHT);
    const cutPath = buildBandsPath(cutIntervals, scales);
    return (
      <>
        <Path d={buildBandsPath(recording.pauses, scales)} fill={colors.raised} fillOpacity={0.7} />
        <SeriesLayer
          {...buildSeriesPaths(series, scales)}
          color={isSpeed ? colors.accent : colors.danger}
          strokeWidth={1.25}
        />
        <Path d={cutPath} fill={colors.surface} fillOpacity={0.72} />
        <Path d={cutPath} fill={colors.warning} fillOpacity={0.12} />
        {touchedMinute !== null && (
          <Path d={drawVerticals([touchedMinute], top, bottom)} stroke={colors.outline} />
        )}
        <Path d={drawVerticals(minutes, top, bottom)} stroke={colors.warning} strokeWidth={2} />
        <Path d={grips} stroke={colors.warning} strokeWidth={13} strokeLinecap="round" />
        <Path
          d={drawVerticals(minutes, gripTop + 3, gripTop + GRIP_HEIGHT - 3)}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </>
    );
  }

  function renderTouchArea({ x }: ChartScales): ReactElement {
    function startDrag(touchX: number): void {
      const offsets = handles.map(timeSec => x(timeSec / 60) - touchX);
      const index = minIndex(offsets, Math.abs);
      const isInReach = Math.abs(offsets[index]) <= HANDLE_REACH;
      draggedHandle.current = isInReach ? { index, offsetX: offsets[index] } : null;
    }
    function continueDrag(touchX: number): void {
      const handle = draggedHandle.current;
      const minute = x.invert(touchX + (handle?.offsetX ?? 0));
      setTouchedMinute(minute);
      if (handle) onMoveHandle(handle.index, minute * 60);
    }
    return (
      <HorizontalDragArea
        testID="trim-chart"
        onTap={touchX => setTouchedMinute(x.invert(touchX))}
        onDragStart={startDrag}
        onDrag={continueDrag}
      />
    );
  }

  return (
    <View style={styles.chart}>
      <ChartCaption
        unit={t(isSpeed ? 'trim.speedUnit' : 'heartRate.unit')}
        readout={getReadout()}
        color={touchedMinute === null ? 'secondary' : 'text'}
      />
      <Chart
        summary={t(isSpeed ? 'trim.speedSummary' : 'trim.heartRateSummary', {
          start: formatClock(handles[0]),
          end: formatClock(handles[handles.length - 1]),
        })}
        height={160}
        xDomain={[0, elapsedMin]}
        xTicks={getMinuteTicks(0, elapsedMin, null)}
        yTicks={getYTicks(isSpeed ? 0 : minValue, maxValue)}
        renderPlot={renderPlot}
        renderOverlay={renderTouchArea}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
});
