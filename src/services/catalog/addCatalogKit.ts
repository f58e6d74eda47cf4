import { UserFacingError } from '@/domain/UserFacingError';
import { storeKitCopy } from '@/services/kitStorage';
import { type LongTask, throwIfCancelled } from '@/services/LongTask';
import type { Services } from '@/services/Services';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';

import { CatalogError } from './CatalogApi';
import { CATALOG_FAILURE_MESSAGES } from './catalogMessages';
import { cacheCatalogKit, fetchCatalogKit } from './catalogRequests';
import { downloadPages } from './downloadPages';

export interface AddedKit {
  kitId: string;
  /** True when malformed records were left out. */
  isIncomplete: boolean;
}

/** Copies a catalog kit and its manual into the backlog. A rejection leaves no row and no file. */
export async function addCatalogKit(
  services: Services,
  catalogId: string,
  task: LongTask,
): Promise<AddedKit> {
  task.reportProgress(0, 'Getting the part list');
  const kit = await fetchCatalogKit(services, catalogId, task.signal).catch((cause: unknown) => {
    if (!(cause instanceof CatalogError)) throw cause;
    throw new UserFacingError(`${CATALOG_FAILURE_MESSAGES[cause.failure]}.`, { cause });
  });
  const kitId = await withTemporaryDirectory(services, async directory => {
    const pages = await downloadPages(services, kit.definition.pages, directory, task);
    throwIfCancelled(task.signal);
    const definition = { ...kit.definition, pages };
    return storeKitCopy(services, definition, { isCustom: false, fileMode: 'move' });
  });
  await cacheCatalogKit(services, kit);
  return { kitId, isIncomplete: kit.skippedRecords.length > 0 };
}
