import { sumBy } from 'es-toolkit';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { ProgressListener, ZipArchiver } from '@/platform/ZipArchiver';

import type { NativeFileStore } from './NativeFileStore';

/** On both platforms, the library refuses entries outside the target and skips symbolic links. */
export class NativeZipArchiver implements ZipArchiver {
  constructor(private readonly fileStore: NativeFileStore) {}

  async createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const source = this.fileStore.getAbsolutePath(sourceDirectory);
    const target = this.fileStore.getAbsolutePath(archivePath);
    await this.fileStore.prepareTarget(archivePath);
    // Most of an archive is JPEG data, which a higher level does not shrink.
    await runWithProgress(() => zip(source, target, BEST_SPEED), onProgress);
  }

  async getUnpackedByteCount(archivePath: string): Promise<number> {
    // Unlike `getUncompressedSize` on Android, `listContents` rejects for a missing file.
    const entries = await listContents(this.fileStore.getAbsolutePath(archivePath));
    return sumBy(entries, entry => entry.size);
  }

  async extractArchive(
    archivePath: string,
    targetDirectory: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const source = this.fileStore.getAbsolutePath(archivePath);
    const target = this.fileStore.getAbsolutePath(targetDirectory);
    await runWithProgress(() => unzip(source, target), onProgress);
  }
}

/** Events are not filtered by `filePath`: it names the archive on Android and an entry on iOS. */
async function runWithProgress(
  runOperation: () => Promise<string>,
  onProgress?: ProgressListener,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await runOperation();
  } finally {
    subscription.remove();
  }
}
