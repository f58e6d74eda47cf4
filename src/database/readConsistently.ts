import type { Database } from './schema';

/** Runs several reads on one snapshot. It joins the caller's transaction if there is one. */
export function readConsistently<Result>(
  database: Database,
  read: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? read(database) : database.transaction().execute(read);
}
