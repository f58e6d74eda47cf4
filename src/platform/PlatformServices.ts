import type { DatabaseFile } from './DatabaseFile';
import type { Device } from './Device';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { ImageProcessor } from './ImageProcessor';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PhotoPicker } from './PhotoPicker';
import type { PreferenceStore } from './PreferenceStore';
import type { ShareSheet } from './ShareSheet';
import type { ZipArchiver } from './ZipArchiver';

export interface PlatformServices {
  databaseFile: DatabaseFile;
  device: Device;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  preferenceStore: PreferenceStore;
  shareSheet: ShareSheet;
  zipArchiver: ZipArchiver;
}
