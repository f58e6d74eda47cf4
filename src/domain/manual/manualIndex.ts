import { groupBy } from 'es-toolkit';

import { getRequired } from '@/domain/getRequired';
import type { Manual, ManualPage, ManualStep } from '@/domain/kit';
import type { PartEntry, PartIndex } from '@/domain/partIndex';
import { parsePartLabel } from '@/domain/partList/parsePartLabel';

/** A ManualStep with its page, section and parts resolved. */
export interface IndexedStep extends ManualStep {
  page: ManualPage;
  sectionName: string;
  /** Sorted by runner code, then by number. */
  entries: PartEntry[];
}

/** A manual arranged for look-up. `pageNo` and `stepNo` count from 1 without gaps. */
export interface ManualIndex {
  pages: ManualPage[];
  steps: IndexedStep[];
  stepsByPageId: Readonly<Record<string, IndexedStep[]>>;
  stepsBySectionId: Readonly<Record<string, IndexedStep[]>>;
}

export function createManualIndex(manual: Manual, partIndex: PartIndex): ManualIndex {
  const pagesById = new Map(manual.pages.map(page => [page.id, page]));
  const steps = manual.steps.flatMap((step): IndexedStep[] => {
    const section = partIndex.sectionsById.get(step.sectionId);
    // After an edit of the kit, the part list can reload before the manual does.
    if (section === undefined) return [];
    const partIds = new Set(step.partIds);
    const entries = section.entries.filter(entry => partIds.has(entry.partId));
    const page = getRequired(pagesById, step.pageId);
    return [{ ...step, page, sectionName: section.name, entries }];
  });
  return {
    pages: manual.pages,
    steps,
    stepsByPageId: groupBy(steps, step => step.pageId),
    stepsBySectionId: groupBy(steps, step => step.sectionId),
  };
}

/** Returns the steps that use the part whose label is `text`, such as `B-14` or `b14`. */
export function findStepsByPartLabel(
  { steps }: ManualIndex,
  { runners }: PartIndex,
  text: string,
): IndexedStep[] {
  const references = parsePartLabel(text, runners);
  const isReferenced = ({ runner, number }: PartEntry): boolean =>
    references.some(part => part.runnerCode === runner.code && part.number === number);
  return steps.filter(step => step.entries.some(isReferenced));
}

/** Gives "Step 3", "Steps 3–7", or a count when the numbers are not consecutive. */
export function formatStepRange(steps: readonly ManualStep[]): string {
  const first = steps[0];
  const last = steps[steps.length - 1];
  if (first === undefined || last === undefined) return 'No steps';
  if (first === last) return `Step ${first.stepNo}`;
  const isConsecutive = last.stepNo - first.stepNo + 1 === steps.length;
  return isConsecutive ? `Steps ${first.stepNo}–${last.stepNo}` : `${steps.length} steps`;
}
