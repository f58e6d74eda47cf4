import type { Database } from '@/database/schema';

/** Returns the `catalogId` of every kit in the collection, whatever the state of its build. */
export async function getOwnedCatalogIds(database: Database): Promise<ReadonlySet<string>> {
  const rows = await database
    .selectFrom('kit')
    .select('catalogId')
    .distinct()
    .where('catalogId', 'is not', null)
    .$narrowType<{ catalogId: string }>()
    .execute();
  return new Set(rows.map(row => row.catalogId));
}
