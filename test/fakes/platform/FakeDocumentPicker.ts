import type {
  DocumentPicker,
  DocumentPickerOptions,
  DocumentPickerResult,
} from '@/platform/DocumentPicker';

import { storePickedDocument } from '../../../dev/standIns/storePickedFiles';
import { convertToFile, type FakeFile } from './FakeFile';
import type { NodeFileStore } from './NodeFileStore';

/** Answers with the queued files in order, and with `cancelled` when none is left. */
export class FakeDocumentPicker implements DocumentPicker {
  readonly requests: DocumentPickerOptions[] = [];
  private readonly files: File[] = [];

  constructor(private readonly fileStore: NodeFileStore) {}

  queueDocument(file: FakeFile): void {
    this.files.push(convertToFile(file));
  }

  pickDocument(options: DocumentPickerOptions): Promise<DocumentPickerResult> {
    this.requests.push(options);
    return storePickedDocument(this.fileStore, this.files.shift(), options);
  }
}
