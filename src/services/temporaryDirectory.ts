import { v7 as createId } from 'uuid';

import { TEMPORARY_DIRECTORY } from '@/platform/FileStore';

import type { Services } from './Services';

export function createTemporaryPath(): string {
  return `${TEMPORARY_DIRECTORY}/${createId()}`;
}

/** Runs `operation` with a new directory, which is deleted however the operation ends. */
export async function withTemporaryDirectory<Result>(
  { fileStore, logger }: Services,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = createTemporaryPath();
  try {
    return await operation(directory);
  } finally {
    await fileStore
      .deletePath(directory)
      .catch(error => logger.logProblem(`Deleting directory=${directory} failed`, error));
  }
}
