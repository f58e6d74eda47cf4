import { statSync } from 'node:fs';
import { appendFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { assertRelativePath } from '@/platform/assertRelativePath';
import type { FileEntry } from '@/platform/FileStore';

import { BinaryFileStore, type Bytes } from '../../../dev/standIns/BinaryFileStore';
import { createFakeFetch, type FakeDownload } from './createFakeFetch';

const HTTP_NOT_FOUND = 404;

function getStatistics(absolutePath: string) {
  return statSync(absolutePath, { throwIfNoEntry: false });
}

export class NodeFileStore extends BinaryFileStore {
  /** Runs before each write, move or deletion. It may return a promise to delay, or throw. */
  onWrite?: (path: string) => unknown;
  /** Responses by URL. Any other URL answers 404. */
  readonly downloads = new Map<string, FakeDownload>();
  /** Replaces the lookup in `downloads`. */
  onDownload?: (url: string) => FakeDownload | Promise<FakeDownload>;
  readonly requestedUrls: string[] = [];

  constructor(private readonly rootDirectory: string) {
    super();
  }

  protected readonly fetchResponse = createFakeFetch(url => {
    this.requestedUrls.push(url);
    return this.onDownload?.(url) ?? this.downloads.get(url) ?? HTTP_NOT_FOUND;
  });

  getAbsolutePath(path: string): string {
    assertRelativePath(path);
    return join(this.rootDirectory, path);
  }

  getFileUri(path: string): string {
    return pathToFileURL(this.getAbsolutePath(path)).href;
  }

  async hasFile(path: string): Promise<boolean> {
    return getStatistics(this.getAbsolutePath(path))?.isFile() ?? false;
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    const absoluteDirectory = this.getAbsolutePath(directory);
    if (!getStatistics(absoluteDirectory)) {
      return [];
    }
    const relativePaths = await readdir(absoluteDirectory, { recursive: true });
    return [...relativePaths].flatMap(relativePath => {
      const statistics = getStatistics(join(absoluteDirectory, relativePath));
      const path = join(directory, relativePath);
      return statistics?.isFile() ? [{ path, byteCount: statistics.size }] : [];
    });
  }

  async readBytes(path: string): Promise<Bytes> {
    return new Uint8Array(await readFile(this.getAbsolutePath(path)));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await writeFile(await this.prepareTarget(path), bytes);
  }

  async appendText(path: string, text: string): Promise<void> {
    await appendFile(await this.prepareTarget(path), text);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await rename(this.getAbsolutePath(sourcePath), await this.prepareTarget(targetPath));
  }

  async deletePath(path: string): Promise<void> {
    await this.onWrite?.(path);
    await rm(this.getAbsolutePath(path), { recursive: true, force: true });
  }

  private async prepareTarget(path: string): Promise<string> {
    await this.onWrite?.(path);
    const absolutePath = this.getAbsolutePath(path);
    await mkdir(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }
}
