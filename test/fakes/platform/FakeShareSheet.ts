import { basename } from 'node:path';

import { assertShareablePath, type ShareOutcome, type ShareSheet } from '@/platform/ShareSheet';

import type { FakeFile } from './FakeFile';
import type { NodeFileStore } from './NodeFileStore';

/** It is a `FakeFile`, so a test can pass it to `FakeDocumentPicker.queueDocument`. */
export interface SharedFile extends FakeFile {
  path: string;
  mimeType: string;
  content: Uint8Array;
}

export class FakeShareSheet implements ShareSheet {
  outcome: ShareOutcome = 'shared';
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly fileStore: NodeFileStore) {}

  async shareFile(path: string, mimeType: string): Promise<ShareOutcome> {
    assertShareablePath(path);
    const content = await this.fileStore.readBytes(path);
    this.sharedFiles.push({ path, mimeType, fileName: basename(path), content });
    return this.outcome;
  }

  async shareText(text: string): Promise<ShareOutcome> {
    this.sharedTexts.push(text);
    return this.outcome;
  }
}
