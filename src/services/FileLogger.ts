import { Mutex } from 'async-mutex';

import type { FileStore } from '@/platform/FileStore';

const LOG_DIRECTORY = 'logs';
export const LOG_PATH = `${LOG_DIRECTORY}/current.log`;
const PREVIOUS_LOG_PATH = `${LOG_DIRECTORY}/previous.log`;
const MAX_LOG_BYTE_COUNT = 100_000;
const MAX_ENTRY_LENGTH = 2_000;

/** Writes to the device only, and keeps at most two files of about `MAX_LOG_BYTE_COUNT`. */
export class FileLogger {
  private readonly mutex = new Mutex();

  constructor(private readonly fileStore: FileStore) {}

  /** Never rejects, so that it is safe inside an error handler. */
  async logProblem(message: string, error?: unknown): Promise<void> {
    const details = error === undefined ? message : `${message}: ${describeError(error)}`;
    const entry = `${new Date().toISOString()} ${details.slice(0, MAX_ENTRY_LENGTH)}\n`;
    try {
      await this.mutex.runExclusive(() => this.appendEntry(entry));
    } catch (writeError) {
      // eslint-disable-next-line no-console -- the system log is the only remaining output
      console.warn(`Writing path=${LOG_PATH} failed`, writeError, entry);
    }
  }

  private async appendEntry(entry: string): Promise<void> {
    const files = await this.fileStore.listFiles(LOG_DIRECTORY);
    if (files.some(file => file.path === LOG_PATH && file.byteCount >= MAX_LOG_BYTE_COUNT)) {
      await this.fileStore.moveFile(LOG_PATH, PREVIOUS_LOG_PATH);
    }
    await this.fileStore.appendText(LOG_PATH, entry);
  }
}

function describeError(error: unknown): string {
  const hasCause = error instanceof Error && error.cause !== undefined;
  return hasCause ? `${String(error)}, caused by ${describeError(error.cause)}` : String(error);
}
