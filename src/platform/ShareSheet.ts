export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareSheet {
  /**
   * `path` is a FileStore path under `TEMPORARY_DIRECTORY`. The receiving app may read it after
   * the promise resolves, so the file is left for the clean-up at the next start.
   */
  shareFile(path: string, mimeType: string): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
}
