import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@ui/shared/theme';

/** The part of a screen that stays between its header and its scrolling content. */
export function PinnedArea({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.area}>{children}</View>;
}

const styles = StyleSheet.create({
  area: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
