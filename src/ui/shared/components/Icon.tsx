import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme, type ThemeColors } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
  /** A colour that does not follow the theme, such as one of `pitchColors`. Overrides `color`. */
  fixedColor?: string;
}

/** Decorative: the control or text next to it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text', fixedColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={fixedColor ?? colors[color]} />
  );
}
