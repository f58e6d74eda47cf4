import { createDatabase } from '@/database/createDatabase';
import { migrateDatabase, NewerDatabaseError } from '@/database/migrateDatabase';
import type { Database } from '@/database/schema';

import { createFakePlatformServices } from '../fakes/platform/createFakePlatformServices';
import { readAllRows } from '../support/storedState';

const FIRST = ['create table item (id integer, name text)', "insert into item values (1, 'first')"];
const SECOND = ["insert into item values (2, 'second')"];
const FAILING = ['drop table item', 'insert into absent values (1)'];

const FIRST_ROWS = { item: [{ id: 1, name: 'first' }] };

let database: Database;

beforeEach(async () => {
  ({ database } = createDatabase(createFakePlatformServices().databaseFile));
  await migrateDatabase(database, [FIRST]);
});

test('applies each migration once', async () => {
  await migrateDatabase(database, [FIRST, SECOND]);
  await migrateDatabase(database, [FIRST, SECOND]);
  expect((await readAllRows(database)).item).toHaveLength(2);
});

test('a failure rolls back every pending migration', async () => {
  await expect(migrateDatabase(database, [FIRST, SECOND, FAILING])).rejects.toThrow('absent');
  expect(await readAllRows(database)).toEqual(FIRST_ROWS);
});

test('a migration that was rolled back runs again', async () => {
  await expect(migrateDatabase(database, [FIRST, FAILING])).rejects.toThrow('absent');
  await migrateDatabase(database, [FIRST, SECOND]);
  expect((await readAllRows(database)).item).toHaveLength(2);
});

test('refuses a database from a newer version, and changes nothing', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow(NewerDatabaseError);
  expect(await readAllRows(database)).toEqual(FIRST_ROWS);
});
