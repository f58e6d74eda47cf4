import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import type { DatabaseFile } from '@/platform/DatabaseFile';

import type { Database } from './schema';
import { SerialSqliteDriver } from './SerialSqliteDriver';

export interface DatabaseHandle {
  database: Database;
  /** Waits for pending work and closes the file. The next query reopens it. */
  closeDatabase(): Promise<void>;
}

export function createDatabase(databaseFile: DatabaseFile): DatabaseHandle {
  const driver = new SerialSqliteDriver(databaseFile);
  const database: Database = new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
    },
  });
  return { database, closeDatabase: () => driver.destroy() };
}
