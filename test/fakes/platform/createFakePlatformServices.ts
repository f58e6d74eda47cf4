import { join } from 'node:path';

import { memoize } from 'es-toolkit';

import { DATABASE_FILE_NAME } from '@/platform/DatabaseFile';
import type { PlatformServices } from '@/platform/PlatformServices';

import { FflateZipArchiver } from '../../../dev/standIns/FflateZipArchiver';
import { BetterSqliteDatabaseFile } from './BetterSqliteDatabaseFile';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { FakeDevice } from './FakeDevice';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeImageProcessor } from './FakeImageProcessor';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeShareSheet } from './FakeShareSheet';
import { MemoryPreferenceStore } from './MemoryPreferenceStore';
import { NodeFileStore } from './NodeFileStore';

export type FakePlatformServices = ReturnType<typeof createFakePlatformServices>;

const getPreferenceStore = memoize<(rootDirectory: string) => MemoryPreferenceStore>(
  () => new MemoryPreferenceStore(),
);

/**
 * Passing the `rootDirectory` of an earlier result simulates a restart: the database and the files
 * remain, and within one process so do the preferences.
 */
export function createFakePlatformServices(rootDirectory = createTemporaryDirectory()) {
  const fileStore = new NodeFileStore(join(rootDirectory, 'files'));
  const databasePath = join(rootDirectory, 'database', DATABASE_FILE_NAME);
  const services = {
    databaseFile: new BetterSqliteDatabaseFile(databasePath, fileStore),
    device: new FakeDevice(),
    documentPicker: new FakeDocumentPicker(fileStore),
    fileStore,
    imageProcessor: new FakeImageProcessor(fileStore),
    networkMonitor: new FakeNetworkMonitor(),
    photoPicker: new FakePhotoPicker(fileStore),
    preferenceStore: getPreferenceStore(rootDirectory),
    shareSheet: new FakeShareSheet(fileStore),
    zipArchiver: new FflateZipArchiver(fileStore),
  } satisfies PlatformServices;
  return { ...services, rootDirectory };
}
