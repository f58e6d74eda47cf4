import { range } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { v7 as createId } from 'uuid';

import { BACKUP_TABLES } from '@/database/repositories/backupRepository';
import { insertKits } from '@/database/repositories/kitRepository';
import { updatePartProgress } from '@/database/repositories/progressRepository';
import { assignNewIds } from '@/domain/assignNewIds';
import { chunkSchema } from '@/services/backup/backupFormat';
import { createBackup } from '@/services/backup/createBackup';
import { deleteKit } from '@/services/kitStorage';
import { TaskCancelledError } from '@/services/LongTask';

import { createKitDefinition } from '../../../dev/sampleData/createKitDefinition';
import { seedBuild } from '../../../dev/sampleData/seedBuild';
import {
  createBackupBytes,
  createTask,
  readCollection,
  restoreBackupBytes,
  seedEveryTable,
} from '../../support/backups';
import { createTestServices, type TestServices } from '../../support/createTestServices';

const EXCLUDED_TABLES = ['kitDraft', 'catalogCache'];

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function restoreIntoEmptyApp(bytes: Uint8Array) {
  const target = await createTestServices();
  await restoreBackupBytes(target, bytes);
  return readCollection(target);
}

async function expectRoundTrip() {
  const restored = await restoreIntoEmptyApp(await createBackupBytes(services));
  expect(restored).toEqual(await readCollection(services));
}

function addKits(kitCount: number) {
  const definition = createKitDefinition({ sections: { Head: 'A-1 A-2', Legs: 'A-2 B-1x2' } });
  const kits = range(kitCount).map(() => ({
    ...assignNewIds(definition),
    id: createId(),
    isCustom: true,
  }));
  return services.database.transaction().execute(transaction => insertKits(transaction, kits));
}

describe('coverage of the schema', () => {
  test('every table is either backed up or deliberately excluded', async () => {
    const tables = await services.database.introspection.getTables();
    expect(tables.map(table => table.name).sort()).toEqual(
      [...BACKUP_TABLES, ...EXCLUDED_TABLES].sort(),
    );
  });

  test.each(BACKUP_TABLES)('the format has every column of %s', async tableName => {
    const tables = await services.database.introspection.getTables();
    const { columns } = tables.find(table => table.name === tableName)!;
    const { shape } = chunkSchema.shape[tableName].unwrap().element;
    expect(Object.keys(shape)).toEqual(columns.map(column => column.name));
  });

  test('the seeded collection has a row in every table', async () => {
    await seedEveryTable(services);
    expect(Object.values((await readCollection(services)).rows)).not.toContainEqual([]);
  });
});

describe('restoring into an empty app reproduces every row and file', () => {
  test('with a row in every table', async () => {
    await seedEveryTable(services);
    await expectRoundTrip();
  });

  test('with no kits', expectRoundTrip);

  test('with 2,000 kits', async () => {
    await seedEveryTable(services, 'First');
    await addKits(1_998);
    await seedEveryTable(services, 'Last');
    await expectRoundTrip();
  });

  test('with a name of 80 characters that each take two UTF-16 units', async () => {
    await seedBuild(services.database, { name: '🤖'.repeat(80) });
    await expectRoundTrip();
  });

  test('with a photo that is missing on the phone', async () => {
    const { imageUri } = await seedEveryTable(services);
    await services.fileStore.deletePath(imageUri);
    await expectRoundTrip();
  });
});

test('splits a large collection into small files', async () => {
  await addKits(500);
  const entries = Object.values(unzipSync(await createBackupBytes(services)));
  expect(Math.max(...entries.map(entry => entry.length))).toBeLessThan(200_000);
});

test('a change during the backup does not enter it', async () => {
  await addKits(200);
  const { kitId, buildId, getEntry } = await seedEveryTable(services);
  const expected = await readCollection(services);
  const update = { targets: [getEntry('Right Leg', 'A-3')], flag: 'cut', value: true } as const;
  let changes: Promise<unknown> | undefined;
  services.fileStore.onWrite = () => {
    changes ??= updatePartProgress(services.database, buildId, update).then(() =>
      deleteKit(services, kitId),
    );
  };

  const bytes = await createBackupBytes(services);
  await changes;

  expect(await restoreIntoEmptyApp(bytes)).toEqual(expected);
});

test('keeps only the archive among the temporary files', async () => {
  await seedEveryTable(services);
  const { archivePath } = await createBackup(services, createTask());
  const files = await services.fileStore.listFiles('temporary');
  expect(files.map(file => file.path)).toEqual([archivePath]);
});

test('refuses an archive that was not written whole', async () => {
  const { fileStore, zipArchiver } = services;
  zipArchiver.createArchive = (_, archivePath) => fileStore.writeText(archivePath, 'PK');
  await expect(createBackup(services, createTask())).rejects.toThrow('couldn’t be read back');
});

test('a cancelled backup leaves no file', async () => {
  await seedEveryTable(services);
  const controller = new AbortController();
  services.fileStore.onWrite = () => controller.abort();
  const result = createBackup(services, createTask(controller.signal));
  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(await services.fileStore.listFiles('temporary')).toEqual([]);
});

test('progress never decreases', async () => {
  await seedEveryTable(services);
  const task = createTask();
  await createBackup(services, task);
  const fractions = task.reportProgress.mock.calls.map(([fraction]) => fraction);
  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});
