import { sql } from 'kysely';

import { DATABASE_FILE_NAME } from '@/platform/DatabaseFile';
import { PRESERVED_DATABASE_DIRECTORY, RECOVERY_MARKER_PATH } from '@/services/startup/recovery';

import { createIndexedDbStorage } from '../../standIns/BlobStorage';
import { createSeedScenario, type Scenario } from '../Scenario';

const PAGE_BYTE_COUNT = 4_096;
const INTACT_PAGE_COUNT = 1;

// To damage a filled database, name a seeding scenario first: `?scenario=collection,newerDatabase`.

export const newerDatabase = createSeedScenario(({ database }) =>
  sql`pragma user_version = 99`.execute(database),
);

/** The first migration runs again, and fails because its tables exist. */
export const failedMigration = createSeedScenario(({ database }) =>
  sql`pragma user_version = 0`.execute(database),
);

/** Keeps the file's header and overwrites its other pages. */
export const corruptDatabase: Scenario = async services => {
  await createSeedScenario(async () => {})(services);
  const storage = createIndexedDbStorage('sprueline-database');
  const blob = (await storage.loadBlobs()).get(DATABASE_FILE_NAME) ?? new Blob();
  const bytes = new Uint8Array(await blob.arrayBuffer());
  bytes.fill(0xa5, INTACT_PAGE_COUNT * PAGE_BYTE_COUNT);
  await storage.saveBlob(DATABASE_FILE_NAME, new Blob([bytes]));
};

export const unreadableDatabase: Scenario = ({ databaseFile }) => {
  databaseFile.openConnection = () => Promise.reject(new Error('disk I/O error'));
};

export const unfinishedRestore: Scenario = async ({ databaseFile, fileStore }) => {
  await databaseFile.copyFiles(PRESERVED_DATABASE_DIRECTORY);
  await fileStore.writeText(RECOVERY_MARKER_PATH, '');
  await databaseFile.deleteFiles();
};
