import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components';
import { radii, useTheme } from '@ui/shared/theme';

const TONES = {
  accent: { fill: 'accentSoft', icon: 'onAccentSoft' },
  neutral: { fill: 'raised', icon: 'secondary' },
  danger: { fill: 'dangerSoft', icon: 'danger' },
} as const;

export interface IconTileProps {
  icon: IconName;
  tone: keyof typeof TONES;
}

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Icon name={icon} color={TONES[tone].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
