import { getBuild } from '@/database/repositories/buildRepository';
import { writeDraftRow } from '@/database/repositories/kitDraftRepository';
import { getEditLosses } from '@/database/repositories/kitEditRepository';
import { getKitDefinition, getPartList } from '@/database/repositories/kitRepository';
import { getBuildProgress, updatePartProgress } from '@/database/repositories/progressRepository';
import type { KitDraft } from '@/domain/kitDraft/kitDraft';
import { addParts, removePart } from '@/domain/kitDraft/partEdits';
import { planListImport } from '@/domain/kitDraft/planListImport';
import { putRunner } from '@/domain/kitDraft/runnerEdits';
import { moveSection, removeSection } from '@/domain/kitDraft/sectionEdits';
import { DRAFTS_DIRECTORY, openKitDraft, storeDraftPages } from '@/services/kitDraft/draftStorage';
import { saveKitDraft } from '@/services/kitDraft/saveKitDraft';

import { generateSections } from '../../dev/sampleData/createKitDefinition';
import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import { outlineDraft } from '../domain/kitDraft/draftOutline';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { expectAtomic } from '../support/failureInjection';
import { readAllRows } from '../support/storedState';

const SECTIONS = { Body: 'A-1 B-2', Head: 'A-3 A-4' };
const PAGE = { imageUri: 'page.jpg', thumbnailUri: 'thumbnail.jpg', width: 3, height: 4 };
const MANUAL = {
  pages: [{ ...PAGE, id: 'page', pageNo: 1 }],
  steps: ['Body', 'Head'].map((sectionId, index) => ({
    id: sectionId,
    stepNo: index + 1,
    sectionId,
    pageId: 'page',
    crop: { x: 0, y: 0, w: 1, h: 1 },
    partIds: [],
  })),
};

async function arrangeNewDraft(services: TestServices) {
  const { draft } = await openKitDraft(services, { initialName: 'Example Robot' });
  const page = { ...PAGE, imageUri: 'temporary/1.jpg', thumbnailUri: 'temporary/2.jpg' };
  await services.fileStore.writeText(page.imageUri, 'image');
  await services.fileStore.writeText(page.thumbnailUri, 'thumbnail');
  const pages = await storeDraftPages(services, draft.kitId, [page]);
  const newDraft = { ...planListImport(draft, 'Body: A-1 x2\nHead: A-1').result, pages };
  await writeDraftRow(services.database, newDraft);
  return newDraft;
}

/** Seeds a build whose first section is done, and opens its draft. */
async function arrangeEdit(outline: BuildOutline = {}, testServices?: TestServices) {
  const services = testServices ?? (await createTestServices());
  const build = await seedBuild(services.database, {
    sections: SECTIONS,
    state: 'in_progress',
    doneSectionCount: 1,
    ...outline,
  });
  const { draft } = await openKitDraft(services, { kitId: build.kitId });
  const [runnerA = '', runnerB = ''] = draft.runners.map(runner => runner.id);
  return {
    ...build,
    services,
    draft,
    runnerA,
    runnerB,
    save: (editedDraft: KitDraft) => saveKitDraft(services, editedDraft),
    readProgress: () => getBuildProgress(services.database, build.buildId),
    readOutline: async () => outlineDraft((await openKitDraft(services, build)).draft),
  };
}

describe('a new kit', () => {
  async function saveNewKit() {
    const services = await createTestServices();
    const draft = await arrangeNewDraft(services);
    await saveKitDraft(services, draft);
    return { services, kit: await getKitDefinition(services.database, draft.kitId) };
  }

  test('stores a part that two sections share once', async () => {
    const { kit } = await saveNewKit();

    expect(kit.parts).toMatchObject([{ number: 1, quantity: 3 }]);
  });

  test('stores the photos of its draft as pages', async () => {
    const { services, kit } = await saveNewKit();

    expect(await services.fileStore.readText(kit.pages[0]!.imageUri)).toBe('image');
  });

  test('leaves no draft behind', async () => {
    const { services } = await saveNewKit();

    expect((await readAllRows(services.database)).kitDraft).toEqual([]);
    expect(await services.fileStore.listFiles(DRAFTS_DIRECTORY)).toEqual([]);
  });

  test('is refused with a repeated runner code', async () => {
    const services = await createTestServices();
    const draft = putRunner(await arrangeNewDraft(services), { codeText: 'A', colour: null });

    await expect(saveKitDraft(services, draft)).rejects.toThrow('Runner code already used');
  });

  test('is saved all or nothing', () =>
    expectAtomic(async services => {
      const draft = await arrangeNewDraft(services);
      return () => saveKitDraft(services, draft);
    }));
});

