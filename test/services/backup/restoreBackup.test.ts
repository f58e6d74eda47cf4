import type { BackupRecords } from '@/database/repositories/backupRepository';
import { applyBuildAction, recordBuildActivity } from '@/database/repositories/buildRepository';
import { updatePartProgress } from '@/database/repositories/progressRepository';
import { DamagedBackupError } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { getRestoreLosses } from '@/services/backup/restorePreview';
import { deleteLeftoverFiles } from '@/services/startup/leftoverFiles';

import { seedBuild } from '../../../dev/sampleData/seedBuild';
import {
  createBackupBytes,
  createSampleBackup,
  createTask,
  editJsonEntry,
  readBackupBytes,
  readCollection,
  restoreBackupBytes,
  seedEveryTable,
} from '../../support/backups';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { expectAtomic } from '../../support/failureInjection';
import { snapshotEveryWrite } from '../../support/snapshotEveryWrite';
import { readAllRows } from '../../support/storedState';

let sample: Awaited<ReturnType<typeof createSampleBackup>>;
let services: TestServices;
let kit: Awaited<ReturnType<typeof seedEveryTable>>;

beforeAll(async () => {
  sample = await createSampleBackup();
});

beforeEach(async () => {
  services = await createTestServices();
  kit = await seedEveryTable(services, 'Halcyon');
});

test('replaces the rows and the photos, and merges nothing', async () => {
  await restoreBackupBytes(services, sample.bytes);
  expect(await readCollection(services)).toEqual(sample.collection);
});

test("discards the editor's drafts with their photos", async () => {
  await services.fileStore.writeText(`drafts/${kit.kitId}/page.jpg`, 'photo');
  await restoreBackupBytes(services, sample.bytes);
  expect((await readAllRows(services.database)).kitDraft).toEqual([]);
  expect(await services.fileStore.listFiles('drafts')).toEqual([]);
});

test('keeps the catalog cache', async () => {
  await restoreBackupBytes(services, sample.bytes);
  expect((await readAllRows(services.database)).catalogCache).toHaveLength(1);
});

test('replaces a stored photo that was truncated', async () => {
  const expected = await readCollection(services);
  const bytes = await createBackupBytes(services);
  await services.fileStore.writeText(kit.imageUri, '');
  await restoreBackupBytes(services, bytes);
  expect(await readCollection(services)).toEqual(expected);
});

test('a backup that violates a constraint is refused, and changes nothing', async () => {
  const expected = await readCollection(services);
  const bytes = editJsonEntry<BackupRecords>(sample.bytes, 'records/1.json', ({ runner }) =>
    runner.forEach(row => (row.code = 'A')),
  );
  await expect(restoreBackupBytes(services, bytes)).rejects.toThrow(DamagedBackupError);
  expect(await readCollection(services)).toEqual(expected);
});

describe('a failure at any write leaves the previous state', () => {
  test("of a restore from another phone's backup", () =>
    expectAtomic(async target => {
      await seedEveryTable(target);
      const backup = await readBackupBytes(target, sample.bytes);
      return () => restoreBackup(target, backup, createTask());
    }));

  test('of a restore whose photos the phone already has', () =>
    expectAtomic(async target => {
      await seedEveryTable(target);
      const backup = await readBackupBytes(target, await createBackupBytes(target));
      return () => restoreBackup(target, backup, createTask());
    }));
});

test('a process that ends at any write leaves the previous or the restored state', async () => {
  const previous = await readCollection(services);
  const backup = await readBackupBytes(services, sample.bytes);
  const snapshotDirectories = snapshotEveryWrite(services);

  await restoreBackup(services, backup, createTask());

  const states = [];
  for (const directory of snapshotDirectories) {
    const restarted = await createTestServices(directory);
    await deleteLeftoverFiles(restarted, []);
    states.push(await readCollection(restarted));
    await restarted.closeDatabase();
  }
  states.forEach(state => expect([previous, sample.collection]).toContainEqual(state));
  expect([states[0], states.at(-1)]).toEqual([previous, sample.collection]);
});

describe('what a restore would lose', () => {
  async function getLossesAfter(changeCollection: () => Promise<unknown>) {
    const backup = await readBackupBytes(services, await createBackupBytes(services));
    await changeCollection();
    return getRestoreLosses(services.database, backup);
  }

  test('is no kit when nothing has changed', async () => {
    const losses = await getLossesAfter(async () => {});
    expect(losses).toMatchObject({ newerKitNames: [], absentKitNames: [] });
  });

  test('includes a part that was checked without changing a timestamp', async () => {
    const setCut = (label: string) =>
      updatePartProgress(services.database, kit.buildId, {
        targets: [kit.getEntry('Right Leg', label)],
        flag: 'cut',
        value: true,
      });
    await setCut('A-3');
    const losses = await getLossesAfter(() => setCut('B-14'));
    expect(losses.newerKitNames).toEqual(['Halcyon']);
  });

  test('includes a build that was opened', async () => {
    const losses = await getLossesAfter(() => recordBuildActivity(services.database, kit.buildId));
    expect(losses.newerKitNames).toEqual(['Halcyon']);
  });

  test('includes a build that was completed', async () => {
    const losses = await getLossesAfter(() =>
      applyBuildAction(services.database, kit.buildId, 'complete'),
    );
    expect(losses.newerKitNames).toEqual(['Halcyon']);
  });

  test('includes a kit that was added', async () => {
    const losses = await getLossesAfter(() => seedBuild(services.database, { name: 'Bastion' }));
    expect(losses.absentKitNames).toEqual(['Bastion']);
  });

  test('includes a draft', async () => {
    expect((await getLossesAfter(async () => {})).draftCount).toBe(1);
  });
});
