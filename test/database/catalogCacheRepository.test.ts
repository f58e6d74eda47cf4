import { range } from 'es-toolkit';

import {
  clearCatalogCache,
  getCachedKit,
  getCachedSummaries,
  getCatalogCacheByteCount,
  MAX_CACHED_KIT_COUNT,
  MAX_CACHED_SUMMARY_COUNT,
  saveCatalogKit,
  saveCatalogSummaries,
} from '@/database/repositories/catalogCacheRepository';
import type { Database } from '@/database/schema';
import { summarizeKit } from '@/domain/catalog';

import { EXAMPLE_ROBOT } from '../fakes/FakeCatalogApi';
import { createTestServices } from '../support/createTestServices';

function createKit(catalogId: string) {
  return { definition: { ...EXAMPLE_ROBOT, catalogId }, skippedRecords: [] };
}

const KIT = createKit('first');
const SUMMARY = summarizeKit(KIT);

let database: Database;

beforeEach(async () => {
  ({ database } = await createTestServices());
});

function backdateRows() {
  return database.updateTable('catalogCache').set({ fetchedAt: '2000-01-01T00:00:00Z' }).execute();
}

test('a newer summary replaces the cached one and keeps its search texts', async () => {
  await saveCatalogSummaries(database, [SUMMARY], 'robot');
  await saveCatalogSummaries(database, [{ ...SUMMARY, name: 'Renamed' }], 'renamed');

  expect(await getCachedSummaries(database)).toEqual([
    { summary: { ...SUMMARY, name: 'Renamed' }, searchTexts: ['renamed', 'robot'] },
  ]);
});

test('a later search keeps the cached kit', async () => {
  await saveCatalogKit(database, KIT);
  await saveCatalogSummaries(database, [SUMMARY], 'robot');

  expect(await getCachedKit(database, 'first')).toEqual(KIT);
});

test('a summary alone is not a cached kit', async () => {
  await saveCatalogSummaries(database, [SUMMARY], 'robot');
  await saveCatalogSummaries(database, [SUMMARY], 'example');

  expect(await getCachedKit(database, 'first')).toBeNull();
});

test('the oldest summary is evicted past the limit', async () => {
  await saveCatalogSummaries(database, [SUMMARY], '');
  await backdateRows();
  const newer = range(MAX_CACHED_SUMMARY_COUNT).map(index => summarizeKit(createKit(`${index}`)));

  await saveCatalogSummaries(database, newer, '');

  expect(await getCachedSummaries(database)).toHaveLength(MAX_CACHED_SUMMARY_COUNT);
  expect(await getCachedSummaries(database, ['first'])).toEqual([]);
});

test('the oldest kit past the limit keeps only its summary', async () => {
  await saveCatalogKit(database, KIT);
  await backdateRows();

  for (const index of range(MAX_CACHED_KIT_COUNT)) {
    await saveCatalogKit(database, createKit(`${index}`));
  }

  expect(await getCachedKit(database, 'first')).toBeNull();
  expect(await getCachedKit(database, '0')).not.toBeNull();
  expect(await getCachedSummaries(database, ['first'])).toHaveLength(1);
});

test('the byte count is the UTF-8 size of the cached JSON', async () => {
  const summary = { ...SUMMARY, name: 'ロボット' };
  await saveCatalogSummaries(database, [summary], '');

  const expected = Buffer.byteLength(JSON.stringify({ summary, searchTexts: [] }));
  expect(await getCatalogCacheByteCount(database)).toBe(expected);
});

test('clearing leaves a byte count of zero', async () => {
  await saveCatalogKit(database, KIT);

  await clearCatalogCache(database);

  expect(await getCatalogCacheByteCount(database)).toBe(0);
});
