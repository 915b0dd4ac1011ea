import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar } from '@ui/shared/components';
import { spacing, type ThemeColors } from '@ui/shared/theme';

interface LabelledBarProps {
  label: string;
  value: string;
  /** From 0 to 1. */
  fraction: number;
  color?: keyof ThemeColors;
}

export function LabelledBar({ label, value, fraction, color }: LabelledBarProps): ReactElement {
  return (
    <View accessible style={styles.bar}>
      <View style={styles.texts}>
        <AppText variant="caption" color="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="captionStrong">{value}</AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
});
