import { tickStep } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MatchReport } from '@domain/report/matchReport';
import { isInPeriod, type Period } from '@domain/report/pitchView';
import { buildRoute } from '@domain/report/route';
import { AppText, Icon } from '@ui/shared/components';
import { createThemedStyles, radii, spacing, useTheme } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import { buildRoutePath } from './linePaths';
import { PITCH_ASPECT_RATIO } from './Pitch';

const MIN_VIEW_WIDTH_M = 30;
const PADDING_FACTOR = 1.16;

/** The track on a plain canvas, north up, with its start, a scale bar and no pitch. */
export const RouteView = memo(function RouteView({
  report,
  period,
}: {
  report: MatchReport;
  period: Period;
}): ReactElement {
  const t = useMatchText();
  const styles = useStyles();
  const { colors } = useTheme();
  const { lines, bounds } = buildRoute({
    positions: report.positions.filter(([first]) => isInPeriod(first.t, report.halfTime, period)),
  });
  const eastWestM = bounds.maxEastM - bounds.minEastM;
  const northSouthM = bounds.maxNorthM - bounds.minNorthM;
  const width =
    Math.max(eastWestM, northSouthM * PITCH_ASPECT_RATIO, MIN_VIEW_WIDTH_M) * PADDING_FACTOR;
  const height = width / PITCH_ASPECT_RATIO;
  const left = (bounds.minEastM + bounds.maxEastM - width) / 2;
  const top = -(bounds.minNorthM + bounds.maxNorthM + height) / 2;
  const scaleM = tickStep(0, width, 7);
  const start = lines[0]?.[0];
  return (
    <View
      accessible
      role="img"
      aria-label={t('pitch.routeSummary', {
        eastWest: Math.round(eastWestM),
        northSouth: Math.round(northSouthM),
      })}
      style={styles.canvas}
    >
      <Svg width="100%" height="100%" viewBox={`${left} ${top} ${width} ${height}`}>
        <Path
          d={buildRoutePath(lines)}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.85}
          strokeWidth={width / 420}
          strokeLinejoin="round"
        />
        {start && (
          <Circle
            cx={start.eastM}
            cy={-start.northM}
            r={width / 64}
            fill={colors.text}
            stroke={colors.background}
            strokeWidth={width / 160}
          />
        )}
      </Svg>
      <View style={styles.compass}>
        <Icon name="navigation" size={14} color="secondary" />
        <AppText variant="label" color="secondary">
          {t('pitch.north')}
        </AppText>
      </View>
      <View style={styles.legend}>
        <AppText variant="caption" color="secondary">
          {scaleM} {t('common:unit.m')}
        </AppText>
        <View style={[styles.scaleBar, { width: `${(100 * scaleM) / width}%` }]} />
      </View>
      <View style={styles.startLegend}>
        <Icon name="circle" size={10} />
        <AppText variant="caption" color="secondary">
          {t('pitch.start')}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  canvas: {
    aspectRatio: PITCH_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  compass: { position: 'absolute', top: spacing.sm, right: spacing.sm, alignItems: 'center' },
  legend: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, width: '100%' },
  scaleBar: { height: 2, backgroundColor: colors.secondary },
  startLegend: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
