import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MS, TOUCH_TARGET } from '@/theme/metrics';

let lastTap = { label: '', timeStamp: -Infinity, x: 0, y: 0 };

/**
 * Many buttons are replaced by another once they are pressed, such as Reopen by Mark completed.
 * This drops the second half of a double tap when it lands on the replacement. Repeated taps on
 * one button all count, and so does a screen reader's press, which has no position.
 */
export function ignoreStrayTap(
  label: string,
  onPress: () => void,
): (event?: GestureResponderEvent) => void {
  return event => {
    if (event?.nativeEvent !== undefined) {
      const { pageX: x, pageY: y } = event.nativeEvent;
      const isStray =
        label !== lastTap.label &&
        event.timeStamp - lastTap.timeStamp < DOUBLE_TAP_MS &&
        Math.hypot(x - lastTap.x, y - lastTap.y) < TOUCH_TARGET;
      if (isStray) return;
      lastTap = { label, timeStamp: event.timeStamp, x, y };
    }
    onPress();
  };
}
