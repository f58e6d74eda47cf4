import { uniq } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '@/database/schema';
import {
  type CachedSummary,
  type CatalogKit,
  type CatalogSummary,
  summarizeKit,
} from '@/domain/catalog';

export const MAX_CACHED_SUMMARY_COUNT = 500;
export const MAX_CACHED_KIT_COUNT = 20;
const MAX_SEARCH_TEXT_COUNT = 10;

/** A row's `json` is a `CachedSummary`, with the full kit under `kit` once that was fetched. */
const SUMMARY_JSON = sql<string>`json_remove(json, '$.kit')`;
const KIT_JSON = sql<string | null>`json_extract(json, '$.kit')`;

/** `searchText` is the normalized text that found `summaries`, and is empty for browsing. */
export async function saveCatalogSummaries(
  database: Database,
  summaries: readonly CatalogSummary[],
  searchText: string,
): Promise<void> {
  if (summaries.length === 0) return;
  await database.transaction().execute(async transaction => {
    await upsertSummaries(transaction, summaries, searchText);
    await evictOldestRows(transaction);
  });
}

export function saveCatalogKit(database: Database, kit: CatalogKit): Promise<void> {
  return database.transaction().execute(async transaction => {
    await upsertSummaries(transaction, [summarizeKit(kit)], '');
    await transaction
      .updateTable('catalogCache')
      .set({ json: sql`json_set(json, '$.kit', json(${JSON.stringify(kit)}))` })
      .where('catalogId', '=', kit.definition.catalogId)
      .execute();
    await evictOldestRows(transaction);
    await evictOldestKits(transaction);
  });
}

/** Reads every summary, or only those of `catalogIds`. */
export async function getCachedSummaries(
  database: Database,
  catalogIds?: string[],
): Promise<CachedSummary[]> {
  const query = database.selectFrom('catalogCache').select(SUMMARY_JSON.as('summaryJson'));
  const rows = await (catalogIds ? query.where('catalogId', 'in', catalogIds) : query).execute();
  return rows.map(row => JSON.parse(row.summaryJson) as CachedSummary);
}

export async function getCachedKit(
  database: Database,
  catalogId: string,
): Promise<CatalogKit | null> {
  const row = await database
    .selectFrom('catalogCache')
    .select(KIT_JSON.as('kitJson'))
    .where('catalogId', '=', catalogId)
    .executeTakeFirst();
  return row?.kitJson ? (JSON.parse(row.kitJson) as CatalogKit) : null;
}

export async function clearCatalogCache(database: Database): Promise<void> {
  await database.deleteFrom('catalogCache').execute();
}

export async function getCatalogCacheByteCount(database: Database): Promise<number> {
  const { byteCount } = await database
    .selectFrom('catalogCache')
    .select(sql<number>`coalesce(sum(length(cast(json as blob))), 0)`.as('byteCount'))
    .executeTakeFirstOrThrow();
  return byteCount;
}

async function upsertSummaries(
  transaction: DatabaseTransaction,
  summaries: readonly CatalogSummary[],
  searchText: string,
): Promise<void> {
  const catalogIds = summaries.map(summary => summary.catalogId);
  const cachedEntries = await getCachedSummaries(transaction, catalogIds);
  const searchTextsById = new Map(
    cachedEntries.map(entry => [entry.summary.catalogId, entry.searchTexts]),
  );
  const fetchedAt = new Date().toISOString();
  const rows = summaries.map(summary => {
    const searchTexts = uniq([searchText, ...(searchTextsById.get(summary.catalogId) ?? [])])
      .filter(text => text !== '')
      .slice(0, MAX_SEARCH_TEXT_COUNT);
    const entry: CachedSummary = { summary, searchTexts };
    return { catalogId: summary.catalogId, json: JSON.stringify(entry), fetchedAt };
  });
  await transaction
    .insertInto('catalogCache')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('catalogId').doUpdateSet({
        fetchedAt,
        json: sql`json_set(excluded.json, '$.kit', json_extract(catalogCache.json, '$.kit'))`,
      }),
    )
    .execute();
}

async function evictOldestRows(transaction: DatabaseTransaction): Promise<void> {
  const newestIds = transaction
    .selectFrom('catalogCache')
    .select('catalogId')
    .orderBy('fetchedAt', 'desc')
    .limit(MAX_CACHED_SUMMARY_COUNT);
  await transaction.deleteFrom('catalogCache').where('catalogId', 'not in', newestIds).execute();
}

/** An evicted kit keeps its summary. */
async function evictOldestKits(transaction: DatabaseTransaction): Promise<void> {
  const newestIds = transaction
    .selectFrom('catalogCache')
    .select('catalogId')
    .where(KIT_JSON, 'is not', null)
    .orderBy('fetchedAt', 'desc')
    .limit(MAX_CACHED_KIT_COUNT);
  await transaction
    .updateTable('catalogCache')
    .set({ json: SUMMARY_JSON })
    .where(KIT_JSON, 'is not', null)
    .where('catalogId', 'not in', newestIds)
    .execute();
}
