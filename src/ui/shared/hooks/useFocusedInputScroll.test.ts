import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Opens the keyboard over a viewport from 100 to 400 that is scrolled by 20. */
function showKeyboard(inputRect: { top: number; bottom: number }, containsInput = true) {
  const scrollTo = jest.fn();
  const viewport = {
    scrollTop: 20,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => inputRect } as never);
  const { result } = renderHook(useFocusedInputScroll);
  result.current.current = { scrollTo, getNativeScrollRef: () => viewport } as never;
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('scrolls a covered input and its note into view', () => {
  expect(showKeyboard({ top: 450, bottom: 500 })).toHaveBeenCalledWith({ y: 152 });
});

test('keeps the top of an input that is taller than the viewport in view', () => {
  expect(showKeyboard({ top: 150, bottom: 600 })).toHaveBeenCalledWith({ y: 70 });
});

test('does not scroll for a visible input', () => {
  expect(showKeyboard({ top: 200, bottom: 250 })).not.toHaveBeenCalled();
});

test('does not scroll for an input of another screen', () => {
  expect(showKeyboard({ top: 450, bottom: 500 }, false)).not.toHaveBeenCalled();
});
