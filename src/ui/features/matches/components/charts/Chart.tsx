import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@ui/shared/components';
import { useTheme } from '@ui/shared/theme';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { AxisTick } from './axes';

const MARGIN = { top: 8, right: 8, bottom: 22, left: 32 };
const LABEL_WIDTH = 48;
const LABEL_HEIGHT = 16;

export interface ChartScales {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

interface ChartProps {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  height: number;
  xDomain: [number, number];
  xTicks: AxisTick[];
  /** Ascending. The first and the last are the domain. */
  yTicks: number[];
  /** Returns SVG elements. */
  renderPlot: (scales: ChartScales) => ReactNode;
  /** Returns views that lie over the whole chart, such as its touch area. */
  renderOverlay: (scales: ChartScales) => ReactNode;
}

/** The scales, grid and axis labels that every chart shares. */
export function Chart({
  summary,
  height,
  xDomain,
  xTicks,
  yTicks,
  renderPlot,
  renderOverlay,
}: ChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const right = width - MARGIN.right;
  const x = scaleLinear(xDomain, [MARGIN.left, right]).clamp(true);
  const y = scaleLinear(
    [yTicks[0], yTicks[yTicks.length - 1]],
    [height - MARGIN.bottom, MARGIN.top],
  );
  const grid = yTicks.map(tick => `M${MARGIN.left},${y(tick)}H${right}`).join('');
  const markers = xTicks
    .filter(tick => tick.isMarked)
    .map(tick => `M${x(tick.value)},${y.range().join('V')}`)
    .join('');
  return (
    <View accessible role="img" aria-label={summary} style={{ height }} onLayout={handleLayout}>
      <Svg width={width} height={height} style={styles.drawing}>
        <Path d={grid} stroke={colors.border} />
        <Path d={markers} stroke={colors.outline} strokeDasharray={[2, 3]} />
        {renderPlot({ x, y })}
      </Svg>
      {yTicks.map(tick => (
        <AppText
          key={tick}
          allowFontScaling={false}
          selectable={false}
          color="secondary"
          variant="caption"
          align="right"
          style={[styles.yLabel, { top: y(tick) - LABEL_HEIGHT / 2 }]}
        >
          {tick}
        </AppText>
      ))}
      {xTicks.map(tick => (
        <AppText
          key={tick.value}
          allowFontScaling={false}
          selectable={false}
          color="secondary"
          variant="caption"
          align="center"
          style={[styles.xLabel, { left: x(tick.value) - LABEL_WIDTH / 2 }]}
        >
          {tick.label}
        </AppText>
      ))}
      {renderOverlay({ x, y })}
    </View>
  );
}

const label = { position: 'absolute', fontSize: 11, lineHeight: LABEL_HEIGHT } as const;

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
  yLabel: { ...label, left: 0, width: MARGIN.left - 8 },
  xLabel: { ...label, bottom: 0, width: LABEL_WIDTH },
});
