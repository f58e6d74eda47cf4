import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePreference } from './usePreferences';
import { useServices } from './useServices';

/** One screen can gain focus before the other loses it, so the requests are counted. */
let requestCount = 0;

/** Keeps the display on while the calling screen is focused, unless Settings turns that off. */
export function useKeepAwake(): void {
  const { device } = useServices();
  const [isEnabled] = usePreference('keepsScreenAwake');

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      requestCount += 1;
      device.setKeepAwake(true);
      return () => {
        requestCount -= 1;
        device.setKeepAwake(requestCount > 0);
      };
    }, [device, isEnabled]),
  );
}
