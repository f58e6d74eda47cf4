import { groupBy } from 'es-toolkit';

import { insertRows } from '@/database/insertRows';
import { readConsistently } from '@/database/readConsistently';
import type { Database, DatabaseTransaction } from '@/database/schema';
import type { Manual } from '@/domain/kit';

export async function insertManual(
  transaction: DatabaseTransaction,
  kitId: string,
  { pages, steps }: Manual,
): Promise<void> {
  await insertRows(
    transaction,
    'manualPage',
    pages.map(page => ({ ...page, kitId })),
  );
  await insertRows(
    transaction,
    'manualStep',
    steps.map(({ crop, partIds, ...step }) => ({
      ...step,
      kitId,
      cropX: crop.x,
      cropY: crop.y,
      cropW: crop.w,
      cropH: crop.h,
    })),
  );
  await insertRows(
    transaction,
    'manualStepPart',
    steps.flatMap(({ id, sectionId, partIds }) =>
      partIds.map(partId => ({ stepId: id, sectionId, partId })),
    ),
  );
}

export function getManual(database: Database, kitId: string): Promise<Manual> {
  return readConsistently(database, async transaction => {
    const pages = await transaction
      .selectFrom('manualPage')
      .select(['id', 'pageNo', 'imageUri', 'thumbnailUri', 'width', 'height'])
      .where('kitId', '=', kitId)
      .orderBy('pageNo')
      .execute();
    const stepRows = await transaction
      .selectFrom('manualStep')
      .select(['id', 'stepNo', 'sectionId', 'pageId', 'cropX', 'cropY', 'cropW', 'cropH'])
      .where('kitId', '=', kitId)
      .orderBy('stepNo')
      .execute();
    const stepParts = await transaction
      .selectFrom('manualStepPart')
      .innerJoin('manualStep', 'manualStep.id', 'manualStepPart.stepId')
      .select(['stepId', 'partId'])
      .where('manualStep.kitId', '=', kitId)
      .execute();

    const partsByStepId = groupBy(stepParts, stepPart => stepPart.stepId);
    const steps = stepRows.map(({ cropX, cropY, cropW, cropH, ...step }) => ({
      ...step,
      crop: { x: cropX, y: cropY, w: cropW, h: cropH },
      partIds: (partsByStepId[step.id] ?? []).map(stepPart => stepPart.partId),
    }));
    return { pages, steps };
  });
}
