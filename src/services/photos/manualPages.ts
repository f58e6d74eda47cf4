import {
  appendPages,
  getPage,
  updatePageImage,
  updateRotatedPage,
} from '@/database/repositories/manualPageRepository';
import { UserFacingError } from '@/domain/UserFacingError';
import { changeKitFiles, type StoreFile } from '@/services/kitFiles';
import { storePageFiles } from '@/services/kitStorage';
import type { Services } from '@/services/Services';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';

import { type PageImage, writePageImage } from './pageImage';

/** Moves temporary page images into the kit's directory, and adds them after its last page. */
export function addPages(services: Services, kitId: string, images: PageImage[]): Promise<void> {
  return changeKitFiles(services, kitId, async storeFile =>
    appendPages(services.database, kitId, await storePageFiles(images, storeFile)),
  );
}

/** Turns a page and the crops of its steps 90 degrees clockwise. */
export function rotatePage(services: Services, kitId: string, pageId: string): Promise<void> {
  const { database, fileStore } = services;
  return changeKitFiles(services, kitId, async storeFile => {
    const { imageUri } = await getPage(database, pageId);
    if (!(await fileStore.hasFile(imageUri))) {
      throw new UserFacingError('Its photo is missing. Choose Replace photo in its menu.');
    }
    const image = await storePageImage(services, storeFile, imageUri, 90);
    await updateRotatedPage(database, pageId, image);
  });
}

/** Gives a page the image at `sourcePath`. Its steps stay as they are. */
export function replacePageImage(
  services: Services,
  { kitId, pageId }: { kitId: string; pageId: string },
  sourcePath: string,
): Promise<void> {
  return changeKitFiles(services, kitId, async storeFile => {
    const image = await storePageImage(services, storeFile, sourcePath, 0);
    await updatePageImage(services.database, pageId, image);
  });
}

function storePageImage(
  services: Services,
  storeFile: StoreFile,
  sourcePath: string,
  rotationDegrees: 0 | 90,
): Promise<PageImage> {
  return withTemporaryDirectory(services, async directory => {
    const image = await writePageImage(services, sourcePath, directory, rotationDegrees);
    const imageUri = await storeFile(image.imageUri);
    return { ...image, imageUri, thumbnailUri: await storeFile(image.thumbnailUri) };
  });
}
