import prettyBytes from 'pretty-bytes';

import { UserFacingError } from '@/domain/UserFacingError';
import type { FileEntry } from '@/platform/FileStore';

import { type LongTask, throwIfCancelled } from './LongTask';
import type { Services } from './Services';

export interface ExtractionOptions {
  archivePath: string;
  targetDirectory: string;
  maxUnpackedByteCount: number;
  task: LongTask;
}

/** The zip library has no error code for a full disk, and passes on the system's message. */
const FULL_DISK_PATTERN = /ENOSPC|no space left|enough space|disk is full/i;

/**
 * Extracts a zip file that the builder picked, and returns its files with their FileStore paths.
 * The caller deletes `targetDirectory`, also after a failure.
 */
export async function extractPickedArchive(
  { fileStore, zipArchiver }: Services,
  { archivePath, targetDirectory, maxUnpackedByteCount, task }: ExtractionOptions,
): Promise<FileEntry[]> {
  const unpackedByteCount = await zipArchiver.getUnpackedByteCount(archivePath).catch(cause => {
    throw new UserFacingError(
      'This file is incomplete, or isn’t a zip file. If it was downloaded or sent to you, get it again.',
      { cause },
    );
  });
  if (unpackedByteCount > maxUnpackedByteCount) {
    throw new UserFacingError(
      `This file unpacks to more than the limit of ${prettyBytes(maxUnpackedByteCount)}.`,
    );
  }

  throwIfCancelled(task.signal);
  await zipArchiver
    .extractArchive(archivePath, targetDirectory, fraction => task.reportProgress(fraction))
    .catch(cause => {
      throw new UserFacingError(describeExtractionFailure(cause, unpackedByteCount), { cause });
    });
  throwIfCancelled(task.signal);
  return fileStore.listFiles(targetDirectory);
}

function describeExtractionFailure(error: unknown, unpackedByteCount: number): string {
  const size = prettyBytes(unpackedByteCount);
  return FULL_DISK_PATTERN.test(String(error))
    ? `Your phone is out of storage. Unpacking this file needs ${size}. Free some space and try again.`
    : `This file couldn’t be unpacked. If your phone has ${size} free, the file is damaged, or holds a path outside its own folder.`;
}
