import { sql } from 'kysely';

import { BACKUP_TABLES } from './repositories/backupRepository';
import type { Database } from './schema';

/** nitro-sqlite reports no result code, so SQLite's messages identify the failures. */
const CORRUPTION_PATTERN = /disk image is malformed|not a database|malformed database schema/i;
const CONSTRAINT_PATTERN = /constraint failed/i;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}

export function isConstraintError(error: unknown): boolean {
  return CONSTRAINT_PATTERN.test(String(error));
}

/** Rejects unless the file opens and its schema is readable. */
export async function checkSchema(database: Database): Promise<void> {
  await sql`pragma table_list`.execute(database);
}

/**
 * Rejects when a table's first pages are damaged. Unlike `pragma quick_check`, it reads the same
 * few pages however large the collection is.
 */
export async function checkFirstRows(database: Database): Promise<void> {
  // `materialized` makes SQLite read the row itself, where it would otherwise use only an index.
  const subqueries = BACKUP_TABLES.map(
    table => sql`(
      with firstRow as materialized (select * from ${sql.table(table)} order by 1 limit 1)
      select count(*) from firstRow
    )`,
  );
  await sql`values (${sql.join(subqueries)})`.execute(database);
}

/** Returns the size of the pages that deletions have freed, which later writes reuse. */
export async function getFreeByteCount(database: Database): Promise<number> {
  const { rows } = await sql<{ byteCount: number }>`
    select freelist_count * page_size as byteCount from pragma_freelist_count, pragma_page_size
  `.execute(database);
  return rows[0]?.byteCount ?? 0;
}

/** The write-ahead log otherwise keeps the size of the largest transaction. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(database);
}
