import { getBuild } from '@/database/repositories/buildRepository';
import { renumberManual } from '@/database/repositories/manualOrderRepository';
import { getManual } from '@/database/repositories/manualRepository';

import { seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices } from '../support/createTestServices';

const NUMBERS = [1, 2, 3, 4];

/** Seeds four pages with one step each, then deletes some pages and renumbers. */
async function deletePages(pageNos: number[], currentStepNo: number | null = null) {
  const { database } = await createTestServices();
  const { kitId, buildId } = await seedBuild(database, {
    sections: { Head: 'A-1' },
    pages: NUMBERS.map(pageNo => ({
      id: `page${pageNo}`,
      pageNo,
      imageUri: `${pageNo}.jpg`,
      thumbnailUri: 'thumbnail.jpg',
      width: 30,
      height: 40,
    })),
    steps: NUMBERS.map(stepNo => ({
      id: `step${stepNo}`,
      stepNo,
      sectionId: 'Head',
      pageId: `page${stepNo}`,
      crop: { x: 0, y: 0, w: 1, h: 1 },
      partIds: [],
    })),
  });
  await database.transaction().execute(async transaction => {
    await transaction.updateTable('build').set({ currentStepNo }).execute();
    await transaction.deleteFrom('manualPage').where('pageNo', 'in', pageNos).execute();
    await renumberManual(transaction, kitId);
  });
  return { ...(await getManual(database, kitId)), build: await getBuild(database, buildId) };
}

describe('renumberManual', () => {
  it('closes gaps in the page numbers and keeps the order', async () => {
    const { pages } = await deletePages([1, 3]);
    expect(pages).toMatchObject([
      { pageNo: 1, imageUri: '2.jpg' },
      { pageNo: 2, imageUri: '4.jpg' },
    ]);
  });

  it('closes gaps in the step numbers and keeps the order', async () => {
    const { pages, steps } = await deletePages([1, 3]);
    expect(steps).toMatchObject(pages.map(page => ({ stepNo: page.pageNo, pageId: page.id })));
  });

  it.each([
    ['follows its step', [1], 3, 2],
    ['is unchanged by a later deletion', [4], 2, 2],
    ['moves to the next step when its step is deleted', [1, 2], 2, 1],
    ['moves to the last step when no later step remains', [3, 4], 4, 2],
    ['becomes null when no step remains', NUMBERS, 2, null],
    ['stays null', [1], null, null],
  ])('currentStepNo %s', async (_name, pageNos, currentStepNo, expected) => {
    const { build } = await deletePages(pageNos, currentStepNo);
    expect(build.currentStepNo).toBe(expected);
  });
});