describe('an edit', () => {
  test('that changes nothing leaves every row as it was', async () => {
    const { services, draft, save } = await arrangeEdit(MANUAL);
    const rows = await readAllRows(services.database);

    await save(draft);

    expect(await readAllRows(services.database)).toEqual(rows);
  });

  test('keeps the progress when two runners swap codes', async () => {
    const { draft, runnerA, runnerB, save, readProgress, readOutline } = await arrangeEdit();
    const progress = await readProgress();
    const renamed = putRunner(draft, { codeText: 'B', colour: null }, runnerA);

    await save(putRunner(renamed, { codeText: 'A', colour: null }, runnerB));

    expect(await readOutline()).toEqual(['Body: A-2 B-1', 'Head: B-3 B-4']);
    expect(await readProgress()).toEqual(progress);
  });

  test('stores a new order and a new quantity', async () => {
    const { draft, runnerA, getSectionId, save, readOutline } = await arrangeEdit();
    const part = { runnerId: runnerA, number: 1, quantity: 1 };

    await save(moveSection(addParts(draft, getSectionId('Body'), [part]), 0, 1));

    expect(await readOutline()).toEqual(['Head: A-3 A-4', 'Body: A-1x2 B-2']);
  });

  test.each([
    ['in_progress', 'gathering'],
    ['completed', 'gathering'],
  ] as const)('that extends a done section of a build %s leaves it %s', async (state, expected) => {
    const { draft, runnerA, getSectionId, save, readProgress } = await arrangeEdit({ state });
    const sectionId = getSectionId('Body');

    await save(addParts(draft, sectionId, [{ runnerId: runnerA, number: 9, quantity: 1 }]));

    expect((await readProgress())[sectionId]?.state).toBe(expected);
  });

  test('that removes the last open part of a section makes it done', async () => {
    const edit = await arrangeEdit();
    const targets = [edit.getEntry('Head', 'A-3')];
    for (const flag of ['cut', 'cleaned'] as const) {
      await updatePartProgress(edit.services.database, edit.buildId, {
        targets,
        flag,
        value: true,
      });
    }
    const sectionId = edit.getSectionId('Head');

    await edit.save(removePart(edit.draft, sectionId, { runnerId: edit.runnerA, number: 4 }));

    expect((await edit.readProgress())[sectionId]?.state).toBe('done');
  });

  test('updates the totals of the kit', async () => {
    const { services, draft, getSectionId, save } = await arrangeEdit();

    await save(removeSection(draft, getSectionId('Head')));

    expect((await readAllRows(services.database)).kit).toMatchObject([
      { sectionCount: 1, totalQuantity: 2 },
    ]);
  });

  test('keeps a spare part that no section uses', async () => {
    const { services, kitId, runnerA, draft, save } = await arrangeEdit();
    const spare = { id: 'spare', runnerId: runnerA, number: 50, quantity: 2 };
    await services.database
      .insertInto('part')
      .values({ ...spare, kitId })
      .execute();

    await save(draft);

    expect((await getPartList(services.database, kitId)).parts).toContainEqual(spare);
  });

  test('that removes a section renumbers the steps and the reading position', async () => {
    const { services, kitId, buildId, draft, getSectionId, save } = await arrangeEdit(MANUAL);
    await services.database.updateTable('build').set({ currentStepNo: 2 }).execute();

    await save(removeSection(draft, getSectionId('Body')));

    expect((await getKitDefinition(services.database, kitId)).steps).toMatchObject([{ stepNo: 1 }]);
    expect((await getBuild(services.database, buildId)).currentStepNo).toBe(1);
  });

  test('reports the ticks and steps that it would remove', async () => {
    const { services, draft, getSectionId } = await arrangeEdit(MANUAL);

    const losses = await getEditLosses(
      services.database,
      removeSection(draft, getSectionId('Body')),
    );

    expect(losses).toEqual({ tickedPartCount: 2, manualStepCount: 1, partDefectCount: 0 });
  });

  test('of a kit at the limits is one transaction', async () => {
    const { services, draft, save } = await arrangeEdit({ sections: generateSections(5_000) });
    const doubled = draft.sections.reduce((kit, { id, parts }) => addParts(kit, id, parts), draft);
    const statements: string[] = [];
    services.databaseFile.onStatement = statement => void statements.push(statement);

    await save(moveSection(doubled, 0, 199));

    expect([statements.lastIndexOf('begin'), statements.indexOf('commit')]).toEqual([
      0,
      statements.length - 1,
    ]);
  });

  test('is saved all or nothing', () =>
    expectAtomic(async services => {
      const { draft, runnerA, getSectionId, save } = await arrangeEdit({}, services);
      const reduced = removeSection(draft, getSectionId('Head'));
      const renamed = putRunner(reduced, { codeText: 'C', colour: 'Red' }, runnerA);
      const sectionId = getSectionId('Body');
      return () => save(planListImport(renamed, 'C-1 D-2\nWaist: B-7', { sectionId }).result);
    }));
});
