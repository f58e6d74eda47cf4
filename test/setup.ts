import '@shopify/flash-list/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270111, numRuns: 100 });
configure({ asyncUtilTimeout: 10_000 });

function unreference(timer: unknown) {
  return (timer as NodeJS.Timeout).unref();
}

// React Query's clean-up timers run for minutes, and must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unreference(setTimeout(callback, delayMs)),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => unreference(setInterval(callback, delayMs)),
  clearInterval: timer => clearInterval(timer),
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
