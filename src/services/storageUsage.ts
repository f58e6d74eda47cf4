import { sumBy } from 'es-toolkit';

import { getFreeByteCount } from '@/database/databaseHealth';
import { getCatalogCacheByteCount } from '@/database/repositories/catalogCacheRepository';

import { KITS_DIRECTORY } from './kitFiles';
import type { Services } from './Services';

/** Byte counts. */
export interface StorageUsage {
  database: number;
  manuals: number;
  cache: number;
}

export async function getStorageUsage({
  database,
  databaseFile,
  fileStore,
}: Services): Promise<StorageUsage> {
  // The cache is a table, so the database file's size includes it.
  const cache = await getCatalogCacheByteCount(database);
  const usedByteCount = (await databaseFile.getByteCount()) - (await getFreeByteCount(database));
  const manuals = sumBy(await fileStore.listFiles(KITS_DIRECTORY), file => file.byteCount);
  return { database: Math.max(0, usedByteCount - cache), manuals, cache };
}
