import type { Device } from '@/platform/Device';

export class FakeDevice implements Device {
  hapticCount = 0;
  isKeepAwakeEnabled = false;
  openSystemSettingsCount = 0;
  isSplashScreenHidden = false;

  playLightHaptic(): void {
    this.hapticCount += 1;
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeepAwakeEnabled = isEnabled;
  }

  async openSystemSettings(): Promise<void> {
    this.openSystemSettingsCount += 1;
  }

  async hideSplashScreen(): Promise<void> {
    this.isSplashScreenHidden = true;
  }
}
