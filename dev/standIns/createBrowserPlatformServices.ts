import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { PlatformServices } from '@/platform/PlatformServices';

import { BlobFileStore } from './BlobFileStore';
import { createIndexedDbStorage } from './BlobStorage';
import { BrowserNetworkMonitor } from './BrowserNetworkMonitor';
import { CanvasImageProcessor } from './CanvasImageProcessor';
import { DatasetDevice } from './DatasetDevice';
import { DownloadShareSheet, startDownload } from './DownloadShareSheet';
import { FflateZipArchiver } from './FflateZipArchiver';
import {
  createFileInputDocumentPicker,
  createFileInputPhotoPicker,
  openFileChooser,
} from './fileInputPickers';
import { SqlJsDatabaseFile } from './SqlJsDatabaseFile';
import { WebStoragePreferenceStore } from './WebStoragePreferenceStore';

/** `fileStore` also writes bytes and blobs, which sample data needs for its images. */
export interface BrowserPlatformServices extends PlatformServices {
  fileStore: BlobFileStore;
}

const databaseStorage = createIndexedDbStorage('sprueline-database');
const fileStorage = createIndexedDbStorage('sprueline-files');

export async function createBrowserPlatformServices(): Promise<BrowserPlatformServices> {
  const [sqlJs, fileStore] = await Promise.all([
    initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    BlobFileStore.load(fileStorage, (url, options) => fetch(url, options)),
  ]);
  return {
    databaseFile: new SqlJsDatabaseFile(sqlJs, databaseStorage, fileStore),
    device: new DatasetDevice(document.documentElement.dataset),
    documentPicker: createFileInputDocumentPicker(fileStore, openFileChooser),
    fileStore,
    imageProcessor: new CanvasImageProcessor(fileStore),
    networkMonitor: new BrowserNetworkMonitor(window),
    photoPicker: createFileInputPhotoPicker(fileStore, openFileChooser),
    preferenceStore: new WebStoragePreferenceStore(localStorage),
    shareSheet: new DownloadShareSheet(fileStore, startDownload),
    zipArchiver: new FflateZipArchiver(fileStore),
  };
}

/** Returns the preview to a fresh install. Call it before `createBrowserPlatformServices`. */
export async function clearBrowserStorage(): Promise<void> {
  localStorage.clear();
  await Promise.all([databaseStorage.deleteAllBlobs(), fileStorage.deleteAllBlobs()]);
}
