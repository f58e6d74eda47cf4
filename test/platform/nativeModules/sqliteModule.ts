import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { runStatement } from '../../fakes/platform/BetterSqliteDatabaseFile';
import { DOCUMENTS_DIRECTORY } from './simulatedPhone';

let database: Database.Database;

/** Follows HybridNitroSQLite.cpp of react-native-nitro-sqlite. */
export const sqliteModule = {
  open: (name: string, location: string) => {
    mkdirSync(join(DOCUMENTS_DIRECTORY, location), { recursive: true });
    database = new Database(join(DOCUMENTS_DIRECTORY, location, name));
    database.pragma('foreign_keys = OFF');
  },
  close: () => database.close(),
  executeAsync: async (_name: string, sql: string, parameters: unknown[]) => {
    const { rows, changedRowCount } = runStatement(database, sql, parameters);
    return { results: rows, rowsAffected: changedRowCount };
  },
};
