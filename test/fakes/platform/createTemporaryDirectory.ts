import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { once } from 'es-toolkit';

const PARENT_DIRECTORY = join(tmpdir(), 'sprueline-tests');

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only checks that the process exists.
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

function deleteDirectory(directory: string) {
  rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
}

// Jest's sandbox and a killed process emit no exit event, so each run also deletes the
// directories of processes that have ended.
const prepareProcessDirectory = once(() => {
  const processDirectory = join(PARENT_DIRECTORY, String(process.pid));
  mkdirSync(processDirectory, { recursive: true });
  readdirSync(PARENT_DIRECTORY)
    .filter(name => !isProcessRunning(Number(name)))
    .forEach(name => deleteDirectory(join(PARENT_DIRECTORY, name)));
  process.once('exit', () => deleteDirectory(processDirectory));
  return processDirectory;
});

/** Returns an empty directory that lasts as long as this process. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(join(prepareProcessDirectory(), 'device-'));
}
