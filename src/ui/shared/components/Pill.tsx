import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  accent: { fill: 'accentSoft', text: 'onAccentSoft' },
  neutral: { fill: 'raised', text: 'text' },
  warning: { fill: 'warningSoft', text: 'warning' },
} as const;

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

/** A short status that cannot be pressed. */
export function Pill({ label, icon, tone = 'accent' }: PillProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <AppText variant="captionStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
