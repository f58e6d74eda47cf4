import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';

import type { Device } from '@/platform/Device';

export class NativeDevice implements Device {
  playLightHaptic(): void {
    HapticFeedback.trigger('impactLight');
  }

  setKeepAwake(isEnabled: boolean): void {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  }

  openSystemSettings(): Promise<void> {
    return Linking.openSettings();
  }

  hideSplashScreen(): Promise<void> {
    return BootSplash.hide({ fade: true });
  }
}
