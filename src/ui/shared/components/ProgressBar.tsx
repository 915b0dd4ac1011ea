import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type ThemeColors } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: keyof ThemeColors;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'accent', label }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const accessibility = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      } as const)
    : {};
  return (
    <View {...accessibility} style={[styles.bar, { backgroundColor: colors.raised }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.round },
});
