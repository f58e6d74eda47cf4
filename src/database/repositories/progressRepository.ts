import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import { insertRows, ROWS_PER_STATEMENT } from '@/database/insertRows';
import {
  type Database,
  type DatabaseTransaction,
  type SqlBoolean,
  toSqlBoolean,
} from '@/database/schema';
import { assertProgressEditable, type BuildState } from '@/domain/build';
import {
  type BuildProgress,
  getSectionIds,
  getSectionProgress,
  getStateAfterPartUpdate,
  markSection,
  type PartProgress,
  type PartProgressUpdate,
  type SectionState,
} from '@/domain/progress';

import { getBuild } from './buildRepository';

interface SectionStatusRow {
  buildState: BuildState;
  sectionId: string;
  state: SectionState;
  areAllPartsDone: SqlBoolean;
}

/** Reads every section, or only `onlySectionId` if it is given. */
export async function getBuildProgress(
  database: Database,
  buildId: string,
  onlySectionId?: string,
): Promise<BuildProgress> {
  let query = database
    .selectFrom('sectionProgress')
    .leftJoin('partProgress', join =>
      join
        .onRef('partProgress.buildId', '=', 'sectionProgress.buildId')
        .onRef('partProgress.sectionId', '=', 'sectionProgress.sectionId'),
    )
    .select(['sectionProgress.sectionId as sectionId', 'state', 'partId', 'cut', 'cleaned'])
    .where('sectionProgress.buildId', '=', buildId);
  if (onlySectionId) query = query.where('sectionProgress.sectionId', '=', onlySectionId);
  const rows = await query.execute();

  const progress: Record<string, { state: SectionState; parts: Record<string, PartProgress> }> = {};
  for (const { sectionId, state, partId, cut, cleaned } of rows) {
    const section = (progress[sectionId] ??= { state, parts: {} });
    if (partId !== null) section.parts[partId] = { cut: cut === 1, cleaned: cleaned === 1 };
  }
  return progress;
}

export function updatePartProgress(
  database: Database,
  buildId: string,
  update: PartProgressUpdate,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await writePartFlags(transaction, buildId, update);
    const sectionIds = getSectionIds(update);
    for (const section of await getSectionStatuses(transaction, buildId, sectionIds)) {
      assertProgressEditable(section.buildState);
      const areAllPartsDone = section.areAllPartsDone === 1;
      const state = getStateAfterPartUpdate(section.state, update.value, areAllPartsDone);
      if (state !== section.state) {
        await writeSectionState(transaction, buildId, section.sectionId, state);
      }
    }
  });
}

export function setSectionDone(
  database: Database,
  buildId: string,
  sectionId: string,
  isDone: boolean,
): Promise<void> {
  return editProgress(database, buildId, async transaction => {
    const progress = await getBuildProgress(transaction, buildId, sectionId);
    const section = getSectionProgress(progress, sectionId);
    await writeSectionState(transaction, buildId, sectionId, markSection(section, isDone).state);
  });
}

/** Puts the sections in `snapshot` back as they were, for undo. Other sections are untouched. */
export function restoreSectionProgress(
  database: Database,
  buildId: string,
  snapshot: BuildProgress,
): Promise<void> {
  return editProgress(database, buildId, async transaction => {
    for (const [sectionId, { state, parts }] of Object.entries(snapshot)) {
      await transaction
        .deleteFrom('partProgress')
        .where('buildId', '=', buildId)
        .where('sectionId', '=', sectionId)
        .execute();
      const rows = Object.entries(parts).map(([partId, { cut, cleaned }]) => ({
        buildId,
        sectionId,
        partId,
        cut: toSqlBoolean(cut),
        cleaned: toSqlBoolean(cleaned),
      }));
      await insertRows(transaction, 'partProgress', rows);
      await writeSectionState(transaction, buildId, sectionId, state);
    }
  });
}

export function resetProgress(database: Database, buildId: string): Promise<void> {
  return editProgress(database, buildId, async transaction => {
    await transaction.deleteFrom('partProgress').where('buildId', '=', buildId).execute();
    await transaction.deleteFrom('sectionProgress').where('buildId', '=', buildId).execute();
    await transaction
      .updateTable('build')
      .set({ currentSectionId: null, currentStepNo: null, currentPageId: null, manualMode: null })
      .where('id', '=', buildId)
      .execute();
  });
}

export async function writeSectionState(
  transaction: DatabaseTransaction,
  buildId: string,
  sectionId: string,
  state: SectionState,
): Promise<void> {
  const updatedAt = new Date().toISOString();
  await transaction
    .insertInto('sectionProgress')
    .values({ buildId, sectionId, state, updatedAt })
    .onConflict(conflict => conflict.doUpdateSet({ state, updatedAt }))
    .execute();
}

function editProgress(
  database: Database,
  buildId: string,
  write: (transaction: DatabaseTransaction) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const build = await getBuild(transaction, buildId);
    assertProgressEditable(build.state);
    await write(transaction);
  });
}

async function writePartFlags(
  transaction: DatabaseTransaction,
  buildId: string,
  { targets, flag, value }: PartProgressUpdate,
): Promise<void> {
  const change = { [flag]: toSqlBoolean(value) };
  for (const statementTargets of chunk(targets, ROWS_PER_STATEMENT)) {
    await transaction
      .insertInto('partProgress')
      .values(
        statementTargets.map(({ sectionId, partId }) => ({
          buildId,
          sectionId,
          partId,
          cut: 0,
          cleaned: 0,
          ...change,
        })),
      )
      .onConflict(conflict => conflict.doUpdateSet(change))
      .execute();
  }
}

/** Reads everything that a tick decides on in one statement, because ticks are the hot path. */
async function getSectionStatuses(
  transaction: DatabaseTransaction,
  buildId: string,
  sectionIds: string[],
): Promise<SectionStatusRow[]> {
  const { rows } = await sql<SectionStatusRow>`
    select
      build.state as buildState,
      section.id as sectionId,
      coalesce(sectionProgress.state, 'not_started') as state,
      not exists (
        select 1 from sectionPart
        where sectionPart.sectionId = section.id and not exists (
          select 1 from partProgress
          where buildId = build.id and sectionId = section.id and partId = sectionPart.partId
            and cut and cleaned
        )
      ) as areAllPartsDone
    from build
    cross join section
    left join sectionProgress
      on sectionProgress.buildId = build.id and sectionProgress.sectionId = section.id
    where build.id = ${buildId} and section.id in (${sql.join(sectionIds)})
  `.execute(transaction);
  return rows;
}
