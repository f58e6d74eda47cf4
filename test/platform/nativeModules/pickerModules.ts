import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';

import type { FakeFile } from '../../fakes/platform/FakeFile';
import { CACHES_DIRECTORY, createNativeError, isAndroid } from './simulatedPhone';

const ANDROID_MAX_PICK_COUNT = 100;

/** What the user selects in the next system picker. An empty list cancels. */
export const selection = { files: [] as FakeFile[] };

function writeFile(path: string, { content }: FakeFile) {
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}

function launchPicker(
  { selectionLimit = 1 }: ImageLibraryOptions,
  respond: (response: ImagePickerResponse) => void,
) {
  if (isAndroid() && selectionLimit > ANDROID_MAX_PICK_COUNT) {
    throw new Error('Max items must be less or equals MediaStore.getPickImagesMaxLimit()');
  }
  const assets = selection.files.map(file => ({
    uri: writeFile(join(CACHES_DIRECTORY, randomUUID() + extname(file.fileName)), file),
    fileName: file.fileName,
  }));
  respond(assets.length === 0 ? { didCancel: true } : { assets });
}

/** Follows ImagePickerManager.mm and ImagePickerModuleImpl.java of react-native-image-picker. */
export const imagePickerModule = {
  launchCamera: jest.fn(launchPicker),
  launchImageLibrary: jest.fn(launchPicker),
};

/** Follows FileOperations.swift and FileOperations.kt of @react-native-documents/picker. */
export const documentPickerModule = {
  pick: jest.fn(async (): Promise<{ uri: string; name: string; size: number | null }[]> => {
    const [file] = selection.files;
    if (!file) {
      throw createNativeError('OPERATION_CANCELED', 'user canceled the document picker');
    }
    return [{ uri: 'content://1', name: file.fileName, size: Buffer.byteLength(file.content) }];
  }),
  keepLocalCopy: jest.fn(async ({ files }: { files: [{ uri: string; fileName: string }] }) => {
    const [{ uri: sourceUri, fileName }] = files;
    const file = selection.files[0]!;
    if (isAndroid() && file.content.length === 0) {
      return [{ status: 'error', sourceUri, copyError: 'No data was copied' }];
    }
    const directory = join(CACHES_DIRECTORY, randomUUID());
    mkdirSync(directory);
    return [{ status: 'success', sourceUri, localUri: writeFile(join(directory, fileName), file) }];
  }),
};
