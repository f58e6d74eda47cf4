export type DocumentType = 'zip' | 'csv';

export interface PickedDocument {
  /** A FileStore path inside the requested `targetDirectory`. */
  path: string;
  fileName: string;
  byteCount: number;
}

export type DocumentPickerResult =
  | { status: 'picked'; document: PickedDocument }
  | { status: 'too_large'; fileName: string }
  | { status: 'cancelled' };

export interface DocumentPicker {
  /** `maxByteCount` is checked before the file is copied. */
  pickDocument(options: {
    types: readonly DocumentType[];
    maxByteCount: number;
    targetDirectory: string;
  }): Promise<DocumentPickerResult>;
}
