import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { mapKeys, omit } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { getKitDefinition } from '@/database/repositories/kitRepository';
import { createPartIndex } from '@/domain/partIndex';
import { TaskCancelledError } from '@/services/LongTask';
import { writeKitArchive } from '@/services/transfer/writeKitArchive';

import { createKitDocument } from '../../domain/kitArchive/createKitDocument';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { expectAtomic } from '../../support/failureInjection';
import {
  countStoredItems,
  createCancellingTask,
  createKitEntries,
  createTask,
  createZipFile,
  importFile,
  NOTHING_STORED,
} from './importFiles';

const VERSION_1_PATH = join(__dirname, '../../fixtures/version1/kit.zip');

async function getOnlyKitId({ database }: TestServices) {
  return (await database.selectFrom('kit').select('id').executeTakeFirstOrThrow()).id;
}

/** Describes the stored kit by labels and numbers, which unlike its ids survive a transfer. */
async function describeKit(services: TestServices) {
  const kit = await getKitDefinition(services.database, await getOnlyKitId(services));
  const { sections, sectionsById } = createPartIndex(kit);
  return {
    identity: [kit.catalogId, kit.name, kit.grade, kit.scale],
    runners: kit.runners.map(({ code, printedCode, colour }) => [code, printedCode, colour]),
    sections: sections.map(({ name, entries }) => [
      name,
      entries.map(({ label, quantity }) => `${label} x${quantity}`),
    ]),
    pages: kit.pages.map(({ width, height }) => [width, height]),
    steps: kit.steps.map(({ sectionId, pageId, crop, partIds }) => ({
      section: sectionsById.get(sectionId)?.name,
      pageNo: kit.pages.find(page => page.id === pageId)?.pageNo,
      crop,
      partCount: partIds.length,
    })),
  };
}

async function importEntries(entries = createKitEntries()) {
  const services = await createTestServices();
  await importFile(services, createZipFile(entries));
  return services;
}

async function shareKit(services: TestServices, includesManual = true) {
  const kitId = await getOnlyKitId(services);
  const path = await writeKitArchive(services, { kitId, includesManual }, createTask());
  return unzipSync(await services.fileStore.readBytes(path));
}

function readKitJson(entries: Record<string, Uint8Array>) {
  return JSON.parse(strFromU8(entries['kit.json']!)) as Record<string, unknown>;
}

describe('import', () => {
  test('opens the version 1 kit file whole', async () => {
    const services = await createTestServices();

    await importFile(services, { fileName: 'kit.zip', content: readFileSync(VERSION_1_PATH) });

    expect(await describeKit(services)).toEqual({
      identity: ['hg-example-robot', 'Example Robot サンプル', 'HG', '1/144'],
      runners: [
        ['A', null, 'White'],
        ['PC', 'PC-002', null],
      ],
      sections: [
        ['Right Leg', ['A-3 x1', 'PC-6 x2']],
        ['Left Leg', ['A-3 x1']],
      ],
      pages: [
        [60, 80],
        [80, 60],
      ],
      steps: [
        { section: 'Right Leg', pageNo: 1, crop: { x: 0, y: 0, w: 0.5, h: 0.5 }, partCount: 2 },
        {
          section: 'Left Leg',
          pageNo: 2,
          crop: { x: 0.25, y: 0.5, w: 0.75, h: 0.5 },
          partCount: 1,
        },
      ],
    });
  });

  test('keeps only the image and the thumbnail of a page', async () => {
    expect(await countStoredItems(await importEntries())).toEqual({ kitCount: 1, fileCount: 2 });
  });

  test('reads a compressed directory like a plain kit file', async () => {
    const entries = {
      ...mapKeys(createKitEntries(), (_bytes, name) => `My Kit/${name}`),
      '__MACOSX/My Kit/._kit.json': strToU8('resource fork'),
    };

    expect(await describeKit(await importEntries(entries))).toEqual(
      await describeKit(await importEntries()),
    );
  });

  test('finds an image whose name is stored decomposed', async () => {
    const pages = [{ id: 'g1', pageNo: 1, imageUri: 'ページ.png' }];
    const entries = mapKeys(createKitEntries({ pages }), (_bytes, name) => name.normalize('NFD'));

    expect((await describeKit(await importEntries(entries))).pages).toHaveLength(1);
  });

  test('reports a section that it leaves out', async () => {
    const sections = [...createKitDocument().sections, { id: 's2', name: 'Stand', order: 2 }];
    const file = createZipFile(createKitEntries({ sections }));

    expect(await importFile(await createTestServices(), file)).toEqual([
      'Section “Stand” has no parts and was left out.',
    ]);
  });

  const kitJson = createKitEntries()['kit.json']!;
  test.each([
    ['open Settings', { 'manifest.json': strToU8('{}') }],
    ['has no kit.json', { 'photo.jpg': strToU8('') }],
    ['several kits', { 'first/kit.json': kitJson, 'second/kit.json': kitJson }],
    ['pages/001.png is missing', omit(createKitEntries(), ['pages/001.png'])],
    ['not a readable image', { ...createKitEntries(), 'pages/001.png': strToU8('Not found') }],
    ['saved as UTF-8', { 'kit.json': Buffer.from('\uFEFF{}', 'utf16le') }],
    ['newer version', { 'kit.json': strToU8('{"formatVersion": 2}') }],
  ])('refuses with %j and leaves nothing', async (message, entries) => {
    const services = await createTestServices();

    await expect(importFile(services, createZipFile(entries))).rejects.toThrow(message);

    expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  });

  test('leaves nothing when it is cancelled', async () => {
    const services = await createTestServices();
    const file = createZipFile(createKitEntries());

    await expect(importFile(services, file, createCancellingTask())).rejects.toThrow(
      TaskCancelledError,
    );

    expect(await countStoredItems(services)).toEqual(NOTHING_STORED);
  });

  test('is atomic at every write', async () => {
    await expectAtomic(async services => {
      const file = createZipFile(createKitEntries());
      await importFile(services, file);
      return () => importFile(services, file);
    });
  });
});

describe('sharing', () => {
  test('gives another phone the same kit', async () => {
    const sender = await importEntries();

    const receiver = await importEntries(await shareKit(sender));

    expect(await describeKit(receiver)).toEqual(await describeKit(sender));
  });

  test('leaves out the catalogId, so that the copy cannot replace the catalog’s kit', async () => {
    const services = await importEntries(createKitEntries({ catalogId: 'hg-example-robot' }));

    expect(readKitJson(await shareKit(services)).catalogId).toBeNull();
  });

  test('leaves out the notes', async () => {
    const services = await importEntries();
    await services.database.updateTable('kit').set({ notes: 'Private' }).execute();

    expect(JSON.stringify(readKitJson(await shareKit(services)))).not.toContain('Private');
  });

  test('leaves out the cover photo', async () => {
    const services = await importEntries();
    await services.database.updateTable('kit').set({ coverUri: 'cover.jpg' }).execute();

    expect(Object.keys(await shareKit(services)).sort()).toEqual(['kit.json', 'pages/001.jpg']);
  });

  test('leaves out the pages and their steps on request', async () => {
    const receiver = await importEntries(await shareKit(await importEntries(), false));

    expect(await describeKit(receiver)).toMatchObject({ pages: [], steps: [] });
  });
});
