import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { fonts, pitchColors } from '@ui/shared/theme';

import { useCardScale } from './cardLayout';

interface CardTextProps extends TextProps {
  /** In card units. */
  size: number;
  font?: keyof typeof fonts;
  color?: 'text' | 'secondary' | 'highlight';
}

/** Follows neither the theme nor the system text size, so every phone gives the same image. */
export function CardText({
  size,
  font = 'bold',
  color = 'text',
  style,
  ...props
}: CardTextProps): ReactElement {
  const scale = useCardScale();
  const textStyle = {
    fontFamily: fonts[font],
    fontSize: scale(size),
    lineHeight: scale(size * 1.2),
    color: pitchColors[color],
  };
  return <Text allowFontScaling={false} numberOfLines={1} {...props} style={[textStyle, style]} />;
}

export function CardLabel({ children }: { children: string }): ReactElement {
  const scale = useCardScale();
  return (
    <CardText
      size={11}
      color="secondary"
      style={{ letterSpacing: scale(0.8), textTransform: 'uppercase' }}
    >
      {children}
    </CardText>
  );
}
