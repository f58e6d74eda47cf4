/** Holds files that can be deleted at the next start. It is excluded from system backups. */
export const TEMPORARY_DIRECTORY = 'temporary';

export interface FileEntry {
  path: string;
  byteCount: number;
}

export interface DownloadOptions {
  signal: AbortSignal;
  timeoutMs: number;
}

/** Rejects a download. `statusCode` is null when no complete response arrived. */
export class DownloadError extends Error {
  constructor(
    url: string,
    readonly statusCode: number | null,
    options?: { cause: unknown },
  ) {
    super(`Download of url=${url} failed with statusCode=${statusCode}`, options);
    this.name = 'DownloadError';
  }
}

/**
 * The app's private files. Every path is relative, because the absolute location changes with
 * each iOS update. Methods that write create the missing parent directories, and replace an
 * existing file. On the phone, the directory `database` is reserved.
 */
export interface FileStore {
  /**
   * Returns a URI that `Image` can show. Never store it. `Image` caches by URI, so a changed image
   * needs a new path.
   */
  getFileUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Lists files recursively. A missing directory is empty. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Decodes UTF-8, and rejects with `TextEncodingError` for any other encoding. */
  readText(path: string): Promise<string>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Moves one file, not a directory, to a different path. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /**
   * Rejects with `DownloadError`, and leaves no file, unless the status code is 200. It also
   * rejects when `signal` aborts, or when no data arrives for `timeoutMs`.
   */
  downloadFile(url: string, targetPath: string, options: DownloadOptions): Promise<void>;
}

export class TextEncodingError extends Error {
  constructor(path: string, options?: { cause: unknown }) {
    super(`File at path=${path} is not valid UTF-8`, options);
    this.name = 'TextEncodingError';
  }
}
