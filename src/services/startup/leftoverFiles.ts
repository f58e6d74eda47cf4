import { uniq } from 'es-toolkit';

import { countRows } from '@/database/repositories/backupRepository';
import { TEMPORARY_DIRECTORY } from '@/platform/FileStore';
import { changeKitFiles, KITS_DIRECTORY } from '@/services/kitFiles';
import type { Services } from '@/services/Services';

/**
 * Call it at launch. Every action creates an entry of its own, so no running action uses one that
 * existed then.
 */
export function listTemporaryEntries(services: Services): Promise<string[]> {
  return listEntryNames(services, TEMPORARY_DIRECTORY);
}

/** Deletes what earlier processes left behind. The database must have opened. */
export async function deleteLeftoverFiles(
  services: Services,
  temporaryEntryNames: readonly string[],
): Promise<void> {
  for (const name of temporaryEntryNames) {
    await services.fileStore.deletePath(`${TEMPORARY_DIRECTORY}/${name}`);
  }
  // Photos beside a database without kits may be all that is left of a lost database.
  if ((await countRows(services.database, 'kit')) > 0) await deleteUnreferencedKitFiles(services);
}

/** Takes one kit at a time, so that the builder's own actions run in between. */
export async function deleteUnreferencedKitFiles(services: Services): Promise<void> {
  for (const kitId of await listEntryNames(services, KITS_DIRECTORY)) {
    // Every change ends by deleting the kit's unreferenced files, also an empty change.
    await changeKitFiles(services, kitId, async () => {});
  }
}

async function listEntryNames({ fileStore }: Services, directory: string): Promise<string[]> {
  const files = await fileStore.listFiles(directory);
  return uniq(files.flatMap(({ path }) => path.split('/')[1] ?? []));
}
