import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** The height kept visible below the input, for its hint or error. */
const NOTE_HEIGHT = 32;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;
  const viewportRect = viewport.getBoundingClientRect();
  const inputRect = input.getBoundingClientRect();
  // The top of the input stays visible even when the whole input does not fit.
  const distance = Math.min(
    inputRect.bottom + NOTE_HEIGHT - viewportRect.bottom,
    inputRect.top - viewportRect.top,
  );
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance });
}

/**
 * Returns the ref for a ScrollView that shrinks when the keyboard opens, and keeps its focused input
 * in view. Android's ScrollView does that itself when it is resized, but that of iOS does not.
 */
export function useFocusedInputScroll(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) scrollToFocusedInput(scrollViewRef.current);
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
