import { getKitDefinition } from '@/database/repositories/kitRepository';
import { updatePartProgress } from '@/database/repositories/progressRepository';
import { KITS_DIRECTORY } from '@/services/kitFiles';
import { deleteKit, storeKitCopy } from '@/services/kitStorage';

import { createKitDefinition } from '../../dev/sampleData/createKitDefinition';
import { seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { expectAtomic } from '../support/failureInjection';
import { readAllRows } from '../support/storedState';

const PAGE = {
  id: 'page',
  pageNo: 1,
  imageUri: 'temporary/page.jpg',
  thumbnailUri: 'temporary/thumbnail.jpg',
  width: 600,
  height: 800,
};
const STEP = {
  id: 'step',
  stepNo: 1,
  sectionId: 'Head',
  pageId: 'page',
  crop: { x: 0, y: 0.25, w: 1, h: 0.5 },
  partIds: ['A-1'],
};
const KIT = createKitDefinition({ sections: { Head: 'A-1 B-2x2' }, pages: [PAGE], steps: [STEP] });

async function writePageFiles({ fileStore }: TestServices) {
  await fileStore.writeText(PAGE.imageUri, 'page');
  await fileStore.writeText(PAGE.thumbnailUri, 'thumbnail');
}

function storeKit(services: TestServices) {
  return storeKitCopy(services, KIT, { isCustom: true, fileMode: 'copy' });
}

async function createServicesWithKit() {
  const services = await createTestServices();
  await writePageFiles(services);
  return { services, kitId: await storeKit(services) };
}

test('stores page paths relative to the documents directory', async () => {
  const { services, kitId } = await createServicesWithKit();

  const { pages } = await getKitDefinition(services.database, kitId);

  expect(pages[0]?.imageUri).toMatch(new RegExp(`^kits/${kitId}/[\\w-]+\\.jpg$`));
});

test('keeps the references of a step under the new ids', async () => {
  const { services, kitId } = await createServicesWithKit();

  const { steps, sections, pages, parts } = await getKitDefinition(services.database, kitId);

  expect(steps).toMatchObject([
    {
      sectionId: sections[0]?.id,
      pageId: pages[0]?.id,
      partIds: [parts.find(part => part.number === 1)?.id],
      crop: STEP.crop,
    },
  ]);
});

test('deleting one copy leaves the other whole', async () => {
  const { services, kitId } = await createServicesWithKit();
  const expectedRows = await readAllRows(services.database);
  const expectedFiles = await services.fileStore.listFiles(`${KITS_DIRECTORY}/${kitId}`);

  await deleteKit(services, await storeKit(services));

  expect(await readAllRows(services.database)).toEqual(expectedRows);
  expect(await services.fileStore.listFiles(KITS_DIRECTORY)).toEqual(expectedFiles);
});

test('deleting a kit leaves no orphan row', async () => {
  const services = await createTestServices();
  const { kitId, buildId, getEntry } = await seedBuild(services.database, {
    sections: { Head: 'A-1' },
    pages: [PAGE],
    steps: [STEP],
    state: 'in_progress',
  });
  const targets = [getEntry('Head', 'A-1')];
  await updatePartProgress(services.database, buildId, { targets, flag: 'cut', value: true });

  await deleteKit(services, kitId);

  expect(Object.values(await readAllRows(services.database)).flat()).toEqual([]);
});

test('adding a kit is all or nothing', () =>
  expectAtomic(async services => {
    await writePageFiles(services);
    return () => storeKit(services);
  }));

test('deleting a kit is all or nothing', () =>
  expectAtomic(async services => {
    await writePageFiles(services);
    const kitId = await storeKit(services);
    return () => deleteKit(services, kitId);
  }));
