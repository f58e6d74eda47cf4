import { applyManualMove } from '@/database/repositories/manualOrderRepository';
import { deletePage } from '@/database/repositories/manualPageRepository';
import {
  getManualPosition,
  saveManualPosition,
} from '@/database/repositories/manualPositionRepository';
import { insertManual } from '@/database/repositories/manualRepository';
import { appendStep } from '@/database/repositories/manualStepRepository';
import { LIMITS } from '@/domain/limits';
import { reorderManual } from '@/domain/manual/reorderManual';
import { rotatePage } from '@/services/photos/manualPages';

import { listImagePaths, seedManual } from '../support/manual';
import { failStatements, readAllRows } from '../support/storedState';

async function seedAtPosition(pageNo: number, currentStepNo: number) {
  const seeded = await seedManual();
  const { database } = seeded.services;
  const manual = await seeded.readManual();
  const currentPageId = manual.pages[pageNo - 1]!.id;
  await saveManualPosition(database, seeded.buildId, {
    manualMode: 'pages',
    currentPageId,
    currentStepNo,
  });
  return {
    ...seeded,
    ...manual,
    database,
    readPosition: () => getManualPosition(database, seeded.buildId),
  };
}

describe('rotatePage', () => {
  it('swaps the width and the height', async () => {
    const { services, kitId, pages, readManual } = await seedAtPosition(1, 1);
    await rotatePage(services, kitId, pages[0]!.id);
    expect((await readManual()).pages[0]).toMatchObject({ width: 4_000, height: 3_000 });
  });

  it('rotates the crops on that page only', async () => {
    const { services, kitId, pages, steps, readManual } = await seedAtPosition(1, 1);
    await rotatePage(services, kitId, pages[1]!.id);
    const rotatedStep = { ...steps[1], crop: { x: 0.5, y: 0, w: 0.5, h: 1 } };
    expect((await readManual()).steps).toEqual([steps[0], rotatedStep, steps[2]]);
  });

  it('applies both of two concurrent rotations', async () => {
    const { services, kitId, pages, readManual } = await seedAtPosition(1, 1);
    await Promise.all([1, 2].map(() => rotatePage(services, kitId, pages[0]!.id)));
    expect((await readManual()).steps[0]!.crop).toEqual({ x: 0.5, y: 0.5, w: 0.5, h: 0.5 });
  });

  it('leaves only the files that the pages refer to', async () => {
    const { services, kitId, pages, readManual } = await seedAtPosition(1, 1);
    await rotatePage(services, kitId, pages[0]!.id);
    const paths = (await readManual()).pages.flatMap(page => [page.imageUri, page.thumbnailUri]);
    expect(await listImagePaths(services)).toEqual(paths.sort());
  });

  it('changes no row and no file when the transaction fails', async () => {
    const { services, database, kitId, pages } = await seedAtPosition(1, 1);
    const readState = async () => [await readAllRows(database), await listImagePaths(services)];
    const expected = await readState();
    failStatements(services, /^update "manualStep"/);
    await expect(rotatePage(services, kitId, pages[0]!.id)).rejects.toThrow('disk is full');
    expect(await readState()).toEqual(expected);
  });

  it('explains a missing file', async () => {
    const { services, kitId, pages } = await seedAtPosition(1, 1);
    await services.fileStore.deletePath(pages[0]!.imageUri);
    await expect(rotatePage(services, kitId, pages[0]!.id)).rejects.toThrow('photo is missing');
  });
});

describe('deletePage', () => {
  it.each([
    [2, 3],
    [4, 3],
  ])('moves a build from the deleted page %d to page %d', async (pageNo, expectedPageNo) => {
    const { database, kitId, pages, readPosition } = await seedAtPosition(pageNo, 1);
    await deletePage(database, kitId, pages[pageNo - 1]!.id);
    expect((await readPosition()).currentPageId).toBe(pages[expectedPageNo - 1]!.id);
  });
});

describe('applyManualMove', () => {
  it.each([
    ['pages', 1, 3],
    ['pages', 4, 2],
    ['steps', 1, 2],
    ['steps', 3, 1],
  ] as const)(
    'agrees with reorderManual for %s from %d to %d',
    async (collection, sourceNo, targetNo) => {
      const { database, kitId, readManual } = await seedAtPosition(1, 1);
      const manual = await readManual();
      const move = { collection, id: manual[collection][sourceNo - 1]!.id, targetNo };
      await applyManualMove(database, kitId, move);
      expect(await readManual()).toEqual(reorderManual(manual, move));
    },
  );

  it('keeps the build on the same step', async () => {
    const { database, kitId, steps, readPosition } = await seedAtPosition(1, 2);
    await applyManualMove(database, kitId, { collection: 'steps', id: steps[2]!.id, targetNo: 1 });
    expect((await readPosition()).currentStepNo).toBe(3);
  });
});

test('appendStep refuses a step past the limit', async () => {
  const { database, kitId, steps } = await seedAtPosition(1, 1);
  const extraSteps = Array.from({ length: LIMITS.manualStepCount - steps.length }, (_, index) => ({
    ...steps[0]!,
    id: `step${index}`,
    stepNo: steps.length + index + 1,
  }));
  await database
    .transaction()
    .execute(transaction => insertManual(transaction, kitId, { pages: [], steps: extraSteps }));
  await expect(appendStep(database, kitId, steps[0]!)).rejects.toThrow('up to 2000 steps');
});
