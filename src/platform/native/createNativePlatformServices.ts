import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PlatformServices } from '@/platform/PlatformServices';

import { NativeDevice } from './NativeDevice';
import { NativeDocumentPicker } from './NativeDocumentPicker';
import { NativeFileStore } from './NativeFileStore';
import { NativeImageProcessor } from './NativeImageProcessor';
import { NativePhotoPicker } from './NativePhotoPicker';
import { NativeShareSheet } from './NativeShareSheet';
import { NativeZipArchiver } from './NativeZipArchiver';
import { NetInfoNetworkMonitor } from './NetInfoNetworkMonitor';
import { NitroDatabaseFile } from './NitroDatabaseFile';

export function createNativePlatformServices(): PlatformServices {
  const fileStore = new NativeFileStore();
  return {
    databaseFile: new NitroDatabaseFile(fileStore),
    device: new NativeDevice(),
    documentPicker: new NativeDocumentPicker(fileStore),
    fileStore,
    imageProcessor: new NativeImageProcessor(fileStore),
    networkMonitor: new NetInfoNetworkMonitor(),
    photoPicker: new NativePhotoPicker(fileStore),
    preferenceStore: createAsyncStorage('preferences'),
    shareSheet: new NativeShareSheet(fileStore),
    zipArchiver: new NativeZipArchiver(fileStore),
  };
}
