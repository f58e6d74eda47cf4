import { v7 as createId } from 'uuid';

import { addKit, deleteKitRows } from '@/database/repositories/kitRepository';
import { assignNewIds } from '@/domain/assignNewIds';
import type { KitDefinition, ManualPage } from '@/domain/kit';

import { changeKitFiles, type StoreFile } from './kitFiles';
import type { Services } from './Services';

/**
 * Adds a copy of `definition` to the backlog, all or nothing, and returns the new kit's id. The
 * page images are moved or copied from the paths in `definition.pages`.
 */
export async function storeKitCopy(
  services: Services,
  definition: KitDefinition,
  { isCustom, fileMode }: { isCustom: boolean; fileMode: 'move' | 'copy' },
): Promise<string> {
  const kitId = createId();
  const copy = assignNewIds(definition);
  await changeKitFiles(services, kitId, async storeFile => {
    const pages = await storePageFiles(copy.pages, path => storeFile(path, fileMode));
    await addKit(services.database, { ...copy, id: kitId, isCustom, pages });
  });
  return kitId;
}

/** Returns `pages` with the paths that their images have inside the kit's directory. */
export async function storePageFiles<Page extends Pick<ManualPage, 'imageUri' | 'thumbnailUri'>>(
  pages: readonly Page[],
  storeFile: StoreFile,
): Promise<Page[]> {
  const storedPages: Page[] = [];
  for (const page of pages) {
    const imageUri = await storeFile(page.imageUri);
    const thumbnailUri = await storeFile(page.thumbnailUri);
    storedPages.push({ ...page, imageUri, thumbnailUri });
  }
  return storedPages;
}

export function deleteKit(services: Services, kitId: string): Promise<void> {
  return changeKitFiles(services, kitId, () => deleteKitRows(services.database, kitId));
}
