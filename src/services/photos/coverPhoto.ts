import { v7 as createId } from 'uuid';

import { updateKitCover } from '@/database/repositories/kitDetailsRepository';
import type { PickedPhoto } from '@/platform/PhotoPicker';
import { changeKitFiles } from '@/services/kitFiles';
import type { Services } from '@/services/Services';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';

import { assertUsableImage } from './pageImage';

/** Sharp in the largest cover on a 3× screen, and light enough for a list of covers. */
const COVER_MAX_DIMENSION = 1024;

/** Stores a reduced copy of `photo` as the kit's cover, and deletes the previous cover. */
export async function storeCoverPhoto(
  services: Services,
  kitId: string,
  photo: PickedPhoto,
): Promise<void> {
  await assertUsableImage(services, photo);
  await withTemporaryDirectory(services, async directory => {
    const path = `${directory}/${createId()}.jpg`;
    await services.imageProcessor.writeJpeg(photo.path, path, {
      maxDimension: COVER_MAX_DIMENSION,
    });
    await changeKitFiles(services, kitId, async storeFile =>
      updateKitCover(services.database, kitId, await storeFile(path)),
    );
  });
}

export function deleteCoverPhoto(services: Services, kitId: string): Promise<void> {
  return changeKitFiles(services, kitId, () => updateKitCover(services.database, kitId, null));
}
