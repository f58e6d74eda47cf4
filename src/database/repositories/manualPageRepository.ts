import { v7 as createId } from 'uuid';

import type { Database, DatabaseTransaction } from '@/database/schema';
import type { ManualPage } from '@/domain/kit';
import { rotateCrop } from '@/domain/manual/crop';

import { renumberManual } from './manualOrderRepository';
import { insertManual } from './manualRepository';

type ImageFields = Omit<ManualPage, 'id' | 'pageNo'>;

export function getPage(database: Database, pageId: string): Promise<ManualPage> {
  return database
    .selectFrom('manualPage')
    .select(['id', 'pageNo', 'imageUri', 'thumbnailUri', 'width', 'height'])
    .where('id', '=', pageId)
    .executeTakeFirstOrThrow();
}

export function appendPages(
  database: Database,
  kitId: string,
  images: readonly ImageFields[],
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const pageCount = (await listPageIds(transaction, kitId)).length;
    const pages = images.map((image, index) => ({
      ...image,
      id: createId(),
      pageNo: pageCount + index + 1,
    }));
    await insertManual(transaction, kitId, { pages, steps: [] });
  });
}

export async function updatePageImage(
  database: Database,
  pageId: string,
  image: ImageFields,
): Promise<void> {
  await database.updateTable('manualPage').set(image).where('id', '=', pageId).execute();
}

/** Stores an image that was turned 90 degrees clockwise, and turns the crops of its steps too. */
export function updateRotatedPage(
  database: Database,
  pageId: string,
  image: ImageFields,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await updatePageImage(transaction, pageId, image);
    const steps = await transaction
      .selectFrom('manualStep')
      .select(['id', 'cropX as x', 'cropY as y', 'cropW as w', 'cropH as h'])
      .where('pageId', '=', pageId)
      .execute();
    for (const { id, ...crop } of steps) {
      const { x, y, w, h } = rotateCrop(crop);
      await transaction
        .updateTable('manualStep')
        .set({ cropX: x, cropY: y, cropW: w, cropH: h })
        .where('id', '=', id)
        .execute();
    }
  });
}

/** Deletes the page's steps too. A build that is on the page moves to a neighbouring one. */
export function deletePage(database: Database, kitId: string, pageId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const pageIds = await listPageIds(transaction, kitId);
    const index = pageIds.indexOf(pageId);
    await transaction
      .updateTable('build')
      .set({ currentPageId: pageIds[index + 1] ?? pageIds[index - 1] ?? null })
      .where('currentPageId', '=', pageId)
      .execute();
    await transaction.deleteFrom('manualPage').where('id', '=', pageId).execute();
    await renumberManual(transaction, kitId);
  });
}

async function listPageIds(transaction: DatabaseTransaction, kitId: string): Promise<string[]> {
  const pages = await transaction
    .selectFrom('manualPage')
    .select('id')
    .where('kitId', '=', kitId)
    .orderBy('pageNo')
    .execute();
  return pages.map(page => page.id);
}
