import { createBrowserHarness } from './createBrowserHarness';
import { createFakeHarness } from './createFakeHarness';
import { createNativeHarness } from './createNativeHarness';

export const IMPLEMENTATIONS_WITHOUT_BROWSER = [
  { name: 'iOS adapter', createHarness: () => createNativeHarness('ios') },
  { name: 'Android adapter', createHarness: () => createNativeHarness('android') },
  { name: 'fake', createHarness: createFakeHarness },
];

export const IMPLEMENTATIONS = [
  ...IMPLEMENTATIONS_WITHOUT_BROWSER,
  { name: 'browser stand-in', createHarness: createBrowserHarness },
];
