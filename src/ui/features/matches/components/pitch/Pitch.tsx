import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PITCH_VIEW_BOX } from '@domain/report/pitchProjection';
import type { Sport } from '@domain/types';
import { pitchColors, radii } from '@ui/shared/theme';

import { buildMarkingsPath } from './markings';

const MARGIN = 40;
const WIDTH = PITCH_VIEW_BOX.width + 2 * MARGIN;
const HEIGHT = PITCH_VIEW_BOX.height + 2 * MARGIN;
const STRIPE_COUNT = 11;

export const PITCH_ASPECT_RATIO = WIDTH / HEIGHT;

const STRIPES_PATH = Array.from({ length: Math.ceil(STRIPE_COUNT / 2) }, (_, index) => {
  const stripeWidth = WIDTH / STRIPE_COUNT;
  return `M${2 * index * stripeWidth - MARGIN},${-MARGIN}h${stripeWidth}v${HEIGHT}h${-stripeWidth}Z`;
}).join('');

interface PitchProps {
  sport?: Sport;
  /** What the drawing shows, for screen readers. Without it the pitch is decorative. */
  label?: string;
  /** Thickens the lines so that they stay visible at the size of a list row. */
  isThumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
  /** SVG elements in `PITCH_VIEW_BOX` coordinates, drawn below the lines. */
  children?: ReactNode;
}

/** Fills the width of its parent. */
export function Pitch({
  sport = 'football',
  label,
  isThumbnail = false,
  style,
  children,
}: PitchProps): ReactElement {
  const { width, height } = PITCH_VIEW_BOX;
  const accessibility = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...accessibility} style={[styles.canvas, style]}>
      <Svg width="100%" height="100%" viewBox={`${-MARGIN} ${-MARGIN} ${WIDTH} ${HEIGHT}`}>
        <Path d={STRIPES_PATH} fill={pitchColors.stripe} />
        {children}
        <Path
          d={buildMarkingsPath(sport, width, height)}
          transform={`translate(${width / 2} ${height / 2})`}
          fill="none"
          stroke={pitchColors.line}
          strokeWidth={isThumbnail ? 7 : 4}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    aspectRatio: PITCH_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: pitchColors.grass,
  },
});
