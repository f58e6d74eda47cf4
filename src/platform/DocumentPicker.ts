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

export interface DocumentPickerOptions {
  /** Only filters the chooser. The picked file can have any content. */
  types: readonly DocumentType[];
  /** Checked before the file is copied, where its size is known. */
  maxByteCount: number;
  targetDirectory: string;
}

export interface DocumentPicker {
  pickDocument(options: DocumentPickerOptions): Promise<DocumentPickerResult>;
}
