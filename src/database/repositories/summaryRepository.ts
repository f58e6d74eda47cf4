import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database, Schema, SqlBoolean } from '@/database/schema';
import { ACTIVE_BUILD_STATES, type BuildState } from '@/domain/build';
import type { ActiveBuildSummary, BuildSummary } from '@/domain/buildSummary';

type SummaryRow = Omit<BuildSummary, 'isCustom'> & { isCustom: SqlBoolean };

function selectSummaries(
  database: Database,
): SelectQueryBuilder<Schema, 'build' | 'kit', SummaryRow> {
  return database
    .selectFrom('build')
    .innerJoin('kit', 'kit.id', 'build.kitId')
    .select([
      'build.id as buildId',
      'kitId',
      'state',
      'currentSectionId',
      'currentStepNo',
      'currentPageId',
      'manualMode',
      'startedAt',
      'completedAt',
      'lastActiveAt',
      'catalogId',
      'name',
      'grade',
      'scale',
      'isCustom',
      'createdAt',
      'coverUri',
      'sectionCount',
      'totalQuantity',
      sql<number>`(
        select count(*) from sectionProgress
        where sectionProgress.buildId = build.id and sectionProgress.state = 'done'
      )`.as('doneSectionCount'),
    ]);
}

function toSummary(row: SummaryRow): BuildSummary {
  return { ...row, isCustom: row.isCustom === 1 };
}

export async function getBuildSummary(database: Database, buildId: string): Promise<BuildSummary> {
  const query = selectSummaries(database).where('build.id', '=', buildId);
  return toSummary(await query.executeTakeFirstOrThrow());
}

export async function listBuildSummaries(database: Database): Promise<BuildSummary[]> {
  const rows = await selectSummaries(database).execute();
  return rows.map(toSummary);
}

/** Lists the builds that are in progress or paused, the most recently opened first. */
export async function listActiveBuilds(
  database: Database,
  limit: number,
): Promise<ActiveBuildSummary[]> {
  const recentBuildIds = database
    .selectFrom('build')
    .select('id')
    .where('state', 'in', ACTIVE_BUILD_STATES)
    .orderBy('lastActiveAt', 'desc')
    .limit(limit);
  const rows = await selectSummaries(database)
    .select(
      sql<string | null>`(select name from section where section.id = build.currentSectionId)`.as(
        'currentSectionName',
      ),
    )
    .where('build.id', 'in', recentBuildIds)
    .orderBy('lastActiveAt', 'desc')
    .execute();
  return rows.map(row => ({ ...toSummary(row), currentSectionName: row.currentSectionName }));
}

export async function countBuildsByState(database: Database): Promise<Record<BuildState, number>> {
  const rows = await database
    .selectFrom('build')
    .select(['state', sql<number>`count(*)`.as('buildCount')])
    .groupBy('state')
    .execute();
  const counts = { backlog: 0, in_progress: 0, paused: 0, completed: 0 };
  for (const { state, buildCount } of rows) counts[state] = buildCount;
  return counts;
}
