import { checkFirstRows, checkSchema, isCorruptionError } from '@/database/databaseHealth';
import { migrateDatabase, NewerDatabaseError } from '@/database/migrateDatabase';
import type { Services } from '@/services/Services';

import { hasUnfinishedRecovery } from './recovery';

export type StartupFailureCause =
  'newer_version' | 'corrupt' | 'failed_migration' | 'unreadable' | 'unfinished_restore';

export interface StartupFailure {
  cause: StartupFailureCause;
  technicalDetail?: string;
}

/** Opens and migrates the database, and returns null on success. It never deletes anything. */
export async function openCollection(services: Services): Promise<StartupFailure | null> {
  const { database, logger } = services;
  let defaultCause: StartupFailureCause = 'unreadable';
  try {
    if (await hasUnfinishedRecovery(services)) return { cause: 'unfinished_restore' };
    await checkSchema(database);
    defaultCause = 'failed_migration';
    await migrateDatabase(database);
    defaultCause = 'unreadable';
    await checkFirstRows(database);
    return null;
  } catch (error) {
    await logger.logProblem('Opening the database failed', error);
    return { cause: getFailureCause(error) ?? defaultCause, technicalDetail: String(error) };
  }
}

function getFailureCause(error: unknown): StartupFailureCause | null {
  if (error instanceof NewerDatabaseError) return 'newer_version';
  return isCorruptionError(error) ? 'corrupt' : null;
}
