import { DeviceEventEmitter } from 'react-native';

import { createNativeEventMethods } from './simulatedPhone';

let state = { type: 'wifi', isConnected: true as boolean | null };

/** Both platforms send `isConnected: false` for the type `unknown`. */
export function setConnectionType(
  type: 'wifi' | 'none' | 'unknown',
  isConnected: boolean | null = type === 'wifi',
) {
  state = { type, isConnected };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

/** Follows RNCNetInfo.mm, whose state has no `isInternetReachable` and so triggers the probe. */
export const netInfoModule = {
  ...createNativeEventMethods(),
  configure: jest.fn(),
  getCurrentState: async () => state,
};
