import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@ui/shared/theme';

/** Screen padding, card padding and card border, on both sides. */
const CARD_INSET = 2 * (spacing.lg + spacing.lg + 1);

/** The width of a view. Until the first layout it is the content width of a full-width card. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A covered screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setMeasuredWidth(nativeEvent.layout.width);
  }

  return [measuredWidth ?? windowWidth - CARD_INSET, handleLayout];
}
