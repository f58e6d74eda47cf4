import { assertShareablePath, type ShareOutcome, type ShareSheet } from '@/platform/ShareSheet';

import type { BinaryFileStore } from './BinaryFileStore';

const SHARED_TEXT_FILE_NAME = 'sprueline.txt';

export function startDownload(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export class DownloadShareSheet implements ShareSheet {
  constructor(
    private readonly fileStore: BinaryFileStore,
    private readonly downloadFile: (file: File) => void,
  ) {}

  async shareFile(path: string, mimeType: string): Promise<ShareOutcome> {
    assertShareablePath(path);
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    const bytes = await this.fileStore.readBytes(path);
    this.downloadFile(new File([bytes], fileName, { type: mimeType }));
    return 'shared';
  }

  async shareText(text: string): Promise<ShareOutcome> {
    this.downloadFile(new File([text], SHARED_TEXT_FILE_NAME, { type: 'text/plain' }));
    return 'shared';
  }
}
