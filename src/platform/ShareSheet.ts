import { TEMPORARY_DIRECTORY } from './FileStore';

/** Android also reports `cancelled` when the receiving app returns no result. Never undo on it. */
export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareSheet {
  /**
   * `path` is a FileStore path under `TEMPORARY_DIRECTORY`. The receiving app may read it after
   * the promise resolves, so the file is left for the clean-up at the next start.
   */
  shareFile(path: string, mimeType: string): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
}

/** Android's file provider exposes only `TEMPORARY_DIRECTORY`, so every implementation checks. */
export function assertShareablePath(path: string): void {
  if (!path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
    throw new Error(`Shared path=${path} must be inside ${TEMPORARY_DIRECTORY}/`);
  }
}
