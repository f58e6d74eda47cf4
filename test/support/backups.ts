import { unzipSync, zipSync } from 'fflate';

import { createBackup } from '@/services/backup/createBackup';
import { readBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { KITS_DIRECTORY } from '@/services/kitFiles';
import { createTemporaryPath } from '@/services/temporaryDirectory';

import { seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestImageBytes } from '../fakes/platform/testImages';
import { createTestServices, type TestServices } from './createTestServices';
import { readAllRows } from './storedState';

const TIMESTAMP = '2027-01-02T03:04:05.000Z';

export function createTask(signal = new AbortController().signal) {
  return { signal, reportProgress: jest.fn() };
}

/** Stores one kit with a cover and a page, and a row in every table. */
export async function seedEveryTable({ database, fileStore }: TestServices, name = 'Halcyon') {
  const seeded = await seedBuild(database, {
    name,
    sections: { Head: 'A-1 A-2', 'Right Leg': 'A-3 B-14x2' },
    state: 'in_progress',
    doneSectionCount: 1,
  });
  const { kitId, buildId } = seeded;
  const { sectionId, partId } = seeded.getEntry('Right Leg', 'B-14');
  const [pageId, stepId] = [`${kitId}-page`, `${kitId}-step`];
  const coverUri = `kits/${kitId}/cover.jpg`;
  const imageUri = `kits/${kitId}/page.jpg`;
  const thumbnailUri = `kits/${kitId}/thumbnail.jpg`;
  for (const path of [coverUri, imageUri, thumbnailUri]) {
    await fileStore.writeBytes(path, createTestImageBytes({ label: path }));
  }

  const notes = 'Paint the "visor" 緑 🤖\nthen top coat';
  const page = { id: pageId, kitId, pageNo: 1, imageUri, thumbnailUri, width: 1200, height: 1600 };
  const crop = { cropX: 0, cropY: 0.1 + 0.2, cropW: 1, cropH: 1 / 3 };
  const queries = [
    database.updateTable('kit').set({ coverUri, notes }).where('id', '=', kitId),
    database.insertInto('manualPage').values(page),
    database
      .insertInto('manualStep')
      .values({ id: stepId, kitId, stepNo: 1, sectionId, pageId, ...crop }),
    database.insertInto('manualStepPart').values({ stepId, sectionId, partId }),
    database
      .updateTable('build')
      .set({ currentPageId: pageId, currentStepNo: 1, manualMode: 'steps' })
      .where('id', '=', buildId),
    database.insertInto('partDefect').values({ buildId, partId, kind: 'broken', note: 'Snapped' }),
    database.insertInto('batchSection').values({ buildId, sectionId }),
    database.insertInto('csvImport').values({ contentHash: kitId, importedAt: TIMESTAMP }),
    database.insertInto('kitDraft').values({ kitId, json: '{}', updatedAt: TIMESTAMP }),
    database
      .insertInto('catalogCache')
      .values({ catalogId: kitId, json: '{}', fetchedAt: TIMESTAMP }),
  ];
  for (const query of queries) await query.execute();
  return { ...seeded, imageUri };
}

/** Returns the rows and the photos that a backup covers. */
export async function readCollection({ database, fileStore }: TestServices) {
  const { kitDraft, catalogCache, ...rows } = await readAllRows(database);
  const photos: Record<string, string> = {};
  for (const { path } of await fileStore.listFiles(KITS_DIRECTORY)) {
    photos[path] = Buffer.from(await fileStore.readBytes(path)).toString('base64');
  }
  return { rows, photos };
}

export async function createBackupBytes(services: TestServices) {
  const { archivePath } = await createBackup(services, createTask());
  return services.fileStore.readBytes(archivePath);
}

/** Returns a backup from another phone, and what it holds. */
export async function createSampleBackup(kitName = 'Vesper Lancer') {
  const source = await createTestServices();
  await seedEveryTable(source, kitName);
  return { bytes: await createBackupBytes(source), collection: await readCollection(source) };
}

export async function readBackupBytes(services: TestServices, bytes: Uint8Array) {
  const archivePath = createTemporaryPath();
  await services.fileStore.writeBytes(archivePath, bytes);
  return readBackup(services, { archivePath, directory: createTemporaryPath() }, createTask());
}

export async function restoreBackupBytes(services: TestServices, bytes: Uint8Array) {
  await restoreBackup(services, await readBackupBytes(services, bytes), createTask());
}

export function editArchive(
  bytes: Uint8Array,
  editEntries: (entries: Record<string, Uint8Array>) => void,
) {
  const entries = unzipSync(bytes);
  editEntries(entries);
  return zipSync(entries);
}

export function editJsonEntry<Content>(
  bytes: Uint8Array,
  path: string,
  editContent: (content: Content) => unknown,
) {
  return editArchive(bytes, entries => {
    const content = JSON.parse(Buffer.from(entries[path]!).toString());
    editContent(content);
    entries[path] = Buffer.from(JSON.stringify(content));
  });
}
