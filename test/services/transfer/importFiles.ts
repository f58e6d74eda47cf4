import { strToU8, zipSync } from 'fflate';

import { applyImportChoices, DEFAULT_GRADE_CHOICES } from '@/domain/collectionCsv/importChoices';
import { parseCollectionRows } from '@/domain/collectionCsv/parseCollectionRows';
import { formatKitDocument, type KitDocument } from '@/domain/kitArchive/kitDocument';
import { TEMPORARY_DIRECTORY } from '@/platform/FileStore';
import { KITS_DIRECTORY } from '@/services/kitFiles';
import type { LongTask } from '@/services/LongTask';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';
import { importCollectionKits, readCollectionCsv } from '@/services/transfer/collectionCsv';
import { importKitArchive } from '@/services/transfer/importKitArchive';
import { openKitArchive } from '@/services/transfer/openKitArchive';
import { pickImportFile } from '@/services/transfer/pickImportFile';

import { createKitDocument } from '../../domain/kitArchive/createKitDocument';
import type { FakeFile } from '../../fakes/platform/FakeFile';
import { createTestImageBytes } from '../../fakes/platform/testImages';
import type { TestServices } from '../../support/createTestServices';

export function createTask(): LongTask {
  return { signal: new AbortController().signal, reportProgress: () => {} };
}

/** Returns a task that is cancelled as soon as it reports a step such as "Page 1 of 2". */
export function createCancellingTask(): LongTask {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    reportProgress: (_fraction, detail) => detail !== undefined && controller.abort(),
  };
}

export function createCsvFile(content: FakeFile['content']): FakeFile {
  return { fileName: 'stash.csv', content };
}

export function createZipFile(entries: Record<string, Uint8Array>): FakeFile {
  return { fileName: 'kit.zip', content: zipSync(entries) };
}

/** Returns the files of a kit file, with an image for each page. */
export function createKitEntries(changes: Partial<KitDocument> = {}): Record<string, Uint8Array> {
  const kit = { ...createKitDocument(), ...changes };
  const images = kit.pages.map(({ imageUri }) => [imageUri, createTestImageBytes()] as const);
  return { 'kit.json': strToU8(formatKitDocument(kit)), ...Object.fromEntries(images) };
}

/** Picks `file` and imports it with the preview's defaults. Returns the notices. */
export function importFile(services: TestServices, file: FakeFile, task = createTask()) {
  services.documentPicker.queueDocument(file);
  return withTemporaryDirectory(services, async directory => {
    const picked = (await pickImportFile(services, directory))!;
    if (picked.format === 'kitArchive') {
      const paths = { archivePath: picked.path, targetDirectory: `${directory}/contents` };
      const archive = await openKitArchive(services, paths, task);
      await importKitArchive(services, archive, task);
      return archive.notices;
    }
    const { table, contentHash } = await readCollectionCsv(services, picked);
    const { entries, problems, notices } = parseCollectionRows(table, { mapping: table.mapping });
    const choices = { grades: DEFAULT_GRADE_CHOICES, state: 'backlog' } as const;
    const kits = entries.map(entry => applyImportChoices(entry, choices));
    await importCollectionKits(services, { kits, contentHash }, task);
    return [...problems, ...notices].map(({ message }) => message);
  });
}

export async function countStoredItems({ database, fileStore }: TestServices) {
  const { kitCount } = await database
    .selectFrom('kit')
    .select(({ fn }) => fn.countAll<number>().as('kitCount'))
    .executeTakeFirstOrThrow();
  const kitFiles = await fileStore.listFiles(KITS_DIRECTORY);
  const temporaryFiles = await fileStore.listFiles(TEMPORARY_DIRECTORY);
  return { kitCount, fileCount: kitFiles.length + temporaryFiles.length };
}

export const NOTHING_STORED = { kitCount: 0, fileCount: 0 };
