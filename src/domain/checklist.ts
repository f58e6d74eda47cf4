import { type BuildProgress, isPartDone } from './progress';
import type { PartGroup, RunnerGroup } from './runnerGroups';

/** A runner's header and this many of its rows fit on the smallest screen. */
const MAX_ROWS_BELOW_HEADER = 3;

export type ChecklistItem =
  | { type: 'runner'; key: string; group: RunnerGroup }
  | { type: 'part'; key: string; part: PartGroup; rowNo: number; isLast: boolean };

/** A runner whose parts are all hidden is left out. */
export function createChecklistItems(
  groups: readonly RunnerGroup[],
  hiddenPartIds: ReadonlySet<string>,
): ChecklistItem[] {
  return groups.flatMap((group): ChecklistItem[] => {
    const parts = group.parts.filter(part => !hiddenPartIds.has(part.partId));
    if (parts.length === 0) return [];
    return [
      { type: 'runner', key: group.runner.id, group },
      ...parts.map((part, index): ChecklistItem => ({
        type: 'part',
        key: part.partId,
        part,
        rowNo: index + 1,
        isLast: index === parts.length - 1,
      })),
    ];
  });
}

export function isPartGroupDone(progress: BuildProgress, { entries }: PartGroup): boolean {
  return entries.every(entry => isPartDone(progress, entry));
}

/**
 * Returns the index to scroll to so that the first part matching `isTarget` is in view: its
 * runner's header if that is near, and otherwise the row above it.
 */
export function findScrollIndex(
  items: readonly ChecklistItem[],
  isTarget: (part: PartGroup) => boolean,
): number {
  const index = items.findIndex(item => item.type === 'part' && isTarget(item.part));
  const target = items[index];
  if (target?.type !== 'part') return 0;
  return index - (target.rowNo <= MAX_ROWS_BELOW_HEADER ? target.rowNo : 1);
}
