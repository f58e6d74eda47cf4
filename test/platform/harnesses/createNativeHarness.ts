import '../nativeModules/installNativeModules';

import { rmSync, writeFileSync } from 'node:fs';

import { Platform } from 'react-native';

import { createNativePlatformServices } from '@/platform/native/createNativePlatformServices';
import { NativeFileStore } from '@/platform/native/NativeFileStore';
import type { PlatformServices } from '@/platform/PlatformServices';

import {
  bootSplashModule,
  hapticFeedbackModule,
  keepAwakeModule,
  storedValues,
} from '../nativeModules/deviceModules';
import { downloads } from '../nativeModules/fileSystemModule';
import { setConnectionType } from '../nativeModules/netInfoModule';
import { selection } from '../nativeModules/pickerModules';
import { sharedItems } from '../nativeModules/shareModule';
import { CONTAINER_DIRECTORY, createContainer } from '../nativeModules/simulatedPhone';
import type { Harness } from './Harness';

function resetPhone(operatingSystem: 'ios' | 'android') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  rmSync(CONTAINER_DIRECTORY, { recursive: true, force: true });
  createContainer();
  downloads.clear();
  storedValues.clear();
  selection.files = [];
  sharedItems.length = 0;
  setConnectionType('wifi');
}

export async function createNativeHarness(
  operatingSystem: 'ios' | 'android',
): Promise<Harness<PlatformServices>> {
  resetPhone(operatingSystem);
  const fileStore = new NativeFileStore();
  return {
    services: createNativePlatformServices(),
    restartApp: async () => createNativePlatformServices(),
    writeBytes: async (path, bytes) => {
      await fileStore.prepareTarget(path);
      writeFileSync(fileStore.getAbsolutePath(path), bytes);
    },
    serveDownload: (url, download) => downloads.set(url, download),
    selectFiles: files => (selection.files = files),
    listSharedItems: async () => sharedItems,
    setOnline: isOnline => setConnectionType(isOnline ? 'wifi' : 'none'),
    getDeviceState: () => ({
      hapticCount: hapticFeedbackModule.trigger.mock.calls.length,
      isAwake:
        keepAwakeModule.activate.mock.calls.length > keepAwakeModule.deactivate.mock.calls.length,
      isSplashScreenHidden: bootSplashModule.hide.mock.calls.length > 0,
    }),
  };
}
