import type { ReactElement } from 'react';
import { PixelRatio, Platform, Text, type TextProps } from 'react-native';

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

/**
 * Android scales `lineHeight` on its own curve and ignores `maxFontSizeMultiplier` for it. iOS keeps
 * it while fitting text, so a frame that is rounded down shrinks the text to the minimum size.
 */
function hasFixedLineHeight({ adjustsFontSizeToFit }: TextProps): boolean {
  return !adjustsFontSizeToFit && (Platform.OS !== 'android' || PixelRatio.getFontScale() <= 1);
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, ...font } = typography[variant];
  const lineStyle = hasFixedLineHeight(props) ? { lineHeight } : { includeFontPadding: false };
  return (
    <Text
      maxFontSizeMultiplier={getMaxScale(variant)}
      {...props}
      style={[font, lineStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
