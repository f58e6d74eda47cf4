import { sql } from 'kysely';

import type { Database } from '@/database/schema';

import type { TestServices } from './createTestServices';

/** Returns the rows of every table, by table name. */
export async function readAllRows(database: Database) {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)} order by 1, 2`.execute(database);
    rowsByTable[name] = rows;
  }
  return rowsByTable;
}

/** Makes every statement that matches `pattern` fail, as it would on a full disk. */
export function failStatements({ databaseFile }: TestServices, pattern: RegExp) {
  databaseFile.onStatement = statement => {
    if (pattern.test(statement)) throw new Error('database or disk is full');
  };
}
