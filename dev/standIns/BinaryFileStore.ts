import {
  type DownloadOptions,
  type FileEntry,
  type FileStore,
  TextEncodingError,
} from '@/platform/FileStore';

import { fetchBytes, type FetchFunction } from './fetchBytes';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Implements the text, copy and download methods of `FileStore` on `readBytes` and `writeBytes`. */
export abstract class BinaryFileStore implements FileStore {
  protected abstract readonly fetchResponse: FetchFunction;

  abstract getFileUri(path: string): string;
  abstract hasFile(path: string): Promise<boolean>;
  abstract listFiles(directory: string): Promise<FileEntry[]>;
  abstract readBytes(path: string): Promise<Bytes>;
  abstract writeBytes(path: string, bytes: Bytes): Promise<void>;
  abstract appendText(path: string, text: string): Promise<void>;
  abstract moveFile(sourcePath: string, targetPath: string): Promise<void>;
  abstract deletePath(path: string): Promise<void>;

  async readText(path: string): Promise<string> {
    const bytes = await this.readBytes(path);
    try {
      // `ignoreBOM` keeps a byte order mark in the result, as the native adapter does.
      return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
    } catch (cause) {
      throw new TextEncodingError(path, { cause });
    }
  }

  async hashFile(path: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', await this.readBytes(path));
    return [...new Uint8Array(digest)].map(byte => byte.toString(16).padStart(2, '0')).join('');
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeBytes(path, new TextEncoder().encode(text));
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeBytes(targetPath, await this.readBytes(sourcePath));
  }

  async downloadFile(url: string, targetPath: string, options: DownloadOptions): Promise<void> {
    await this.writeBytes(targetPath, await fetchBytes(this.fetchResponse, url, options));
  }
}
