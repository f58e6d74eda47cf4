import { cpSync, readFileSync } from 'node:fs';

import { openCollection } from '@/services/startup/openCollection';

import { createTemporaryDirectory } from '../../fakes/platform/createTemporaryDirectory';
import { readCollection, restoreBackupBytes } from '../../support/backups';
import { createTestServices } from '../../support/createTestServices';

// Version 1 wrote these files. Never regenerate them: they stand for what builders already have.
const FIXTURE_DIRECTORY = 'test/fixtures/version1';
const EXPECTED = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/collection.json`, 'utf8'));

test('a version 1 database opens with every row and photo', async () => {
  const rootDirectory = createTemporaryDirectory();
  cpSync(`${FIXTURE_DIRECTORY}/device`, rootDirectory, { recursive: true });
  const services = await createTestServices(rootDirectory);

  expect(await openCollection(services)).toBeNull();
  expect(await readCollection(services)).toMatchObject(EXPECTED);
});

test('a version 1 backup restores with every row and photo', async () => {
  const services = await createTestServices();
  await restoreBackupBytes(services, readFileSync(`${FIXTURE_DIRECTORY}/backup.zip`));
  expect(await readCollection(services)).toMatchObject(EXPECTED);
});
