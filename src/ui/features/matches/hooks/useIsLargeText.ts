import { useWindowDimensions } from 'react-native';

/** Above this text scale a label no longer fits a third of the screen. */
const MAX_REGULAR_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
