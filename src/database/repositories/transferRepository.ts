import { chunk } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { ROWS_PER_STATEMENT } from '@/database/insertRows';
import type { Database, DatabaseTransaction } from '@/database/schema';
import { isBuildActive } from '@/domain/build';
import type { CollectionKit } from '@/domain/collectionCsv/importChoices';
import { EMPTY_MANUAL, EMPTY_PART_LIST, type Kit } from '@/domain/kit';

import { insertKits, type NewKit } from './kitRepository';

/** Lists every kit in the order in which it was added. */
export function listCollectionKits(database: Database): Promise<CollectionKit[]> {
  return database
    .selectFrom('kit')
    .innerJoin('build', 'build.kitId', 'kit.id')
    .select(['name', 'grade', 'scale', 'state', 'notes', 'startedAt', 'completedAt'])
    .orderBy('createdAt')
    .orderBy('kit.id')
    .execute();
}

/** A kit file from another builder has no `catalogId`, so the name and the grade match too. */
export async function isKitOwned(
  database: Database,
  { catalogId, name, grade }: Pick<Kit, 'catalogId' | 'name' | 'grade'>,
): Promise<boolean> {
  const row = await database
    .selectFrom('kit')
    .select('id')
    .where(eb => eb.or([eb('catalogId', '=', catalogId), eb.and({ name, grade })]))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns when a CSV file with `contentHash` was last imported, or null. */
export async function findCsvImportTimestamp(
  database: Database,
  contentHash: string,
): Promise<string | null> {
  const row = await database
    .selectFrom('csvImport')
    .select('importedAt')
    .where('contentHash', '=', contentHash)
    .executeTakeFirst();
  return row?.importedAt ?? null;
}

/** Adds `kits` and records their file in one transaction, which `onProgress` aborts by throwing. */
export function addCollectionKits(
  database: Database,
  { kits, contentHash }: { kits: readonly CollectionKit[]; contentHash: string },
  onProgress: (addedCount: number) => void,
): Promise<void> {
  const importedAt = new Date().toISOString();
  return database.transaction().execute(async transaction => {
    let addedCount = 0;
    for (const batch of chunk(kits, ROWS_PER_STATEMENT)) {
      const newKits = batch.map(toNewKit);
      await insertKits(transaction, newKits);
      await setActivityToStart(transaction, newKits, importedAt);
      addedCount += batch.length;
      onProgress(addedCount);
    }
    await transaction
      .insertInto('csvImport')
      .values({ contentHash, importedAt })
      .onConflict(conflict => conflict.column('contentHash').doUpdateSet({ importedAt }))
      .execute();
  });
}

function toNewKit({ state, startedAt, completedAt, ...fields }: CollectionKit): NewKit {
  return {
    ...fields,
    ...EMPTY_PART_LIST,
    ...EMPTY_MANUAL,
    id: createId(),
    catalogId: null,
    isCustom: true,
    build: { state, startedAt, completedAt },
  };
}

/**
 * A past start is an imported build's last known activity. Without one, `lastActiveAt` stays null,
 * which sorts last, so that the Continue card keeps the build that the builder really opened.
 */
async function setActivityToStart(
  transaction: DatabaseTransaction,
  kits: readonly NewKit[],
  now: string,
): Promise<void> {
  const kitIds = kits
    .filter(({ build }) => build?.startedAt && isBuildActive(build.state) && build.startedAt <= now)
    .map(kit => kit.id);
  if (kitIds.length === 0) return;
  await transaction
    .updateTable('build')
    .set(({ ref }) => ({ lastActiveAt: ref('startedAt') }))
    .where('kitId', 'in', kitIds)
    .execute();
}
