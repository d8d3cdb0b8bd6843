import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 20;

/**
 * "Show answer" and the grade buttons replace each other at the same position, so the second half of a
 * double tap would press the other one. Taps elsewhere are never delayed or dropped.
 */
export function useDoubleTapGuard() {
  const lastTapRef = useRef({ time: -Infinity, x: 0, y: 0, isRepeat: false });

  /** For `onStartShouldSetResponderCapture` of the buttons' container. */
  function recordTap({
    nativeEvent: { pageX: x, pageY: y, timestamp: time },
  }: GestureResponderEvent): boolean {
    const last = lastTapRef.current;
    const isRepeat =
      time - last.time < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DISTANCE;
    lastTapRef.current = isRepeat ? { ...last, isRepeat } : { time, x, y, isRepeat };
    return false;
  }

  function runUnlessRepeat(action: () => void): void {
    const { isRepeat } = lastTapRef.current;
    lastTapRef.current.isRepeat = false;
    if (!isRepeat) action();
  }

  return { recordTap, runUnlessRepeat };
}
