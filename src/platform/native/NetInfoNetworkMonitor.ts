import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/platform/NetworkMonitor';

export class NetInfoNetworkMonitor implements NetworkMonitor {
  constructor() {
    // By default NetInfo polls a Google address. The app contacts only its catalog server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    // `isInternetReachable` is unusable: without the probe it is always false on iOS.
    return NetInfo.addEventListener(({ type, isConnected }) =>
      listener(type === 'unknown' || isConnected !== false),
    );
  }
}
