import type { PlatformServices } from '@/platform/PlatformServices';

import type { FakeDownload } from '../../fakes/platform/createFakeFetch';
import type { FakeFile } from '../../fakes/platform/FakeFile';

/** One implementation of the platform services, with controls for the world around it. */
export interface Harness<Services = Omit<PlatformServices, 'imageProcessor'>> {
  services: Services;
  /** Returns new services on the same storage. */
  restartApp(): Promise<Services>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  serveDownload(url: string, download: FakeDownload): void;
  /** Sets what the user selects in the next picker. */
  selectFiles(files: FakeFile[]): void;
  listSharedItems(): Promise<{ fileName?: string; text: string }[]>;
  setOnline(isOnline: boolean): void;
  getDeviceState(): { hapticCount: number; isAwake: boolean; isSplashScreenHidden: boolean };
}
