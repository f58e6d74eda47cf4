import { once } from 'es-toolkit';
import initSqlJs from 'sql.js';

import { BlobFileStore } from '../../../dev/standIns/BlobFileStore';
import type { BlobStorage } from '../../../dev/standIns/BlobStorage';
import { BrowserNetworkMonitor } from '../../../dev/standIns/BrowserNetworkMonitor';
import { DatasetDevice } from '../../../dev/standIns/DatasetDevice';
import { DownloadShareSheet } from '../../../dev/standIns/DownloadShareSheet';
import { FflateZipArchiver } from '../../../dev/standIns/FflateZipArchiver';
import {
  createFileInputDocumentPicker,
  createFileInputPhotoPicker,
} from '../../../dev/standIns/fileInputPickers';
import { SqlJsDatabaseFile } from '../../../dev/standIns/SqlJsDatabaseFile';
import { WebStoragePreferenceStore } from '../../../dev/standIns/WebStoragePreferenceStore';
import { createFakeFetch, type FakeDownload } from '../../fakes/platform/createFakeFetch';
import { convertToFile } from '../../fakes/platform/FakeFile';
import type { Harness } from './Harness';

const loadSqlJs = once(() => initSqlJs());

function createMemoryBlobStorage(): BlobStorage {
  const blobs = new Map<string, Blob>();
  return {
    loadBlobs: async () => new Map(blobs),
    saveBlob: async (key, blob) => void blobs.set(key, blob),
    deleteBlobs: async keys => keys.forEach(key => blobs.delete(key)),
    deleteAllBlobs: async () => blobs.clear(),
  };
}

function createMemoryWebStorage() {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => values.set(key, value),
    removeItem: (key: string) => values.delete(key),
  };
}

/** `CanvasImageProcessor` needs a real browser, so it is left out. */
export async function createBrowserHarness(): Promise<Harness> {
  const databaseStorage = createMemoryBlobStorage();
  const fileStorage = createMemoryBlobStorage();
  const webStorage = createMemoryWebStorage();
  const browserWindow = Object.assign(new EventTarget(), { navigator: { onLine: true } });
  const dataset: DOMStringMap = {};
  const downloads = new Map<string, FakeDownload>();
  const downloadedFiles: File[] = [];
  let selectedFiles: File[] = [];

  async function createServices() {
    const fetchResponse = createFakeFetch(url => downloads.get(url) ?? 404);
    const fileStore = await BlobFileStore.load(fileStorage, fetchResponse);
    return {
      databaseFile: new SqlJsDatabaseFile(await loadSqlJs(), databaseStorage, fileStore),
      device: new DatasetDevice(dataset),
      documentPicker: createFileInputDocumentPicker(fileStore, async () => selectedFiles),
      fileStore,
      networkMonitor: new BrowserNetworkMonitor(browserWindow),
      photoPicker: createFileInputPhotoPicker(fileStore, async () => selectedFiles),
      preferenceStore: new WebStoragePreferenceStore(webStorage),
      shareSheet: new DownloadShareSheet(fileStore, file => downloadedFiles.push(file)),
      zipArchiver: new FflateZipArchiver(fileStore),
    };
  }

  const services = await createServices();
  return {
    services,
    restartApp: createServices,
    writeBytes: (path, bytes) => services.fileStore.writeBytes(path, new Uint8Array(bytes)),
    serveDownload: (url, download) => downloads.set(url, download),
    selectFiles: files => (selectedFiles = files.map(convertToFile)),
    listSharedItems: () =>
      Promise.all(
        downloadedFiles.map(async file => ({ fileName: file.name, text: await file.text() })),
      ),
    setOnline: isOnline => {
      browserWindow.navigator.onLine = isOnline;
      browserWindow.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    },
    getDeviceState: () => ({
      hapticCount: Number(dataset.hapticCount ?? 0),
      isAwake: dataset.keepAwake === 'true',
      isSplashScreenHidden: dataset.splashScreenHidden === 'true',
    }),
  };
}
