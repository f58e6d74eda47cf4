import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** True until the network monitor reports otherwise. */
export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);
  return isOnline;
}
