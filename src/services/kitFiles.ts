import { Mutex } from 'async-mutex';
import { v7 as createId } from 'uuid';

import { getKitFilePaths } from '@/database/repositories/kitRepository';

import { getFileExtension } from './getFileExtension';
import type { Services } from './Services';

/** Holds one directory for each kit. Its files are never overwritten, only added and deleted. */
export const KITS_DIRECTORY = 'kits';

/** Held from the first new file to the last deletion, so that no clean-up sees a change halfway. */
export const kitFilesMutex = new Mutex();

/** Moves or copies a file into the kit's directory, and returns the path to store. */
export type StoreFile = (sourcePath: string, mode?: 'move' | 'copy') => Promise<string>;

export function getKitDirectory(kitId: string): string {
  return `${KITS_DIRECTORY}/${kitId}`;
}

/**
 * Changes a kit's files and rows together. `change` stores the new files and then commits one
 * transaction. Afterwards every file that no row refers to is deleted: the replaced files after a
 * success, and the new files after a failure.
 */
export function changeKitFiles<Result>(
  services: Services,
  kitId: string,
  change: (storeFile: StoreFile) => Promise<Result>,
): Promise<Result> {
  const { fileStore, logger } = services;

  const storeFile: StoreFile = async (sourcePath, mode = 'move') => {
    const extension = getFileExtension(sourcePath) ?? '';
    const targetPath = `${getKitDirectory(kitId)}/${createId()}${extension}`;
    if (mode === 'move') await fileStore.moveFile(sourcePath, targetPath);
    else await fileStore.copyFile(sourcePath, targetPath);
    return targetPath;
  };

  return kitFilesMutex.runExclusive(async () => {
    try {
      return await change(storeFile);
    } finally {
      await deleteUnreferencedFiles(services, kitId).catch(error =>
        logger.logProblem(`Deleting unreferenced files of kitId=${kitId} failed`, error),
      );
    }
  });
}

async function deleteUnreferencedFiles(
  { database, fileStore }: Services,
  kitId: string,
): Promise<void> {
  const directory = getKitDirectory(kitId);
  const referencedPaths = new Set(await getKitFilePaths(database, kitId));
  if (referencedPaths.size === 0) return fileStore.deletePath(directory);

  for (const { path } of await fileStore.listFiles(directory)) {
    if (!referencedPaths.has(path)) await fileStore.deletePath(path);
  }
}
