import type { PhotoPicker, PhotoPickerOptions, PhotoPickerResult } from '@/platform/PhotoPicker';

import { storePickedPhotos } from '../../../dev/standIns/storePickedFiles';
import { convertToFile, type FakeFile } from './FakeFile';
import type { NodeFileStore } from './NodeFileStore';

type RefusalStatus = Exclude<PhotoPickerResult['status'], 'picked'>;

/** Answers with the queued selections in order, and with `cancelled` when none is left. */
export class FakePhotoPicker implements PhotoPicker {
  readonly requests: PhotoPickerOptions[] = [];
  private readonly selections: (FakeFile[] | RefusalStatus)[] = [];

  constructor(private readonly fileStore: NodeFileStore) {}

  queuePhotos(files: FakeFile[]): void {
    this.selections.push(files);
  }

  queueStatus(status: RefusalStatus): void {
    this.selections.push(status);
  }

  async pickPhotos(options: PhotoPickerOptions): Promise<PhotoPickerResult> {
    this.requests.push(options);
    const selection = this.selections.shift() ?? 'cancelled';
    return Array.isArray(selection)
      ? storePickedPhotos(this.fileStore, selection.map(convertToFile), options)
      : { status: selection };
  }
}
