import type { DocumentPicker } from '@/platform/DocumentPicker';
import type { PhotoPicker } from '@/platform/PhotoPicker';

import type { BinaryFileStore } from './BinaryFileStore';
import { storePickedDocument, storePickedPhotos } from './storePickedFiles';

/** Resolves with no files when the user cancels. */
export type FileChooser = (options: { accept: string; multiple: boolean }) => Promise<File[]>;

export const openFileChooser: FileChooser = options =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { ...options, type: 'file', hidden: true });
    const resolveFiles = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    document.body.append(input);
    input.click();
  });

/** The camera source opens the file chooser too. */
export function createFileInputPhotoPicker(
  fileStore: BinaryFileStore,
  chooseFiles: FileChooser,
): PhotoPicker {
  return {
    pickPhotos: async options => {
      const multiple = options.source === 'library' && options.selectionLimit > 1;
      const files = await chooseFiles({ accept: 'image/*', multiple });
      return storePickedPhotos(fileStore, files, options);
    },
  };
}

export function createFileInputDocumentPicker(
  fileStore: BinaryFileStore,
  chooseFiles: FileChooser,
): DocumentPicker {
  return {
    pickDocument: async options => {
      const accept = options.types.map(type => `.${type}`).join(',');
      const [file] = await chooseFiles({ accept, multiple: false });
      return storePickedDocument(fileStore, file, options);
    },
  };
}
