import { sql } from 'kysely';

import { insertRows } from '@/database/insertRows';
import type { Database, DatabaseTransaction, Schema } from '@/database/schema';
import type { KitActivity } from '@/domain/kitActivity';

/** Ordered so that each table refers only to those before it. */
export const BACKUP_TABLES = [
  'kit',
  'runner',
  'section',
  'part',
  'sectionPart',
  'manualPage',
  'manualStep',
  'manualStepPart',
  'build',
  'sectionProgress',
  'partProgress',
  'partDefect',
  'batchSection',
  'csvImport',
] as const satisfies readonly (keyof Schema)[];

export type BackupTable = (typeof BACKUP_TABLES)[number];
export type BackupRecords = { [Table in BackupTable]: Schema[Table][] };

export function listKitSizes(database: Database): Promise<{ id: string; totalQuantity: number }[]> {
  return database.selectFrom('kit').select(['id', 'totalQuantity']).orderBy('id').execute();
}

export function listCsvImports(database: Database): Promise<BackupRecords['csvImport']> {
  return database.selectFrom('csvImport').selectAll().execute();
}

/** Returns every row that belongs to the kits in `kitIds`. */
export async function readKitRecords(
  transaction: DatabaseTransaction,
  kitIds: string[],
): Promise<Omit<BackupRecords, 'csvImport'>> {
  const sectionIds = transaction.selectFrom('section').select('id').where('kitId', 'in', kitIds);
  const buildIds = transaction.selectFrom('build').select('id').where('kitId', 'in', kitIds);

  async function readRows<Table extends BackupTable>(
    table: Table,
    column: keyof Schema[Table] & string,
    ids: unknown,
  ): Promise<Schema[Table][]> {
    const query = sql<Schema[Table]>`
      select * from ${sql.table(table)} where ${sql.ref(column)} in ${ids}
    `;
    return (await query.execute(transaction)).rows;
  }

  const kitIdList = sql`(${sql.join(kitIds)})`;
  return {
    kit: await readRows('kit', 'id', kitIdList),
    runner: await readRows('runner', 'kitId', kitIdList),
    section: await readRows('section', 'kitId', kitIdList),
    part: await readRows('part', 'kitId', kitIdList),
    sectionPart: await readRows('sectionPart', 'sectionId', sectionIds),
    manualPage: await readRows('manualPage', 'kitId', kitIdList),
    manualStep: await readRows('manualStep', 'kitId', kitIdList),
    manualStepPart: await readRows('manualStepPart', 'sectionId', sectionIds),
    build: await readRows('build', 'kitId', kitIdList),
    sectionProgress: await readRows('sectionProgress', 'buildId', buildIds),
    partProgress: await readRows('partProgress', 'buildId', buildIds),
    partDefect: await readRows('partDefect', 'buildId', buildIds),
    batchSection: await readRows('batchSection', 'buildId', buildIds),
  };
}

/** Deletes the editor's drafts too, because they describe the replaced kits. */
export async function deleteAllRecords(transaction: DatabaseTransaction): Promise<void> {
  await transaction.deleteFrom('kitDraft').execute();
  for (const table of [...BACKUP_TABLES].reverse()) await transaction.deleteFrom(table).execute();
}

export async function insertRecords(
  transaction: DatabaseTransaction,
  records: BackupRecords,
): Promise<void> {
  for (const table of BACKUP_TABLES) await insertRows(transaction, table, records[table]);
}

export function listKitActivity(database: Database): Promise<KitActivity[]> {
  return database
    .selectFrom('build')
    .innerJoin('kit', 'kit.id', 'build.kitId')
    .select([
      'kitId',
      'name',
      'state',
      sql<string | null>`nullif(max(
        coalesce(lastActiveAt, ''),
        coalesce(completedAt, ''),
        coalesce((select max(updatedAt) from sectionProgress where buildId = build.id), '')
      ), '')`.as('lastChangedAt'),
      sql<number>`(
        select coalesce(sum(cut + cleaned), 0) from partProgress where buildId = build.id
      )`.as('checkedFlagCount'),
    ])
    .orderBy('kitId')
    .execute();
}

export async function countRows(database: Database, table: 'kit' | 'kitDraft'): Promise<number> {
  const { rowCount } = await database
    .selectFrom(table)
    .select(sql<number>`count(*)`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}
