import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270111, numRuns: 100 });
configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
