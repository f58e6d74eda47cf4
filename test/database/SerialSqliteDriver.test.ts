import { delay } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '@/database/schema';

import { createTestServices } from '../support/createTestServices';

function insertImport(database: Database, contentHash: string) {
  return database.insertInto('csvImport').values({ contentHash, importedAt: '' }).execute();
}

test.each([
  ['foreign_keys', 1],
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['temp_store', 2],
])('opens the connection with %s=%s', async (pragma, expectedValue) => {
  const { database } = await createTestServices();

  const { rows } = await sql.raw(`pragma ${pragma}`).execute(database);

  expect(rows).toEqual([{ [pragma]: expectedValue }]);
});

test('a write issued during another transaction survives its rollback', async () => {
  const { database } = await createTestServices();
  let concurrentWrite: Promise<unknown> | undefined;

  const failingAction = database.transaction().execute(async transaction => {
    await insertImport(transaction, 'rolled back');
    concurrentWrite = insertImport(database, 'kept');
    await delay(10);
    throw new Error('action failed');
  });
  await expect(failingAction).rejects.toThrow('action failed');
  await concurrentWrite;

  const rows = await database.selectFrom('csvImport').select('contentHash').execute();
  expect(rows).toEqual([{ contentHash: 'kept' }]);
});

test('reopens with foreign keys on after it was closed', async () => {
  const { database, closeDatabase } = await createTestServices();

  await closeDatabase();

  const { rows } = await sql`pragma foreign_keys`.execute(database);
  expect(rows).toEqual([{ foreign_keys: 1 }]);
});
