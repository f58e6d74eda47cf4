import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PhotoSource, PickedPhoto } from '@/platform/PhotoPicker';
import { throwIfCancelled } from '@/services/LongTask';
import { assertUsableImage, type PageImage, writePageImage } from '@/services/photos/pageImage';
import type { Services } from '@/services/Services';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';
import { requestConfirmation, showDialog } from '@/stores/useOverlayStore';

import { runLongTask } from './runLongTask';

const PERMISSION_TEXTS: Record<PhotoSource, { title: string; message: string }> = {
  library: {
    title: 'Allow access to your photos',
    message:
      'Sprueline needs it to copy the photos you choose. They stay on this phone, and your builds work without it.',
  },
  camera: {
    title: 'Allow access to the camera',
    message:
      'Sprueline needs it to take your photos. They stay on this phone, and your builds work without it.',
  },
};

/** Opens the picker. The result is empty when the builder cancels or the permission is denied. */
export async function pickPhotos(
  { photoPicker, device }: Services,
  options: { source: PhotoSource; selectionLimit: number; targetDirectory: string },
): Promise<PickedPhoto[]> {
  const result = await photoPicker.pickPhotos(options);
  if (result.status === 'camera_unavailable') {
    throw new UserFacingError('No camera is available. Choose from your photo library instead.');
  }
  if (result.status === 'permission_denied') {
    const shouldOpenSettings = await requestConfirmation({
      ...PERMISSION_TEXTS[options.source],
      confirmLabel: 'Open system settings',
      dismissLabel: 'Not now',
    });
    if (shouldOpenSettings) await device.openSystemSettings();
  }
  return result.status === 'picked' ? result.photos : [];
}

/**
 * Lets the builder pick manual pages, and passes them to `storePages` as temporary files, which it
 * must move. Photos that are unreadable or too large are left out, and named afterwards.
 */
export function importPagePhotos(
  services: Services,
  { source, existingPageCount }: { source: PhotoSource; existingPageCount: number },
  storePages: (pages: PageImage[]) => Promise<void>,
): Promise<void> {
  return withTemporaryDirectory(services, async targetDirectory => {
    assertPageCount(existingPageCount + 1);
    const selectionLimit = LIMITS.manualPageCount - existingPageCount;
    const photos = await pickPhotos(services, { source, selectionLimit, targetDirectory });
    if (photos.length === 0) return;
    assertPageCount(existingPageCount + photos.length);

    const problems: string[] = [];
    await runLongTask({ title: 'Adding photos', isCancellable: true }, async task => {
      const pages: PageImage[] = [];
      for (const [index, photo] of photos.entries()) {
        task.reportProgress(index / photos.length, `Photo ${index + 1} of ${photos.length}`);
        try {
          await assertUsableImage(services, photo);
          pages.push(await writePageImage(services, photo.path, targetDirectory));
        } catch (error) {
          if (!(error instanceof UserFacingError)) throw error;
          problems.push(error.message);
        }
        throwIfCancelled(task.signal);
      }
      if (pages.length > 0) await storePages(pages);
    });
    if (problems.length > 0) {
      void showDialog({ title: 'Some photos were left out', message: problems.join('\n') });
    }
  });
}

function assertPageCount(pageCount: number): void {
  if (pageCount > LIMITS.manualPageCount) {
    throw new UserFacingError(`A manual can have up to ${LIMITS.manualPageCount} pages.`);
  }
}
