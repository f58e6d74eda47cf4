import { isEqual, xor } from 'es-toolkit';

import type { Crop, ManualPage } from '@/domain/kit';
import type { IndexedSection, PartIndex } from '@/domain/partIndex';

import type { ManualIndex } from './manualIndex';

export interface StepDraft {
  page: ManualPage;
  /** Null until a rectangle is drawn. */
  crop: Crop | null;
  section: IndexedSection;
  partIds: string[];
}

/**
 * Starts from the step with `stepId`. A new step starts in the section of the last step, on
 * `pageId` or else on that step's page. Returns null for a kit without pages or sections.
 */
export function createStepDraft(
  { pages, steps }: ManualIndex,
  { sections }: PartIndex,
  { stepId, pageId }: { stepId?: string; pageId?: string },
): StepDraft | null {
  const step = steps.find(({ id }) => id === stepId);
  const template = step ?? steps[steps.length - 1];
  const page = pages.find(({ id }) => id === pageId) ?? template?.page ?? pages[0];
  const section = sections.find(({ id }) => id === template?.sectionId) ?? sections[0];
  if (page === undefined || section === undefined) return null;
  return { page, section, crop: step?.crop ?? null, partIds: step?.partIds ?? [] };
}

/** Turning pages or choosing a section loses nothing while there is no rectangle and no part. */
export function hasUnsavedChanges(draft: StepDraft, initial: StepDraft): boolean {
  if (draft.crop === null) return draft.partIds.length > 0;
  return (
    !isEqual(draft.crop, initial.crop) ||
    draft.page.id !== initial.page.id ||
    draft.section.id !== initial.section.id ||
    xor(draft.partIds, initial.partIds).length > 0
  );
}
