import { sql } from 'kysely';

import { CREATE_TABLES } from './migrations/001CreateTables';
import type { Database } from './schema';

type Migration = readonly string[];

/** Append only. SQLite's `user_version` holds the number of migrations that were applied. */
const MIGRATIONS: readonly Migration[] = [CREATE_TABLES];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database has storedVersion=${storedVersion}, supportedVersion=${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies all pending migrations in one transaction, so that a failure changes nothing. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;

  await database.transaction().execute(async transaction => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
