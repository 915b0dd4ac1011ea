import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarColors, fonts, radii, white } from '../theme';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

function selectColor(name: string): string {
  const hash = Array.from(name).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 997, 0);
  return avatarColors[hash % avatarColors.length];
}

/** Decorative initials. A name has the same colour on every screen. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: selectColor(name) }]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  initials: { color: white, fontFamily: fonts.bold },
});
