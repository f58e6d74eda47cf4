import type { DraftPage } from '@/domain/kitDraft/kitDraft';
import { importPagePhotos } from '@/hooks/photoImport';
import { showPhotoSourceMenu } from '@/hooks/useAddPages';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import type { PhotoSource } from '@/platform/PhotoPicker';
import { deleteDraftPage, storeDraftPages } from '@/services/kitDraft/draftStorage';
import { getDraft, setDraftFields } from '@/stores/useKitDraftStore';

import { persistDraft } from './useDraftAutosave';

interface DraftPhotoActions {
  showSourceMenu(): void;
  removePage(page: DraftPage): void;
}

/** The draft is stored at once, so that its row never lists a file that is missing. */
export function useDraftPhotos(): DraftPhotoActions {
  const { mutate: addPhotos } = useLocalMutation({
    write: (services, source: PhotoSource) => {
      const { kitId, pages } = getDraft();
      return importPagePhotos(
        services,
        { source, existingPageCount: pages.length },
        async images => {
          setDraftFields({
            pages: [...pages, ...(await storeDraftPages(services, kitId, images))],
          });
          await persistDraft(services);
        },
      );
    },
    failureTitle: 'Couldn’t add the photos',
    getStaleKeys: () => [],
  });

  const { mutate: removePage } = useLocalMutation({
    write: async (services, page: DraftPage) => {
      setDraftFields({ pages: getDraft().pages.filter(other => other !== page) });
      await persistDraft(services);
      await deleteDraftPage(services, page);
    },
    failureTitle: 'Couldn’t remove the photo',
    getStaleKeys: () => [],
  });

  return {
    removePage,
    showSourceMenu: () => showPhotoSourceMenu('Add manual photos', addPhotos),
  };
}
