import { changeKitFiles } from '@/services/kitFiles';
import { deleteLeftoverFiles, listTemporaryEntries } from '@/services/startup/leftoverFiles';

import { readCollection, seedEveryTable } from '../../support/backups';
import { createTestServices, type TestServices } from '../../support/createTestServices';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

test('deletes the temporary files from before the launch, and no later one', async () => {
  const { fileStore } = services;
  await fileStore.writeText('temporary/earlier/backup.zip', 'a');
  await fileStore.writeText('temporary/download.partial', 'a');
  const entryNames = await listTemporaryEntries(services);
  await fileStore.writeText('temporary/running/page.jpg', 'a');

  await deleteLeftoverFiles(services, entryNames);

  expect(await listTemporaryEntries(services)).toEqual(['running']);
});

test('deletes only the kit files that no row refers to', async () => {
  const { kitId } = await seedEveryTable(services);
  const expected = await readCollection(services);
  await services.fileStore.writeText(`kits/${kitId}/replaced.jpg`, 'a');
  await services.fileStore.writeText('kits/deleted-kit/page.jpg', 'a');

  await deleteLeftoverFiles(services, []);

  expect(await readCollection(services)).toEqual(expected);
});

test('keeps the photos beside a database without kits', async () => {
  await services.fileStore.writeText('kits/lost-kit/page.jpg', 'a');
  await deleteLeftoverFiles(services, []);
  expect(await services.fileStore.hasFile('kits/lost-kit/page.jpg')).toBe(true);
});

test('keeps a photo that a running action has stored but not yet committed', async () => {
  const { database, fileStore } = services;
  const { kitId } = await seedEveryTable(services);
  await fileStore.writeText('picked.jpg', 'a');

  const { coverUri, cleanup } = await changeKitFiles(services, kitId, async storeFile => {
    const storedPath = await storeFile('picked.jpg');
    const runningCleanup = deleteLeftoverFiles(services, []);
    // Without the mutex, the clean-up would finish during this wait.
    await Promise.race([runningCleanup, new Promise(resolve => setTimeout(resolve, 100))]);
    await database.updateTable('kit').set({ coverUri: storedPath }).execute();
    return { coverUri: storedPath, cleanup: runningCleanup };
  });
  await cleanup;

  expect(await fileStore.hasFile(coverUri)).toBe(true);
});
