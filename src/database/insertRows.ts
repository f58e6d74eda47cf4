import { chunk } from 'es-toolkit';
import type { Insertable } from 'kysely';

import type { DatabaseTransaction, Schema } from './schema';

/** Keeps a statement on the widest table below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 1_000;

export async function insertRows<Table extends keyof Schema>(
  transaction: DatabaseTransaction,
  table: Table,
  rows: readonly Insertable<Schema[Table]>[],
): Promise<void> {
  for (const statementRows of chunk(rows, ROWS_PER_STATEMENT)) {
    await transaction.insertInto(table).values(statementRows).execute();
  }
}
