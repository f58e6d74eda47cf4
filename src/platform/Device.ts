export interface Device {
  playLightHaptic(): void;
  setKeepAwake(isEnabled: boolean): void;
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): Promise<void>;
}
