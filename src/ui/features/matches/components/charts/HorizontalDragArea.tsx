import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const DRAG_THRESHOLD = 4;

/** Every `x` is in points from the left edge of the area. */
interface HorizontalDragAreaProps {
  testID: string;
  onTap: (x: number) => void;
  onDragStart?: (x: number) => void;
  onDrag: (x: number) => void;
}

/**
 * Covers its parent and reports taps and horizontal drags. The inner view takes every touch but
 * lets an enclosing ScrollView cancel it. The outer view takes over once the movement is
 * horizontal, and then blocks scrolling.
 */
export function HorizontalDragArea({
  testID,
  onTap,
  onDragStart,
  onDrag,
}: HorizontalDragAreaProps): ReactElement {
  const touchStart = useRef({ x: 0, pageX: 0, pageY: 0 });

  function recordTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const { locationX, pageX, pageY } = nativeEvent;
    touchStart.current = { x: locationX, pageX, pageY };
  }

  function isHorizontalDrag({ nativeEvent }: GestureResponderEvent): boolean {
    const distanceX = Math.abs(nativeEvent.pageX - touchStart.current.pageX);
    const distanceY = Math.abs(nativeEvent.pageY - touchStart.current.pageY);
    return distanceX > DRAG_THRESHOLD && distanceX > distanceY;
  }

  // Android reports `locationX` relative to whichever view is under the finger, so use `pageX`.
  function reportDrag({ nativeEvent }: GestureResponderEvent): void {
    onDrag(touchStart.current.x + nativeEvent.pageX - touchStart.current.pageX);
  }

  function startDrag(): boolean {
    onDragStart?.(touchStart.current.x);
    // Returning true from `onResponderGrant` blocks the native ScrollView on Android.
    return true;
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onMoveShouldSetResponder={isHorizontalDrag}
      onResponderGrant={startDrag}
      onResponderMove={reportDrag}
      onResponderTerminationRequest={() => false}
    >
      <View
        testID={testID}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={recordTouchStart}
        onResponderRelease={() => onTap(touchStart.current.x)}
      />
    </View>
  );
}
