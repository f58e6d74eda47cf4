import { assertRelativePath } from '@/platform/assertRelativePath';
import type { FileEntry } from '@/platform/FileStore';

import { BinaryFileStore, type Bytes } from './BinaryFileStore';
import type { BlobStorage } from './BlobStorage';
import type { FetchFunction } from './fetchBytes';

/** An empty document, which fails to load as an image just as a missing file does. */
const MISSING_FILE_URI = 'data:,';

/** Keeps a handle to every blob in memory, so that `getFileUri` is synchronous. */
export class BlobFileStore extends BinaryFileStore {
  private readonly objectUrls = new Map<string, string>();

  private constructor(
    private readonly blobs: Map<string, Blob>,
    private readonly storage: BlobStorage,
    protected readonly fetchResponse: FetchFunction,
  ) {
    super();
  }

  static async load(storage: BlobStorage, fetchResponse: FetchFunction): Promise<BlobFileStore> {
    return new BlobFileStore(await storage.loadBlobs(), storage, fetchResponse);
  }

  getFileUri(path: string): string {
    const blob = this.blobs.get(path);
    if (!blob) {
      return MISSING_FILE_URI;
    }
    const objectUrl = this.objectUrls.get(path) ?? URL.createObjectURL(blob);
    this.objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  getBlob(path: string): Blob {
    const blob = this.blobs.get(path);
    if (!blob) {
      throw new Error(`No file exists at path=${path}`);
    }
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    assertRelativePath(path);
    this.revokeObjectUrl(path);
    this.blobs.set(path, blob);
    await this.storage.saveBlob(path, blob);
  }

  async hasFile(path: string): Promise<boolean> {
    return this.blobs.has(path);
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    const prefix = directory === '' ? '' : `${directory}/`;
    return [...this.blobs]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, blob]) => ({ path, byteCount: blob.size }));
  }

  async readBytes(path: string): Promise<Bytes> {
    return new Uint8Array(await this.getBlob(path).arrayBuffer());
  }

  writeBytes(path: string, bytes: Bytes): Promise<void> {
    return this.writeBlob(path, new Blob([bytes]));
  }

  appendText(path: string, text: string): Promise<void> {
    return this.writeBlob(path, new Blob([this.blobs.get(path) ?? '', text]));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.copyFile(sourcePath, targetPath);
    await this.deletePath(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    assertRelativePath(path);
    const descendants = await this.listFiles(path);
    const deletedPaths = [path, ...descendants.map(file => file.path)];
    for (const deletedPath of deletedPaths) {
      this.revokeObjectUrl(deletedPath);
      this.blobs.delete(deletedPath);
    }
    await this.storage.deleteBlobs(deletedPaths);
  }

  private revokeObjectUrl(path: string): void {
    const objectUrl = this.objectUrls.get(path);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      this.objectUrls.delete(path);
    }
  }
}
