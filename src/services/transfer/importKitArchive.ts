import type { ManualPage } from '@/domain/kit';
import { UserFacingError } from '@/domain/UserFacingError';
import { storeKitCopy } from '@/services/kitStorage';
import { type LongTask, throwIfCancelled } from '@/services/LongTask';
import { writePageImage } from '@/services/photos/pageImage';
import type { Services } from '@/services/Services';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';

import type { KitArchive } from './openKitArchive';

/** Adds the archive's kit to the backlog, all or nothing, and returns the new kit's id. */
export function importKitArchive(
  services: Services,
  { kit }: KitArchive,
  task: LongTask,
): Promise<string> {
  return withTemporaryDirectory(services, async directory => {
    const pageCount = kit.pages.length;
    const pages: ManualPage[] = [];
    for (const [index, page] of kit.pages.entries()) {
      task.reportProgress(index / pageCount, `Page ${index + 1} of ${pageCount}`);
      const image = await writePageImage(services, page.imageUri, directory).catch(cause => {
        throw new UserFacingError(
          `Page ${index + 1} couldn’t be saved. Its image is damaged, or your phone is out of storage.`,
          { cause },
        );
      });
      pages.push({ ...page, ...image });
      throwIfCancelled(task.signal);
    }
    const isCustom = kit.catalogId === null;
    return storeKitCopy(services, { ...kit, pages }, { isCustom, fileMode: 'move' });
  });
}
