import type { GestureResponderEvent } from 'react-native';

import { ignoreStrayTap } from '@/components/common/ignoreStrayTap';

const FIRST_TAP = { label: 'Reopen', delayMs: 0, pageX: 200 };
let startMs = 0;

function tap({ label, delayMs, pageX }: typeof FIRST_TAP, onPress: () => void) {
  const event = { timeStamp: startMs + delayMs, nativeEvent: { pageX, pageY: 800 } };
  ignoreStrayTap(label, onPress)(event as GestureResponderEvent);
}

test.each([
  ['on the replacement is dropped', { label: 'Mark completed', delayMs: 150, pageX: 205 }, 0],
  ['on the same button counts', { label: 'Reopen', delayMs: 150, pageX: 205 }, 1],
  ['somewhere else counts', { label: 'Mark completed', delayMs: 150, pageX: 50 }, 1],
  ['after a pause counts', { label: 'Mark completed', delayMs: 400, pageX: 205 }, 1],
])('a second tap %s', (_description, secondTap, expectedCallCount) => {
  startMs += 10_000;
  const onSecondPress = jest.fn();
  tap(FIRST_TAP, jest.fn());

  tap(secondTap, onSecondPress);

  expect(onSecondPress).toHaveBeenCalledTimes(expectedCallCount);
});
