import { format } from 'date-fns';

import {
  type BackupRecords,
  listCsvImports,
  listKitActivity,
  listKitSizes,
  readKitRecords,
} from '@/database/repositories/backupRepository';
import { UserFacingError } from '@/domain/UserFacingError';
import { APP_VERSION } from '@/services/appVersion';
import { kitFilesMutex, KITS_DIRECTORY } from '@/services/kitFiles';
import { type LongTask, throwIfCancelled } from '@/services/LongTask';
import type { Services } from '@/services/Services';
import { createTemporaryPath, withTemporaryDirectory } from '@/services/temporaryDirectory';

import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  getChunkPath,
  MANIFEST_PATH,
} from './backupFormat';
import { countChunkRows, listPhotoPaths } from './chunkReferences';
import { createSubtask } from './createSubtask';
import { readBackup } from './readBackup';

/** A chunk's size is estimated in parts. This limit keeps most chunks below a megabyte. */
const MAX_CHUNK_SIZE = 2_000;
/** Stands for a kit's rows other than its parts. */
const KIT_BASE_SIZE = 25;

export interface CreatedBackup {
  /** A temporary file, which is deleted after the next launch. */
  archivePath: string;
  missingPhotoCount: number;
}

type RecordSummary = Pick<BackupManifest, 'chunkCount' | 'rowCount' | 'kits'> & {
  photoPaths: string[];
};

/** Writes a backup, and then reads it back as a restore would. */
export function createBackup(services: Services, task: LongTask): Promise<CreatedBackup> {
  const fileName = `sprueline-backup-${format(new Date(), 'yyyy-MM-dd-HHmm')}.zip`;
  return withTemporaryDirectory(services, async workDirectory => {
    const unverifiedPath = `${workDirectory}/${fileName}`;
    const manifest = await writeArchive(services, unverifiedPath, task);
    await verifyArchive(services, unverifiedPath, createSubtask(task, [70, 100], 'Checking it'));

    const archivePath = `${createTemporaryPath()}/${fileName}`;
    await services.fileStore.moveFile(unverifiedPath, archivePath);
    return { archivePath, missingPhotoCount: manifest.missingPhotoPaths.length };
  });
}

function writeArchive(
  services: Services,
  archivePath: string,
  task: LongTask,
): Promise<BackupManifest> {
  return withTemporaryDirectory(services, async directory => {
    const manifest = await kitFilesMutex.runExclusive(() => stageBackup(services, directory, task));
    const zipTask = createSubtask(task, [45, 70], 'Packing the file');
    await services.zipArchiver.createArchive(directory, archivePath, zipTask.reportProgress);
    return manifest;
  });
}

async function stageBackup(
  services: Services,
  directory: string,
  task: LongTask,
): Promise<BackupManifest> {
  const recordTask = createSubtask(task, [0, 30], 'Saving kits and progress');
  const { photoPaths, ...summary } = await writeRecords(services, directory, recordTask);
  const photoTask = createSubtask(task, [30, 45], 'Saving photos');
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion: APP_VERSION,
    createdAt: new Date().toISOString(),
    missingPhotoPaths: await copyPhotos(services, photoPaths, directory, photoTask),
    ...summary,
  };
  await services.fileStore.writeText(`${directory}/${MANIFEST_PATH}`, JSON.stringify(manifest));
  return manifest;
}

/** One transaction spans all chunks, so that they come from one snapshot. */
function writeRecords(
  { database, fileStore }: Services,
  directory: string,
  task: LongTask,
): Promise<RecordSummary> {
  return database.transaction().execute(async transaction => {
    const kits = await listKitActivity(transaction);
    const summary: RecordSummary = { chunkCount: 0, rowCount: 0, kits, photoPaths: [] };

    async function writeChunk(records: Partial<BackupRecords>): Promise<void> {
      const path = `${directory}/${getChunkPath(summary.chunkCount)}`;
      await fileStore.writeText(path, JSON.stringify(records));
      summary.chunkCount += 1;
      summary.rowCount += countChunkRows(records);
    }

    await writeChunk({ csvImport: await listCsvImports(transaction) });
    const kitIdGroups = groupKitIds(await listKitSizes(transaction));
    for (const [index, kitIds] of kitIdGroups.entries()) {
      throwIfCancelled(task.signal);
      task.reportProgress(index / kitIdGroups.length);
      const records = await readKitRecords(transaction, kitIds);
      await writeChunk(records);
      listPhotoPaths(records).forEach(path => summary.photoPaths.push(path));
    }
    return summary;
  });
}

function groupKitIds(kits: readonly { id: string; totalQuantity: number }[]): string[][] {
  const groups: string[][] = [];
  let groupSize = Infinity;
  for (const { id, totalQuantity } of kits) {
    const kitSize = KIT_BASE_SIZE + totalQuantity;
    if (groupSize + kitSize > MAX_CHUNK_SIZE) {
      groups.push([]);
      groupSize = 0;
    }
    groups.at(-1)?.push(id);
    groupSize += kitSize;
  }
  return groups;
}

/** Returns the paths at which the phone has no file. */
async function copyPhotos(
  { fileStore }: Services,
  paths: readonly string[],
  directory: string,
  task: LongTask,
): Promise<string[]> {
  const storedPaths = new Set((await fileStore.listFiles(KITS_DIRECTORY)).map(file => file.path));
  for (const [index, path] of paths.entries()) {
    throwIfCancelled(task.signal);
    task.reportProgress(index / paths.length);
    if (storedPaths.has(path)) await fileStore.copyFile(path, `${directory}/${path}`);
  }
  return paths.filter(path => !storedPaths.has(path));
}

async function verifyArchive(
  services: Services,
  archivePath: string,
  task: LongTask,
): Promise<void> {
  try {
    await withTemporaryDirectory(services, directory =>
      readBackup(services, { archivePath, directory }, task),
    );
  } catch (cause) {
    throwIfCancelled(task.signal);
    throw new UserFacingError(
      'The backup couldn’t be read back, so it wasn’t exported. Free some storage and try again.',
      { cause },
    );
  }
}
