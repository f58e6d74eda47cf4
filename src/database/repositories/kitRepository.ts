import { v7 as createId } from 'uuid';

import { insertRows } from '@/database/insertRows';
import { readConsistently } from '@/database/readConsistently';
import { type Database, type DatabaseTransaction, toSqlBoolean } from '@/database/schema';
import type { Build } from '@/domain/build';
import type { KitDefinition, PartList } from '@/domain/kit';
import { sumQuantity } from '@/domain/partIndex';

import { getManual, insertManual } from './manualRepository';

export interface NewKit extends KitDefinition {
  id: string;
  isCustom: boolean;
  notes?: string;
  /** Defaults to a build in the backlog. */
  build?: Pick<Build, 'state' | 'startedAt' | 'completedAt'>;
}

export function addKit(database: Database, kit: NewKit): Promise<void> {
  return database.transaction().execute(transaction => insertKits(transaction, [kit]));
}

/** Inserts each kit with its build. The ids of its records must be new: see `assignNewIds`. */
export async function insertKits(
  transaction: DatabaseTransaction,
  kits: readonly NewKit[],
): Promise<void> {
  const createdAt = new Date().toISOString();
  await insertRows(
    transaction,
    'kit',
    kits.map(kit => ({
      id: kit.id,
      catalogId: kit.catalogId,
      name: kit.name,
      grade: kit.grade,
      scale: kit.scale,
      isCustom: toSqlBoolean(kit.isCustom),
      createdAt,
      notes: kit.notes ?? '',
      ...getPartListTotals(kit),
    })),
  );
  await insertRows(
    transaction,
    'build',
    kits.map(({ id, build }) => ({
      id: createId(),
      kitId: id,
      state: build?.state ?? 'backlog',
      startedAt: build?.startedAt ?? null,
      completedAt: build?.completedAt ?? null,
    })),
  );
  for (const kit of kits) {
    await insertPartList(transaction, kit.id, kit);
    await insertManual(transaction, kit.id, kit);
  }
}

export function getPartListTotals(partList: PartList): {
  sectionCount: number;
  totalQuantity: number;
} {
  return {
    sectionCount: partList.sections.length,
    totalQuantity: sumQuantity(partList.sectionParts),
  };
}

export async function insertPartList(
  transaction: DatabaseTransaction,
  kitId: string,
  { runners, sections, parts, sectionParts }: PartList,
): Promise<void> {
  const addKitId = <Row>(row: Row): Row & { kitId: string } => ({ ...row, kitId });
  await insertRows(transaction, 'runner', runners.map(addKitId));
  await insertRows(transaction, 'section', sections.map(addKitId));
  await insertRows(transaction, 'part', parts.map(addKitId));
  await insertRows(transaction, 'sectionPart', sectionParts);
}

export function getPartList(database: Database, kitId: string): Promise<PartList> {
  return readConsistently(database, async transaction => ({
    runners: await transaction
      .selectFrom('runner')
      .select(['id', 'code', 'printedCode', 'colour'])
      .where('kitId', '=', kitId)
      .execute(),
    sections: await transaction
      .selectFrom('section')
      .select(['id', 'name', 'order'])
      .where('kitId', '=', kitId)
      .orderBy('order')
      .execute(),
    parts: await transaction
      .selectFrom('part')
      .select(['id', 'runnerId', 'number', 'quantity'])
      .where('kitId', '=', kitId)
      .execute(),
    sectionParts: await transaction
      .selectFrom('sectionPart')
      .innerJoin('section', 'section.id', 'sectionPart.sectionId')
      .select(['sectionId', 'partId', 'quantity'])
      .where('section.kitId', '=', kitId)
      .execute(),
  }));
}

export function getKitDefinition(database: Database, kitId: string): Promise<KitDefinition> {
  return readConsistently(database, async transaction => ({
    ...(await transaction
      .selectFrom('kit')
      .select(['catalogId', 'name', 'grade', 'scale'])
      .where('id', '=', kitId)
      .executeTakeFirstOrThrow()),
    ...(await getPartList(transaction, kitId)),
    ...(await getManual(transaction, kitId)),
  }));
}

/** Returns the paths of the files that a kit's rows refer to. */
export async function getKitFilePaths(database: Database, kitId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('kit')
    .leftJoin('manualPage', 'manualPage.kitId', 'kit.id')
    .select(['coverUri', 'imageUri', 'thumbnailUri'])
    .where('kit.id', '=', kitId)
    .execute();
  return rows.flatMap(row => Object.values(row)).filter(path => path !== null);
}

/** Foreign keys remove the build, the progress and the rest of the kit's records. */
export function deleteKitRows(database: Database, kitId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    await transaction.deleteFrom('kitDraft').where('kitId', '=', kitId).execute();
    await transaction.deleteFrom('kit').where('id', '=', kitId).execute();
  });
}
