import { insertRows } from '@/database/insertRows';
import type { Database } from '@/database/schema';

export async function getBatchSectionIds(database: Database, buildId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('batchSection')
    .select('sectionId')
    .where('buildId', '=', buildId)
    .execute();
  return rows.map(row => row.sectionId);
}

export function saveBatchSectionIds(
  database: Database,
  buildId: string,
  sectionIds: readonly string[],
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await transaction.deleteFrom('batchSection').where('buildId', '=', buildId).execute();
    const rows = sectionIds.map(sectionId => ({ buildId, sectionId }));
    await insertRows(transaction, 'batchSection', rows);
  });
}
