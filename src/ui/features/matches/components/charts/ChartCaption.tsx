import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@ui/shared/components';
import { spacing, type ThemeColors } from '@ui/shared/theme';

interface ChartCaptionProps {
  /** The unit of the y axis. */
  unit: string;
  /** The touched value. It is above the chart so that the finger does not cover it. */
  readout: string;
  color: keyof ThemeColors;
}

export function ChartCaption({ unit, readout, color }: ChartCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondary">
        {unit}
      </AppText>
      <AppText variant="captionStrong" color={color}>
        {readout}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
