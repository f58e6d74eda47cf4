import {
  saveCatalogKit,
  saveCatalogSummaries,
} from '@/database/repositories/catalogCacheRepository';
import type { CatalogKit } from '@/domain/catalog';
import { normalizeSearchText } from '@/domain/searchText';
import type { Services } from '@/services/Services';

import type { CatalogPage, CatalogQuery } from './CatalogApi';

/** Fetches one page and caches it. A failed cache write is only logged. */
export async function searchCatalog(
  services: Services,
  query: CatalogQuery,
  signal: AbortSignal,
): Promise<CatalogPage> {
  const { catalogApi, database, logger } = services;
  const page = await catalogApi.searchKits(query, signal);
  await logSkippedRecords(services, 'search results', page.skippedRecords);
  await saveCatalogSummaries(database, page.summaries, normalizeSearchText(query.text)).catch(
    error => logger.logProblem('Caching search results failed', error),
  );
  return page;
}

export async function fetchCatalogKit(
  services: Services,
  catalogId: string,
  signal: AbortSignal,
): Promise<CatalogKit> {
  const kit = await services.catalogApi.getKit(catalogId, signal);
  await logSkippedRecords(services, `catalogId=${catalogId}`, kit.skippedRecords);
  return kit;
}

/** Never rejects: a failed cache write is only logged. */
export function cacheCatalogKit({ database, logger }: Services, kit: CatalogKit): Promise<void> {
  return saveCatalogKit(database, kit).catch(error =>
    logger.logProblem(`Caching catalogId=${kit.definition.catalogId} failed`, error),
  );
}

async function logSkippedRecords(
  { logger }: Services,
  source: string,
  skippedRecords: readonly string[],
): Promise<void> {
  if (skippedRecords.length === 0) return;
  await logger.logProblem(
    `Skipped recordCount=${skippedRecords.length} in ${source}: ${skippedRecords.join('; ')}`,
  );
}
