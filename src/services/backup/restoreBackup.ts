import { isConstraintError, truncateWriteAheadLog } from '@/database/databaseHealth';
import { deleteAllRecords, insertRecords } from '@/database/repositories/backupRepository';
import { DRAFTS_DIRECTORY } from '@/services/kitDraft/draftStorage';
import { kitFilesMutex, KITS_DIRECTORY } from '@/services/kitFiles';
import type { LongTask } from '@/services/LongTask';
import type { Services } from '@/services/Services';
import { deleteUnreferencedKitFiles } from '@/services/startup/leftoverFiles';

import { createSubtask } from './createSubtask';
import { DamagedBackupError, readChunk, type ValidatedBackup } from './readBackup';

/**
 * Replaces the collection, all or nothing. Stored photos are immutable and uniquely named, so the
 * backup's photos can be added beside the current ones before one transaction switches the rows. A
 * process that is killed at any point leaves, at worst, files that no row refers to.
 */
export async function restoreBackup(
  services: Services,
  backup: ValidatedBackup,
  task: LongTask,
): Promise<void> {
  const { fileStore, logger } = services;
  await kitFilesMutex.runExclusive(async () => {
    const addedPaths: string[] = [];
    try {
      await addPhotos(services, backup, addedPaths, createSubtask(task, [0, 20], 'Adding photos'));
      await replaceRecords(services, backup, createSubtask(task, [20, 95], 'Restoring your kits'));
    } catch (error) {
      for (const path of addedPaths) {
        await fileStore
          .deletePath(path)
          .catch(cause => logger.logProblem(`Deleting path=${path} failed`, cause));
      }
      throw isConstraintError(error) ? new DamagedBackupError(String(error)) : error;
    }
  });
  await releaseReplacedStorage(services).catch(error =>
    logger.logProblem('Releasing storage after a restore failed', error),
  );
}

/** Appends each new path to `addedPaths`, so that the caller can undo a partial result. */
async function addPhotos(
  { fileStore }: Services,
  { directory, photoFiles }: ValidatedBackup,
  addedPaths: string[],
  task: LongTask,
): Promise<void> {
  const storedFiles = await fileStore.listFiles(KITS_DIRECTORY);
  const storedByteCounts = new Map(storedFiles.map(file => [file.path, file.byteCount]));
  for (const [index, { path, byteCount }] of photoFiles.entries()) {
    task.reportProgress(index / photoFiles.length);
    const storedByteCount = storedByteCounts.get(path);
    if (storedByteCount === undefined) addedPaths.push(path);
    // A stored file that is shorter was truncated, for example by an interrupted restore.
    if (storedByteCount === undefined || storedByteCount < byteCount) {
      await fileStore.moveFile(`${directory}/${path}`, path);
    }
  }
}

function replaceRecords(
  services: Services,
  backup: ValidatedBackup,
  task: LongTask,
): Promise<void> {
  const { chunkCount } = backup.manifest;
  task.reportProgress(0);
  return services.database.transaction().execute(async transaction => {
    await deleteAllRecords(transaction);
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
      await insertRecords(transaction, await readChunk(services, backup, chunkIndex));
      task.reportProgress((chunkIndex + 1) / chunkCount);
    }
  });
}

async function releaseReplacedStorage(services: Services): Promise<void> {
  await services.fileStore.deletePath(DRAFTS_DIRECTORY);
  await deleteUnreferencedKitFiles(services);
  await truncateWriteAheadLog(services.database);
}
