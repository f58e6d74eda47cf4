import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { createPickedFilePath } from '@/platform/createPickedFilePath';
import type {
  DocumentPicker,
  DocumentPickerOptions,
  DocumentPickerResult,
  DocumentType,
} from '@/platform/DocumentPicker';

import type { NativeFileStore } from './NativeFileStore';

const SYSTEM_TYPES: Record<DocumentType, string[]> = {
  zip: [types.zip],
  csv: [types.csv, types.plainText].flat(),
};

/** Android filters by the MIME type that the sender declared, such as a mail app or Windows. */
const ANDROID_ALTERNATIVE_TYPES: Record<DocumentType, string[]> = {
  zip: ['application/x-zip-compressed', 'application/octet-stream'],
  csv: ['application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
};

const LOCAL_COPY_FILE_NAME = 'document';

export class NativeDocumentPicker implements DocumentPicker {
  constructor(private readonly fileStore: NativeFileStore) {}

  async pickDocument(options: DocumentPickerOptions): Promise<DocumentPickerResult> {
    const selection = await selectDocument(options.types);
    if (!selection) {
      return { status: 'cancelled' };
    }
    const fileName = selection.name ?? '';
    if (selection.size !== null && selection.size > options.maxByteCount) {
      return { status: 'too_large', fileName };
    }
    const path = createPickedFilePath(options.targetDirectory, fileName);
    const byteCount = await this.copyDocument(selection, path);
    // A provider may report no size, or a wrong one.
    if (byteCount > options.maxByteCount) {
      await this.fileStore.deletePath(path);
      return { status: 'too_large', fileName };
    }
    return { status: 'picked', document: { path, fileName, byteCount } };
  }

  /** Returns the byte count of the copy. */
  private async copyDocument({ uri, size }: DocumentPickerResponse, path: string): Promise<number> {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: LOCAL_COPY_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'success') {
      const byteCount = await this.fileStore.importFile(copy.localUri, path);
      await this.fileStore.deleteParentDirectory(copy.localUri);
      return byteCount;
    }
    // Android reports an empty file as a failed copy.
    if (size === 0) {
      await this.fileStore.writeText(path, '');
      return 0;
    }
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
}

/** Resolves with null when the user cancels. */
async function selectDocument(
  documentTypes: readonly DocumentType[],
): Promise<DocumentPickerResponse | null> {
  try {
    const [selection] = await pick({ type: documentTypes.flatMap(listSystemTypes) });
    return selection;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

function listSystemTypes(documentType: DocumentType): string[] {
  return Platform.OS === 'android'
    ? [...SYSTEM_TYPES[documentType], ...ANDROID_ALTERNATIVE_TYPES[documentType]]
    : SYSTEM_TYPES[documentType];
}
