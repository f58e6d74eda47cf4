export const ZIP_MIME_TYPE = 'application/zip';

export type ProgressListener = (completedFraction: number) => void;

/** Streams between files, so that no archive is held in memory. Paths are FileStore paths. */
export interface ZipArchiver {
  /** The contents of `sourceDirectory` become the root of the archive. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Reads only the central directory. Rejects for a file that is not a complete zip. */
  getUnpackedByteCount(archivePath: string): Promise<number>;
  /** Rejects for a damaged archive, and for an entry outside `targetDirectory`. */
  extractArchive(
    archivePath: string,
    targetDirectory: string,
    onProgress?: ProgressListener,
  ): Promise<void>;
}
