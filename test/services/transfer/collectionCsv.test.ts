import { listActiveBuilds } from '@/database/repositories/summaryRepository';
import { listCollectionKits } from '@/database/repositories/transferRepository';
import { TaskCancelledError } from '@/services/LongTask';
import { writeCollectionCsv } from '@/services/transfer/collectionCsv';

import { OTHER_BUILDS } from '../../../dev/sampleData/sampleBuilds';
import { seedBuild } from '../../../dev/sampleData/seedBuild';
import { createTestServices } from '../../support/createTestServices';
import { expectAtomic } from '../../support/failureInjection';
import {
  countStoredItems,
  createCancellingTask,
  createCsvFile,
  importFile,
  NOTHING_STORED,
} from './importFiles';

/** More rows than one statement inserts. */
const LONG_FILE = createCsvFile(`Name,Started\n${'Robot,2026-01-31\n'.repeat(1_001)}`);

describe('import', () => {
  test('leaves the date of a completed kit unknown', async () => {
    const services = await createTestServices();

    await importFile(services, createCsvFile('Name,Status\nRobot,Done'));

    expect(await listCollectionKits(services.database)).toMatchObject([
      { state: 'completed', startedAt: null, completedAt: null },
    ]);
  });

  test('lists imported builds by their start, after the build that was opened last', async () => {
    const services = await createTestServices();
    await seedBuild(services.database, { name: 'Opened', state: 'in_progress' });
    const rows = 'Undated,WIP,\nOlder,WIP,2020-01-31\nNewer,Paused,2021-01-31';

    await importFile(services, createCsvFile(`Name,Status,Started\n${rows}`));

    const builds = await listActiveBuilds(services.database, 10);
    expect(builds.map(build => build.name)).toEqual(['Opened', 'Newer', 'Older', 'Undated']);
  });

  test('does not take a future start as activity', async () => {
    const services = await createTestServices();

    await importFile(services, createCsvFile('Name,Started\nRobot,2999-01-31'));

    expect(await listActiveBuilds(services.database, 1)).toMatchObject([{ lastActiveAt: null }]);
  });

  test.each([
    ['Windows-1252', Buffer.from('Name\nÉtoile', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFName\nRobot', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Name\nRobot', 'utf16le')],
  ])('says how to save a file in %s', async (_encoding, content) => {
    await expect(importFile(await createTestServices(), createCsvFile(content))).rejects.toThrow(
      'Save As and then “CSV UTF-8”',
    );
  });

  test('says how to save a workbook', async () => {
    const file = { fileName: 'stash.xlsx', content: 'PK' };

    await expect(importFile(await createTestServices(), file)).rejects.toThrow('“CSV UTF-8”');
  });

  test('points a part list to the editor', async () => {
    const file = createCsvFile('Section,Runner,Part,Quantity\nHead,A,3,1');

    await expect(importFile(await createTestServices(), file)).rejects.toThrow(
      'Type or paste a list',
    );
  });

  test('leaves nothing when it is cancelled halfway', async () => {
    const services = await createTestServices();

    await expect(importFile(services, LONG_FILE, createCancellingTask())).rejects.toThrow(
      TaskCancelledError,
    );

    expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  });

  test('is atomic at every write', async () => {
    await expectAtomic(async services => {
      await seedBuild(services.database, { name: 'Earlier kit' });
      return () => importFile(services, LONG_FILE);
    });
  });
});

describe('export', () => {
  test('imports again to the same collection', async () => {
    const sender = await createTestServices();
    for (const outline of [...OTHER_BUILDS, { name: '=ロボ, "Red"' }]) {
      await seedBuild(sender.database, outline);
    }
    await sender.database.updateTable('kit').set({ notes: '- Decals\n- Top coat' }).execute();
    const content = await sender.fileStore.readBytes(await writeCollectionCsv(sender));
    const receiver = await createTestServices();

    await importFile(receiver, createCsvFile(content));

    expect(await listCollectionKits(receiver.database)).toEqual(
      await listCollectionKits(sender.database),
    );
  });

  test('starts with a byte order mark', async () => {
    const services = await createTestServices();
    await seedBuild(services.database, {});

    const content = await services.fileStore.readBytes(await writeCollectionCsv(services));

    expect([...content.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test('refuses an empty collection', async () => {
    await expect(writeCollectionCsv(await createTestServices())).rejects.toThrow('empty');
  });
});
