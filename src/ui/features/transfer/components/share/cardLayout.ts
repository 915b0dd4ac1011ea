import { useWindowDimensions } from 'react-native';

import { spacing } from '@ui/shared/theme';

/** The card is drawn in these units and scaled as a whole. 4:5 fits a feed and a chat uncropped. */
export const CARD_SIZE = { width: 360, height: 450 } as const;

const MAX_SCALE = 1.15;

/** Returns the function that converts card units to points on this screen. */
export function useCardScale(): (units: number) => number {
  const { width } = useWindowDimensions();
  const scale = Math.min((width - 2 * spacing.lg) / CARD_SIZE.width, MAX_SCALE);
  return units => units * scale;
}
