import { chunk, groupBy } from 'es-toolkit';

import { ROWS_PER_STATEMENT } from '@/database/insertRows';
import { readConsistently } from '@/database/readConsistently';
import type { Database, DatabaseTransaction } from '@/database/schema';
import type { Build } from '@/domain/build';
import type { PartList } from '@/domain/kit';
import { convertDraftToPartList, type KitFields } from '@/domain/kitDraft/convertDraft';
import {
  diffPartList,
  getSectionStateChanges,
  type PartListChanges,
} from '@/domain/kitDraft/diffPartList';
import type { KitDraft } from '@/domain/kitDraft/kitDraft';
import { type BuildProgress, getPartProgress } from '@/domain/progress';

import { deleteDraftRow } from './kitDraftRepository';
import { getPartList, getPartListTotals, insertPartList } from './kitRepository';
import { renumberManual } from './manualOrderRepository';
import { getBuildProgress, writeSectionState } from './progressRepository';

/** The builder's own records that saving an edit would delete. */
export interface EditLosses {
  tickedPartCount: number;
  manualStepCount: number;
  partDefectCount: number;
}

interface KitEdit {
  build: Pick<Build, 'id' | 'state'>;
  progress: BuildProgress;
  partList: PartList;
  changes: PartListChanges;
}

function getKitBuild(database: Database, kitId: string): Promise<KitEdit['build']> {
  return database
    .selectFrom('build')
    .select(['id', 'state'])
    .where('kitId', '=', kitId)
    .executeTakeFirstOrThrow();
}

async function readKitEdit(database: Database, draft: KitDraft): Promise<KitEdit> {
  const build = await getKitBuild(database, draft.kitId);
  const stored = await getPartList(database, draft.kitId);
  const partList = convertDraftToPartList(draft, stored);
  const progress = await getBuildProgress(database, build.id);
  return { build, progress, partList, changes: diffPartList(stored, partList) };
}

function getIds(rows: readonly { id: string }[]): string[] {
  return rows.map(row => row.id);
}

export function getEditLosses(database: Database, draft: KitDraft): Promise<EditLosses> {
  return readConsistently(database, async transaction => {
    const { progress, changes } = await readKitEdit(transaction, draft);
    const tickedParts = changes.sectionParts.removed
      .map(link => getPartProgress(progress, link))
      .filter(({ cut, cleaned }) => cut || cleaned);
    const manualSteps = await transaction
      .selectFrom('manualStep')
      .select('id')
      .where('sectionId', 'in', getIds(changes.sections.removed))
      .execute();
    const partDefects = await transaction
      .selectFrom('partDefect')
      .select('partId')
      .where('partId', 'in', getIds(changes.parts.removed))
      .execute();
    return {
      tickedPartCount: tickedParts.length,
      manualStepCount: manualSteps.length,
      partDefectCount: partDefects.length,
    };
  });
}

/** Writes only the rows that differ, so that ids and progress survive, and deletes the draft. */
export function updateKit(database: Database, draft: KitDraft, fields: KitFields): Promise<void> {
  const { kitId } = draft;
  return database.transaction().execute(async transaction => {
    const { build, progress, partList, changes } = await readKitEdit(transaction, draft);
    await deleteRemovedRows(transaction, changes);
    await updateRunners(transaction, changes);
    await updateSections(transaction, kitId, changes);
    await updateQuantities(transaction, kitId, changes);
    await insertPartList(transaction, kitId, {
      runners: changes.runners.added,
      sections: changes.sections.added,
      parts: changes.parts.added,
      sectionParts: changes.sectionParts.added,
    });
    for (const [sectionId, state] of getSectionStateChanges(partList, changes, progress)) {
      await writeSectionState(transaction, build.id, sectionId, state);
    }
    await renumberManual(transaction, kitId);
    await transaction
      .updateTable('kit')
      .set({ ...fields, ...getPartListTotals(partList) })
      .where('id', '=', kitId)
      .execute();
    await deleteDraftRow(transaction, kitId);
  });
}

/** Foreign keys remove the progress and the manual steps that refer to these rows. */
async function deleteRemovedRows(
  transaction: DatabaseTransaction,
  { runners, sections, parts, sectionParts }: PartListChanges,
): Promise<void> {
  const linksBySectionId = groupBy(sectionParts.removed, link => link.sectionId);
  for (const [sectionId, links] of Object.entries(linksBySectionId)) {
    const partIds = links.map(link => link.partId);
    await transaction
      .deleteFrom('sectionPart')
      .where('sectionId', '=', sectionId)
      .where('partId', 'in', partIds)
      .execute();
  }
  await transaction.deleteFrom('section').where('id', 'in', getIds(sections.removed)).execute();
  await transaction.deleteFrom('part').where('id', 'in', getIds(parts.removed)).execute();
  await transaction.deleteFrom('runner').where('id', 'in', getIds(runners.removed)).execute();
}

/** SQLite checks uniqueness row by row, so swapped codes pass through one that no runner has. */
async function updateRunners(
  transaction: DatabaseTransaction,
  { runners }: PartListChanges,
): Promise<void> {
  const withTemporaryCodes = runners.updated.map(({ id }, index) => ({ id, code: ` ${index}` }));
  for (const { id, ...columns } of [...withTemporaryCodes, ...runners.updated]) {
    await transaction.updateTable('runner').set(columns).where('id', '=', id).execute();
  }
}

async function updateSections(
  transaction: DatabaseTransaction,
  kitId: string,
  { sections }: PartListChanges,
): Promise<void> {
  if (sections.updated.length === 0) return;
  await transaction
    .insertInto('section')
    .values(sections.updated.map(section => ({ ...section, kitId })))
    .onConflict(conflict =>
      conflict.doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        order: ref('excluded.order'),
      })),
    )
    .execute();
}

async function updateQuantities(
  transaction: DatabaseTransaction,
  kitId: string,
  { parts, sectionParts }: PartListChanges,
): Promise<void> {
  const rowsByTable = [
    ['part', parts.updated.map(part => ({ ...part, kitId }))],
    ['sectionPart', sectionParts.updated],
  ] as const;
  for (const [table, rows] of rowsByTable) {
    for (const statementRows of chunk<(typeof rows)[number]>(rows, ROWS_PER_STATEMENT)) {
      await transaction
        .insertInto(table)
        .values(statementRows)
        .onConflict(conflict =>
          conflict.doUpdateSet(({ ref }) => ({ quantity: ref('excluded.quantity') })),
        )
        .execute();
    }
  }
}
