import type { Device } from '@/platform/Device';

/** The preview has no such hardware, so each call sets a data attribute that tests can read. */
export class DatasetDevice implements Device {
  constructor(private readonly dataset: DOMStringMap) {}

  playLightHaptic(): void {
    this.dataset.hapticCount = String(Number(this.dataset.hapticCount ?? 0) + 1);
  }

  setKeepAwake(isEnabled: boolean): void {
    this.dataset.keepAwake = String(isEnabled);
  }

  async openSystemSettings(): Promise<void> {
    this.dataset.systemSettingsOpened = 'true';
  }

  async hideSplashScreen(): Promise<void> {
    this.dataset.splashScreenHidden = 'true';
  }
}
