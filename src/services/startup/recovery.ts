import { migrateDatabase } from '@/database/migrateDatabase';
import { UserFacingError } from '@/domain/UserFacingError';
import type { ValidatedBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import type { LongTask } from '@/services/LongTask';
import type { Services } from '@/services/Services';
import { createTemporaryPath, withTemporaryDirectory } from '@/services/temporaryDirectory';

const RECOVERY_DIRECTORY = 'recovery';
export const PRESERVED_DATABASE_DIRECTORY = `${RECOVERY_DIRECTORY}/database`;
/**
 * Exists from the moment that the unusable database is preserved until a restore has succeeded.
 * Without it, a launch in between would present the new, empty database as the collection.
 */
export const RECOVERY_MARKER_PATH = `${RECOVERY_DIRECTORY}/unfinished`;

export function hasUnfinishedRecovery({ fileStore }: Services): Promise<boolean> {
  return fileStore.hasFile(RECOVERY_MARKER_PATH);
}

/** Restores into a new database, and keeps a copy of the unusable one until that has succeeded. */
export async function recoverFromBackup(
  services: Services,
  backup: ValidatedBackup,
  task: LongTask,
): Promise<void> {
  const { databaseFile, fileStore, logger } = services;
  await services.closeDatabase();
  if (!(await hasUnfinishedRecovery(services))) {
    await fileStore.deletePath(RECOVERY_DIRECTORY);
    await databaseFile.copyFiles(PRESERVED_DATABASE_DIRECTORY);
    await fileStore.writeText(RECOVERY_MARKER_PATH, '');
  }
  await databaseFile.deleteFiles();
  await migrateDatabase(services.database);
  await restoreBackup(services, backup, task);
  await fileStore.deletePath(RECOVERY_MARKER_PATH);
  await fileStore
    .deletePath(RECOVERY_DIRECTORY)
    .catch(error => logger.logProblem(`Deleting directory=${RECOVERY_DIRECTORY} failed`, error));
}

/** Zips the unusable database as it is, and returns the path of the temporary archive. */
export async function archiveDatabaseFiles(services: Services, task: LongTask): Promise<string> {
  const archivePath = `${createTemporaryPath()}/sprueline-database.zip`;

  async function archiveDirectory(directory: string): Promise<void> {
    if ((await services.fileStore.listFiles(directory)).length === 0) {
      throw new UserFacingError('This phone has no database file to export.');
    }
    await services.zipArchiver.createArchive(directory, archivePath, task.reportProgress);
  }

  if (await hasUnfinishedRecovery(services)) {
    await archiveDirectory(PRESERVED_DATABASE_DIRECTORY);
  } else {
    await withTemporaryDirectory(services, async directory => {
      await services.closeDatabase();
      await services.databaseFile.copyFiles(directory);
      await archiveDirectory(directory);
    });
  }
  return archivePath;
}
