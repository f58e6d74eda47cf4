import { truncateSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { BACKUP_TABLES } from '@/database/repositories/backupRepository';
import { createServices } from '@/services/Services';
import { openCollection } from '@/services/startup/openCollection';
import { archiveDatabaseFiles, recoverFromBackup } from '@/services/startup/recovery';

import { createFakePlatformServices } from '../../fakes/platform/createFakePlatformServices';
import {
  createSampleBackup,
  createTask,
  readBackupBytes,
  readCollection,
  seedEveryTable,
} from '../../support/backups';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import {
  overwriteDatabaseHeader,
  overwriteRootPage,
  readDatabaseBytes,
  setDatabaseVersion,
} from '../../support/damageDatabase';
import { snapshotEveryWrite } from '../../support/snapshotEveryWrite';
import { failStatements } from '../../support/storedState';

let services: TestServices;
let photoPath: string;

beforeEach(async () => {
  services = await createTestServices();
  photoPath = (await seedEveryTable(services)).imageUri;
});

async function getFailureCause() {
  return (await openCollection(services))?.cause;
}

async function exportDatabaseBytes() {
  const archivePath = await archiveDatabaseFiles(services, createTask());
  const entries = unzipSync(await services.fileStore.readBytes(archivePath));
  return Buffer.from(entries['sprueline.sqlite']!);
}

describe('opening', () => {
  async function truncateDatabase() {
    await services.closeDatabase();
    truncateSync(services.databaseFile.absolutePath, 50_000);
  }

  test('a sound database succeeds', async () => {
    expect(await openCollection(services)).toBeNull();
  });

  test.each([
    ['a damaged header', 'corrupt', () => overwriteDatabaseHeader(services)],
    ['a truncated file', 'corrupt', truncateDatabase],
    ['a newer version', 'newer_version', () => setDatabaseVersion(services, 99)],
    ['a migration that fails', 'failed_migration', () => setDatabaseVersion(services, 0)],
  ])('%s reports cause=%s and leaves the file alone', async (_, cause, damageDatabase) => {
    await damageDatabase();
    const bytes = readDatabaseBytes(services);
    expect(await getFailureCause()).toBe(cause);
    await services.closeDatabase();
    expect(readDatabaseBytes(services).equals(bytes)).toBe(true);
  });

  test.each(BACKUP_TABLES)('finds a damaged page of %s behind a sound header', async table => {
    await overwriteRootPage(services, table);
    expect(await getFailureCause()).toBe('corrupt');
  });

  test('a file that cannot be read is not reported as damaged', async () => {
    failStatements(services, /./);
    expect(await getFailureCause()).toBe('unreadable');
  });
});

describe('with a corrupt database', () => {
  let damagedBytes: Buffer;
  let sample: Awaited<ReturnType<typeof createSampleBackup>>;

  beforeEach(async () => {
    sample = await createSampleBackup();
    await overwriteDatabaseHeader(services);
    damagedBytes = readDatabaseBytes(services);
  });

  async function recoverFromSample() {
    await recoverFromBackup(services, await readBackupBytes(services, sample.bytes), createTask());
  }

  async function failRecovery() {
    failStatements(services, /^insert/);
    await expect(recoverFromSample()).rejects.toThrow('disk is full');
    services.databaseFile.onStatement = undefined;
  }

  test('the export holds the file as it is', async () => {
    expect((await exportDatabaseBytes()).equals(damagedBytes)).toBe(true);
  });

  test('a backup restores', async () => {
    await recoverFromSample();
    expect(await openCollection(services)).toBeNull();
    expect(await readCollection(services)).toEqual(sample.collection);
  });

  test('the damaged file is deleted once a backup has restored', async () => {
    await recoverFromSample();
    expect(await services.fileStore.listFiles('recovery')).toEqual([]);
  });

  test('a failed restore is not presented as an empty collection', async () => {
    await failRecovery();
    expect(await getFailureCause()).toBe('unfinished_restore');
  });

  test('failed restores keep the damaged file and the photos', async () => {
    await failRecovery();
    await failRecovery();
    expect((await exportDatabaseBytes()).equals(damagedBytes)).toBe(true);
    expect(await services.fileStore.hasFile(photoPath)).toBe(true);
  });

  test('a restore succeeds after a failed one', async () => {
    await failRecovery();
    await recoverFromSample();
    expect(await openCollection(services)).toBeNull();
  });

  test('a process that ends at any write leaves the damaged file or the restored state', async () => {
    const backup = await readBackupBytes(services, sample.bytes);
    const snapshotDirectories = snapshotEveryWrite(services);
    await recoverFromBackup(services, backup, createTask());

    const outcomes = new Set();
    for (const directory of snapshotDirectories) {
      const fakes = { ...createFakePlatformServices(directory), catalogApi: services.catalogApi };
      services = { ...createServices(fakes), ...fakes };
      const cause = await getFailureCause();
      outcomes.add(cause ?? 'restored');
      if (cause) expect((await exportDatabaseBytes()).equals(damagedBytes)).toBe(true);
      else expect(await readCollection(services)).toEqual(sample.collection);
      await services.closeDatabase();
    }
    expect([...outcomes]).toEqual(['corrupt', 'unfinished_restore', 'restored']);
  });

  test('the damaged file stays where it is when it cannot be preserved', async () => {
    services.fileStore.onWrite = path => {
      if (path.startsWith('recovery/')) throw new Error('No space left on device');
    };
    await expect(recoverFromSample()).rejects.toThrow('No space');
    expect(readDatabaseBytes(services).equals(damagedBytes)).toBe(true);
  });
});
