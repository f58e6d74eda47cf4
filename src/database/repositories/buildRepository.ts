import type { Database } from '@/database/schema';
import {
  ACTIVE_BUILD_STATES,
  type Build,
  type BuildAction,
  EmptySectionsError,
  getBuildChanges,
} from '@/domain/build';

export function getBuild(database: Database, buildId: string): Promise<Build> {
  return database
    .selectFrom('build')
    .selectAll()
    .where('id', '=', buildId)
    .executeTakeFirstOrThrow();
}

export function applyBuildAction(
  database: Database,
  buildId: string,
  action: BuildAction,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const build = await getBuild(transaction, buildId);
    const changes = getBuildChanges(build.state, action, new Date().toISOString());
    if (action === 'start') await assertNoEmptySection(transaction, build.kitId);
    await transaction.updateTable('build').set(changes).where('id', '=', buildId).execute();
  });
}

/**
 * Records that the builder is at work, which also ends a pause. `sectionId` becomes the resume
 * position. Looking into a backlog or completed build changes nothing.
 */
export async function recordBuildActivity(
  database: Database,
  buildId: string,
  sectionId?: string,
): Promise<void> {
  await database
    .updateTable('build')
    .set({
      state: 'in_progress',
      lastActiveAt: new Date().toISOString(),
      currentSectionId: sectionId,
    })
    .where('id', '=', buildId)
    .where('state', 'in', ACTIVE_BUILD_STATES)
    .execute();
}

async function assertNoEmptySection(database: Database, kitId: string): Promise<void> {
  const emptySections = await database
    .selectFrom('section')
    .leftJoin('sectionPart', 'sectionPart.sectionId', 'section.id')
    .select('section.name')
    .where('section.kitId', '=', kitId)
    .where('sectionPart.partId', 'is', null)
    .orderBy('section.order')
    .execute();
  if (emptySections.length > 0) {
    throw new EmptySectionsError(emptySections.map(section => section.name));
  }
}
