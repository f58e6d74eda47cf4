import { deletePage } from '@/database/repositories/manualPageRepository';
import { formatCount } from '@/domain/formatText';
import type { ManualPage } from '@/domain/kit';
import type { PhotoSource } from '@/platform/PhotoPicker';
import { changeKitFiles } from '@/services/kitFiles';
import { replacePageImage, rotatePage } from '@/services/photos/manualPages';
import { assertUsableImage } from '@/services/photos/pageImage';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';
import { requestConfirmation } from '@/stores/useOverlayStore';

import { pickPhotos } from './photoImport';
import { showPhotoSourceMenu } from './useAddPages';
import { useLocalMutation } from './useLocalMutation';

interface PageActions {
  /** The page whose image is being written. */
  busyPageId: string | undefined;
  rotatePage(page: ManualPage): void;
  replacePhoto(page: ManualPage): void;
  confirmDeletion(page: ManualPage, stepCount: number): Promise<void>;
}

export function usePageActions(kitId: string): PageActions {
  const rotation = useLocalMutation({
    write: (services, { pageId }: { pageId: string }) => rotatePage(services, kitId, pageId),
    failureTitle: 'Couldn’t rotate the page',
  });
  const replacement = useLocalMutation({
    write: (services, { pageId, source }: { pageId: string; source: PhotoSource }) =>
      withTemporaryDirectory(services, async targetDirectory => {
        const [photo] = await pickPhotos(services, { source, selectionLimit: 1, targetDirectory });
        if (photo === undefined) return;
        await assertUsableImage(services, photo);
        await replacePageImage(services, { kitId, pageId }, photo.path);
      }),
    failureTitle: 'Couldn’t replace the photo',
  });
  const deletion = useLocalMutation({
    write: (services, pageId: string) =>
      changeKitFiles(services, kitId, () => deletePage(services.database, kitId, pageId)),
    failureTitle: 'Couldn’t delete the page',
  });

  return {
    busyPageId: [rotation, replacement].find(mutation => mutation.isPending)?.variables?.pageId,
    rotatePage: page => rotation.mutate({ pageId: page.id }),
    replacePhoto: page =>
      showPhotoSourceMenu(`Replace page ${page.pageNo}`, source =>
        replacement.mutate({ pageId: page.id, source }),
      ),
    confirmDeletion: async (page, stepCount) => {
      const steps = stepCount > 0 ? ` and the ${formatCount(stepCount, 'step')} on it` : '';
      const isConfirmed = await requestConfirmation({
        title: `Delete page ${page.pageNo}?`,
        message: `This removes the photo${steps} from the manual. Your ticks stay.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) deletion.mutate(page.id);
    },
  };
}
