import type { PlatformServices } from '@/platform/PlatformServices';

import { createFakePlatformServices } from '../../fakes/platform/createFakePlatformServices';
import type { Harness } from './Harness';

export async function createFakeHarness(): Promise<Harness<PlatformServices>> {
  const services = createFakePlatformServices();
  const { device, documentPicker, fileStore, networkMonitor, photoPicker, shareSheet } = services;
  return {
    services,
    restartApp: async () => createFakePlatformServices(services.rootDirectory),
    writeBytes: (path, bytes) => fileStore.writeBytes(path, bytes),
    serveDownload: (url, download) => fileStore.downloads.set(url, download),
    selectFiles: files => {
      photoPicker.queuePhotos(files);
      files.forEach(file => documentPicker.queueDocument(file));
    },
    listSharedItems: async () => [
      ...shareSheet.sharedTexts.map(text => ({ text })),
      ...shareSheet.sharedFiles.map(({ fileName, content }) => ({
        fileName,
        text: Buffer.from(content).toString(),
      })),
    ],
    setOnline: isOnline => networkMonitor.setOnline(isOnline),
    getDeviceState: () => ({ ...device, isAwake: device.isKeepAwakeEnabled }),
  };
}
