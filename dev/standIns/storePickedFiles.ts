import { createPickedFilePath } from '@/platform/createPickedFilePath';
import type {
  DocumentPickerOptions,
  DocumentPickerResult,
  PickedDocument,
} from '@/platform/DocumentPicker';
import type { PhotoPickerOptions, PhotoPickerResult } from '@/platform/PhotoPicker';

import type { BinaryFileStore } from './BinaryFileStore';

async function storeFile(
  fileStore: BinaryFileStore,
  file: File,
  targetDirectory: string,
): Promise<PickedDocument> {
  const path = createPickedFilePath(targetDirectory, file.name);
  await fileStore.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
  return { path, fileName: file.name, byteCount: file.size };
}

/** An empty `files` means that the user cancelled. */
export async function storePickedPhotos(
  fileStore: BinaryFileStore,
  files: readonly File[],
  { selectionLimit, targetDirectory }: PhotoPickerOptions,
): Promise<PhotoPickerResult> {
  if (files.length === 0) {
    return { status: 'cancelled' };
  }
  const photos = await Promise.all(
    files.slice(0, selectionLimit).map(file => storeFile(fileStore, file, targetDirectory)),
  );
  return { status: 'picked', photos };
}

/** An undefined `file` means that the user cancelled. */
export async function storePickedDocument(
  fileStore: BinaryFileStore,
  file: File | undefined,
  { maxByteCount, targetDirectory }: DocumentPickerOptions,
): Promise<DocumentPickerResult> {
  if (!file) {
    return { status: 'cancelled' };
  }
  if (file.size > maxByteCount) {
    return { status: 'too_large', fileName: file.name };
  }
  return { status: 'picked', document: await storeFile(fileStore, file, targetDirectory) };
}
