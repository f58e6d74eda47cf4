import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { formatCount } from '@/domain/formatText';
import type { PhotoSource } from '@/platform/PhotoPicker';
import { addPages } from '@/services/photos/manualPages';
import { showMenu, showToast } from '@/stores/useOverlayStore';

import { importPagePhotos } from './photoImport';
import { useLocalMutation } from './useLocalMutation';

interface AddPagesActions {
  addFromSource(source: PhotoSource): void;
  /** Asks for the source first. */
  showAddMenu(): void;
}

export function showPhotoSourceMenu(title: string, onSelect: (source: PhotoSource) => void): void {
  showMenu({
    title,
    items: [
      { label: 'Choose from library', icon: Images, onPress: () => onSelect('library') },
      { label: 'Take a photo', icon: Camera, onPress: () => onSelect('camera') },
    ],
  });
}

export function useAddPages(kitId: string, pageCount: number): AddPagesActions {
  const { mutate } = useLocalMutation({
    write: (services, request: { source: PhotoSource; existingPageCount: number }) =>
      importPagePhotos(services, request, async images => {
        await addPages(services, kitId, images);
        const existingPageCount = request.existingPageCount + images.length;
        const takeNextPhoto = (): void => mutate({ source: 'camera', existingPageCount });
        showToast({
          message: `${formatCount(images.length, 'page')} added`,
          action:
            request.source === 'camera'
              ? { label: 'Take next', onPress: takeNextPhoto }
              : undefined,
        });
      }),
    failureTitle: 'Couldn’t add the photos',
  });
  const addFromSource = (source: PhotoSource): void =>
    mutate({ source, existingPageCount: pageCount });
  return { addFromSource, showAddMenu: () => showPhotoSourceMenu('Add photos', addFromSource) };
}
