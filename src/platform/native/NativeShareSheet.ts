import Share, { type ShareOptions } from 'react-native-share';

import type { FileStore } from '@/platform/FileStore';
import { assertShareablePath, type ShareOutcome, type ShareSheet } from '@/platform/ShareSheet';

export class NativeShareSheet implements ShareSheet {
  constructor(private readonly fileStore: FileStore) {}

  async shareFile(path: string, mimeType: string): Promise<ShareOutcome> {
    assertShareablePath(path);
    // The share sheet opens for a missing file too, and then only the receiving app fails.
    if (!(await this.fileStore.hasFile(path))) {
      throw new Error(`No file to share exists at path=${path}`);
    }
    return openShareSheet({ url: this.fileStore.getFileUri(path), type: mimeType });
  }

  shareText(text: string): Promise<ShareOutcome> {
    return openShareSheet({ message: text });
  }
}

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}
