import type { Database } from '@/database/schema';
import type { StoredPosition } from '@/domain/manual/position';

export function getManualPosition(database: Database, buildId: string): Promise<StoredPosition> {
  return database
    .selectFrom('build')
    .select(['manualMode', 'currentPageId', 'currentStepNo'])
    .where('id', '=', buildId)
    .executeTakeFirstOrThrow();
}

export async function saveManualPosition(
  database: Database,
  buildId: string,
  position: StoredPosition,
): Promise<void> {
  await database.updateTable('build').set(position).where('id', '=', buildId).execute();
}
