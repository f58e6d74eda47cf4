import { delay } from 'es-toolkit';

import { saveCatalogSummaries } from '@/database/repositories/catalogCacheRepository';
import { type CatalogKit, summarizeKit } from '@/domain/catalog';
import {
  CATALOG_TIMEOUT_MS,
  CatalogError,
  type CatalogFailure,
} from '@/services/catalog/CatalogApi';
import { parseCatalogKit } from '@/services/catalog/parseCatalogResponses';
import { throwIfCancelled } from '@/services/LongTask';

import { createKitDefinition } from '../../sampleData/createKitDefinition';
import { LONG_NAME_BUILD } from '../../sampleData/sampleBuilds';
import { createSeedScenario, type Scenario } from '../Scenario';

const SLOW_DOWNLOAD_DELAY_MS = 1_500;
const SAVED_KIT_COUNT = 6;

const NAME_ONLY_KIT: CatalogKit = {
  definition: { ...createKitDefinition({ name: LONG_NAME_BUILD.name }), catalogId: 'name-only' },
  skippedRecords: [],
};

function createFailureScenario(failure: CatalogFailure, delayMs = 0): Scenario {
  async function rejectRequest(_request: unknown, signal: AbortSignal): Promise<never> {
    await delay(delayMs, { signal }).catch(() => throwIfCancelled(signal));
    throw new CatalogError(failure);
  }
  return ({ catalogApi }) => {
    catalogApi.searchKits = rejectRequest;
    catalogApi.getKit = rejectRequest;
  };
}

export const catalogSlow = createFailureScenario('timeout', CATALOG_TIMEOUT_MS);

export const catalogUnreachable = createFailureScenario('unreachable');

export const catalogRefusing = createFailureScenario('refused');

/** Caches a few of the server's kits. Name it before a failure: `catalogCached,catalogRefusing`. */
export const catalogCached = createSeedScenario(async ({ catalogApi, database }) => {
  const query = { text: '', grade: null, limit: SAVED_KIT_COUNT, offset: 0 };
  const { summaries } = await catalogApi.searchKits(query, new AbortController().signal);
  await saveCatalogSummaries(database, summaries, '');
});

/** The catalog holds one kit, which has a long name and no part list. */
export const catalogNameOnly: Scenario = ({ catalogApi }) => {
  const summaries = [summarizeKit(NAME_ONLY_KIT)];
  catalogApi.searchKits = async () => ({ summaries, skippedRecords: [], nextOffset: null });
  catalogApi.getKit = async () => NAME_ONLY_KIT;
};

/** The first runner of every kit is malformed. */
export const catalogMalformed: Scenario = ({ catalogApi }) => {
  const getKit = catalogApi.getKit.bind(catalogApi);
  catalogApi.getKit = async (catalogId, signal) => {
    const { definition } = await getKit(catalogId, signal);
    return parseCatalogKit({ ...definition, runners: [null, ...definition.runners.slice(1)] });
  };
};

export const catalogFailingNextPage: Scenario = ({ catalogApi }) => {
  const searchKits = catalogApi.searchKits.bind(catalogApi);
  catalogApi.searchKits = async (query, signal) => {
    if (query.offset > 0) throw new CatalogError('refused');
    return { ...(await searchKits(query, signal)), nextOffset: query.limit };
  };
};

export const catalogSlowDownloads: Scenario = ({ fileStore }) => {
  const downloadFile = fileStore.downloadFile.bind(fileStore);
  fileStore.downloadFile = async (url, targetPath, options) => {
    const { signal } = options;
    await delay(SLOW_DOWNLOAD_DELAY_MS, { signal }).catch(() => throwIfCancelled(signal));
    return downloadFile(url, targetPath, options);
  };
};
