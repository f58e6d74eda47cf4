import { cpSync } from 'node:fs';

import { createTemporaryDirectory } from '../fakes/platform/createTemporaryDirectory';
import type { TestServices } from './createTestServices';

/**
 * Copies the device's storage before each statement and file write, which is what a process that
 * ended there would leave. The returned list of root directories grows as the writes happen.
 */
export function snapshotEveryWrite({ databaseFile, fileStore, rootDirectory }: TestServices) {
  const snapshotDirectories: string[] = [];
  function takeSnapshot() {
    const directory = createTemporaryDirectory();
    cpSync(rootDirectory, directory, { recursive: true });
    snapshotDirectories.push(directory);
  }
  databaseFile.onStatement = takeSnapshot;
  fileStore.onWrite = takeSnapshot;
  return snapshotDirectories;
}
