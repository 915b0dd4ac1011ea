import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { FormTrend } from '@domain/report/formTrend';
import { AppText, Card, Pill } from '@ui/shared/components';
import { spacing, useTheme } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { HorizontalDragArea } from '../charts/HorizontalDragArea';
import { SeriesLayer } from '../charts/SeriesLayer';
import { buildSeriesPaths } from '../charts/seriesPaths';

const CHART_HEIGHT = 64;
const DOT_RADIUS = 5;
/** Score points of space below the lowest score, so that the line never lies on the baseline. */
const SCORE_PADDING = 8;

export interface FormPoint {
  score: number;
  day: string;
}

export interface FormCardProps {
  /** At least two, oldest first. */
  points: FormPoint[];
  trend: FormTrend;
}

export function FormCard({ points, trend: { average, change } }: FormCardProps): ReactElement {
  const t = useMatchText();
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const scores = points.map(point => point.score);
  const lastIndex = points.length - 1;
  const index = Math.min(touchedIndex ?? lastIndex, lastIndex);
  const [minScore = 0, maxScore = 0] = extent(scores);
  const x = scaleLinear([0, lastIndex], [DOT_RADIUS, width - DOT_RADIUS]).clamp(true);
  const y = scaleLinear([minScore - SCORE_PADDING, maxScore], [CHART_HEIGHT, DOT_RADIUS + 1]);
  const paths = buildSeriesPaths([scores.map((score, order) => [order, score])], { x, y });
  const select = (touchX: number): void => setTouchedIndex(Math.round(x.invert(touchX)));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <AppText variant="label" color="secondary">
            {t('form.title', { count: points.length })}
          </AppText>
          <View style={styles.average}>
            <AppText variant="figureLarge">{average}</AppText>
            <AppText variant="caption" color="secondary">
              {t('form.average')}
            </AppText>
          </View>
        </View>
        {change ? (
          <View
            accessible
            role="img"
            aria-label={t(change > 0 ? 'form.up' : 'form.down', { count: Math.abs(change) })}
          >
            <Pill
              icon={change > 0 ? 'arrow-up' : 'arrow-down'}
              tone={change > 0 ? 'accent' : 'neutral'}
              label={String(Math.abs(change))}
            />
          </View>
        ) : null}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('form.summary', { scores: scores.join(', ') })}
        style={styles.chart}
        onLayout={handleLayout}
      >
        <Svg width={width} height={CHART_HEIGHT} style={styles.drawing}>
          <SeriesLayer {...paths} color={colors.accent} strokeWidth={2.5} />
          <Circle cx={x(index)} cy={y(scores[index])} r={DOT_RADIUS} fill={colors.accent} />
        </Svg>
        <HorizontalDragArea testID="form-chart" onTap={select} onDrag={select} />
      </View>
      <View style={styles.axis}>
        <AppText variant="caption" color="secondary">
          {points[0].day}
        </AppText>
        <AppText variant="captionStrong">{t('form.value', { ...points[index] })}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  average: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.xs },
  chart: { height: CHART_HEIGHT },
  drawing: { position: 'absolute' },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
