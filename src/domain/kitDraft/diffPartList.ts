import { differenceBy, groupBy, isEqual } from 'es-toolkit';

import type { PartList } from '@/domain/kit';
import { type BuildProgress, isPartDone, type SectionState } from '@/domain/progress';

export interface RowChanges<Row> {
  added: Row[];
  updated: Row[];
  removed: Row[];
}

export type PartListChanges = { [Table in keyof PartList]: RowChanges<PartList[Table][number]> };

function diffRows<Row>(
  storedRows: readonly Row[],
  editedRows: readonly Row[],
  getKey: (row: Row) => string,
): RowChanges<Row> {
  const storedRowsByKey = new Map(storedRows.map(row => [getKey(row), row]));
  return {
    added: editedRows.filter(row => !storedRowsByKey.has(getKey(row))),
    updated: editedRows.filter(row => !isEqual(storedRowsByKey.get(getKey(row)) ?? row, row)),
    removed: differenceBy(storedRows, editedRows, getKey),
  };
}

export function diffPartList(stored: PartList, edited: PartList): PartListChanges {
  return {
    runners: diffRows(stored.runners, edited.runners, runner => runner.id),
    sections: diffRows(stored.sections, edited.sections, section => section.id),
    parts: diffRows(stored.parts, edited.parts, part => part.id),
    sectionParts: diffRows(
      stored.sectionParts,
      edited.sectionParts,
      link => `${link.sectionId}/${link.partId}`,
    ),
  };
}

/**
 * Returns the new state of each section whose state an edit changes. A done section that gains a
 * part is gathering again, and a gathering section that loses its last open part is done.
 */
export function getSectionStateChanges(
  edited: PartList,
  { sectionParts }: PartListChanges,
  progress: BuildProgress,
): Map<string, SectionState> {
  const extendedSectionIds = new Set(sectionParts.added.map(link => link.sectionId));
  const reducedSectionIds = new Set(sectionParts.removed.map(link => link.sectionId));
  const linksBySectionId = groupBy(edited.sectionParts, link => link.sectionId);
  const states = new Map<string, SectionState>();
  for (const [sectionId, links] of Object.entries(linksBySectionId)) {
    const state = progress[sectionId]?.state;
    if (state === 'done' && extendedSectionIds.has(sectionId)) states.set(sectionId, 'gathering');
    if (state === 'gathering' && reducedSectionIds.has(sectionId)) {
      if (links.every(link => isPartDone(progress, link))) states.set(sectionId, 'done');
    }
  }
  return states;
}
