import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { v4 as createUuid } from 'uuid';

import { assertRelativePath } from '@/platform/assertRelativePath';
import {
  type DownloadOptions,
  type FileEntry,
  type FileStore,
  TEMPORARY_DIRECTORY,
  TextEncodingError,
} from '@/platform/FileStore';

import { decodeBase64Text, encodeBase64Text } from './base64Text';
import { downloadToFile } from './downloadToFile';
import { convertPathToUri, convertUriToPath, encodePath, getParentDirectory } from './fileUris';

/**
 * Keeps `TEMPORARY_DIRECTORY` in the caches directory, which backups skip and react-native-share
 * exposes on Android, and every other path in the documents directory.
 */
export class NativeFileStore implements FileStore {
  getAbsolutePath(path: string): string {
    assertRelativePath(path);
    if (path === '') {
      throw new Error('FileStore path must not be empty');
    }
    const isTemporary = path.split('/')[0] === TEMPORARY_DIRECTORY;
    return `${isTemporary ? RNFS.CachesDirectoryPath : RNFS.DocumentDirectoryPath}/${path}`;
  }

  getFileUri(path: string): string {
    return convertPathToUri(this.getAbsolutePath(path));
  }

  async hasFile(path: string): Promise<boolean> {
    const absolutePath = this.getAbsolutePath(path);
    return (await RNFS.exists(absolutePath)) && (await RNFS.stat(absolutePath)).isFile();
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    const absoluteDirectory = this.getAbsolutePath(directory);
    if (!(await RNFS.exists(absoluteDirectory))) {
      return [];
    }
    const children = await RNFS.readDir(absoluteDirectory);
    const entryGroups = await Promise.all(
      children.map(async child => {
        const path = `${directory}/${child.name}`;
        return child.isDirectory() ? this.listFiles(path) : [{ path, byteCount: child.size }];
      }),
    );
    return entryGroups.flat();
  }

  async readText(path: string): Promise<string> {
    const base64 = await RNFS.readFile(this.getStreamPath(path), 'base64');
    try {
      return decodeBase64Text(base64);
    } catch (cause) {
      throw new TextEncodingError(path, { cause });
    }
  }

  async hashFile(path: string): Promise<string> {
    return RNFS.hash(this.getAbsolutePath(path), 'sha256');
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.createParentDirectory(path);
    await RNFS.writeFile(this.getStreamPath(path), encodeBase64Text(text), 'base64');
  }

  async appendText(path: string, text: string): Promise<void> {
    await this.createParentDirectory(path);
    await RNFS.appendFile(this.getStreamPath(path), encodeBase64Text(text), 'base64');
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await assertExists(this.getAbsolutePath(sourcePath));
    await this.prepareTarget(targetPath);
    await RNFS.copyFile(this.getStreamPath(sourcePath), this.getStreamPath(targetPath));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.importFile(this.getFileUri(sourcePath), targetPath);
  }

  async deletePath(path: string): Promise<void> {
    const absolutePath = this.getAbsolutePath(path);
    if (await RNFS.exists(absolutePath)) {
      await RNFS.unlink(absolutePath);
    }
  }

  async downloadFile(url: string, targetPath: string, options: DownloadOptions): Promise<void> {
    // A stopped download can still write, so it never writes to `targetPath` itself.
    const partialPath = `${TEMPORARY_DIRECTORY}/${createUuid()}.partial`;
    await this.createParentDirectory(partialPath);
    try {
      await downloadToFile(url, this.getAbsolutePath(partialPath), options);
      await this.moveFile(partialPath, targetPath);
    } finally {
      await this.deletePath(partialPath);
    }
  }

  /** Moves a file that a native module wrote to `targetPath`, and returns its byte count. */
  async importFile(sourceUri: string, targetPath: string): Promise<number> {
    const sourcePath = convertUriToPath(sourceUri);
    const { size } = await RNFS.stat(sourcePath);
    await this.prepareTarget(targetPath);
    await RNFS.moveFile(sourcePath, this.getAbsolutePath(targetPath));
    return size;
  }

  /** Deletes the directory that a native module created for the file at `fileUri`. */
  async deleteParentDirectory(fileUri: string): Promise<void> {
    await RNFS.unlink(getParentDirectory(convertUriToPath(fileUri)));
  }

  /** Deletes a previous file, because iOS refuses to replace it and Android's zip appends to it. */
  async prepareTarget(path: string): Promise<void> {
    await this.createParentDirectory(path);
    await this.deletePath(path);
  }

  private async createParentDirectory(path: string): Promise<void> {
    await RNFS.mkdir(getParentDirectory(this.getAbsolutePath(path)));
  }

  /** On Android, the methods that open a stream parse their path as a URI: `#` would end it. */
  private getStreamPath(path: string): string {
    const absolutePath = this.getAbsolutePath(path);
    return Platform.OS === 'android' ? encodePath(absolutePath) : absolutePath;
  }
}

async function assertExists(absolutePath: string): Promise<void> {
  if (!(await RNFS.exists(absolutePath))) {
    throw new Error(`No file exists at absolutePath=${absolutePath}`);
  }
}
