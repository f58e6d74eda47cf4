import { sumBy } from 'es-toolkit';
import { type UnzipFileInfo, unzipSync, type Zippable, zipSync } from 'fflate';

import type { ProgressListener, ZipArchiver } from '@/platform/ZipArchiver';

import type { BinaryFileStore, Bytes } from './BinaryFileStore';

/** Unlike the native adapter, it holds the archive in memory and verifies no checksums. */
export class FflateZipArchiver implements ZipArchiver {
  constructor(private readonly fileStore: BinaryFileStore) {}

  async createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const files = await this.fileStore.listFiles(sourceDirectory);
    const entries: Zippable = {};
    for (const [index, { path }] of files.entries()) {
      entries[path.slice(sourceDirectory.length + 1)] = await this.fileStore.readBytes(path);
      onProgress?.((index + 1) / files.length);
    }
    await this.fileStore.writeBytes(archivePath, zipSync(entries, { level: 1 }) as Bytes);
  }

  async getUnpackedByteCount(archivePath: string): Promise<number> {
    const entries = listEntries(await this.fileStore.readBytes(archivePath));
    return sumBy(entries, entry => entry.originalSize);
  }

  async extractArchive(
    archivePath: string,
    targetDirectory: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const archive = await this.fileStore.readBytes(archivePath);
    const escapingEntry = listEntries(archive).find(({ name }) => name.split('/').includes('..'));
    if (escapingEntry) {
      throw new Error(`Entry name=${escapingEntry.name} is outside ${targetDirectory}`);
    }
    const files = Object.entries(unzipSync(archive, { filter: ({ name }) => !name.endsWith('/') }));
    for (const [index, [name, bytes]] of files.entries()) {
      await this.fileStore.writeBytes(`${targetDirectory}/${name}`, bytes as Bytes);
      onProgress?.((index + 1) / files.length);
    }
  }
}

function listEntries(archive: Bytes): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter: entry => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}
