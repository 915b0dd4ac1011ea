import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type TextVariant, type ThemeColors } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  align?: 'left' | 'center' | 'right';
}

/** Text of 24 points and more is already large, so it grows less with the system text size. */
function getMaxScale(variant: TextVariant): number {
  return (typography[variant].fontSize ?? 0) >= 24 ? 1.3 : 2;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxScale(variant)}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
