import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const TONES = {
  neutral: { fill: 'surface', border: 'border', icon: 'secondary' },
  accent: { fill: 'accentSoft', border: 'accent', icon: 'onAccentSoft' },
  warning: { fill: 'warningSoft', border: 'warning', icon: 'warning' },
  danger: { fill: 'dangerSoft', border: 'danger', icon: 'danger' },
} as const;

interface BannerProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, body, tone = 'warning', action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, icon: iconColor } = TONES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="captionStrong">{title}</AppText>
        {body ? (
          <AppText variant="caption" color="secondary">
            {body}
          </AppText>
        ) : null}
        {action && isLargeText && (
          <Button variant="link" {...action} style={styles.stackedAction} />
        )}
      </View>
      {action && !isLargeText && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { maxWidth: '36%' },
  stackedAction: { alignSelf: 'flex-start' },
});
