import type { Build, ManualMode } from '@/domain/build';
import type { ManualPage } from '@/domain/kit';

import type { IndexedStep, ManualIndex } from './manualIndex';

export type StoredPosition = Pick<Build, 'manualMode' | 'currentPageId' | 'currentStepNo'>;

/** In pages mode, `step` is the one to return to. A manual without steps has none. */
export type ManualPosition =
  | { mode: 'steps'; page: ManualPage; step: IndexedStep }
  | { mode: 'pages'; page: ManualPage; step: IndexedStep | undefined };

/** What another screen asks the viewer to open. */
export interface ManualTarget {
  sectionId?: string;
  stepNo?: number;
}

/** Returns null for a manual without pages. A manual with steps first opens in step mode. */
export function resolvePosition(
  { pages, steps }: ManualIndex,
  { manualMode, currentPageId, currentStepNo }: StoredPosition,
): ManualPosition | null {
  const step = steps.find(({ stepNo }) => stepNo === currentStepNo) ?? steps[0];
  if (step && manualMode !== 'pages') return getStepPosition(step);
  const page = pages.find(({ id }) => id === currentPageId) ?? pages[0];
  return page ? { mode: 'pages', page, step } : null;
}

export function toStoredPosition({ mode, page, step }: ManualPosition): StoredPosition {
  return { manualMode: mode, currentPageId: page.id, currentStepNo: step?.stepNo ?? null };
}

export function getStepPosition(step: IndexedStep): ManualPosition {
  return { mode: 'steps', page: step.page, step };
}

/** Step mode starts on the visible page. If that page has no steps, it returns to the last step. */
export function changeMode(
  { stepsByPageId }: ManualIndex,
  { page, step }: ManualPosition,
  mode: ManualMode,
): ManualPosition {
  if (mode === 'pages' || step === undefined) return { mode: 'pages', page, step };
  return getStepPosition(step.pageId === page.id ? step : (stepsByPageId[page.id]?.[0] ?? step));
}

/** Keeps the mode. A section without steps has no position, so nothing changes. */
export function moveToSectionStart(
  { stepsBySectionId }: ManualIndex,
  position: ManualPosition,
  sectionId: string,
): ManualPosition {
  const step = stepsBySectionId[sectionId]?.[0];
  return step ? { mode: position.mode, page: step.page, step } : position;
}

/** A position that is already inside the target section is kept. */
export function moveToTarget(
  manual: ManualIndex,
  position: ManualPosition,
  { sectionId, stepNo }: ManualTarget,
): ManualPosition {
  const targetStep = manual.steps.find(step => step.stepNo === stepNo);
  if (targetStep) return getStepPosition(targetStep);
  if (sectionId === undefined) return position;
  const isInSection = getVisibleSteps(manual, position).some(step => step.sectionId === sectionId);
  return isInSection ? position : moveToSectionStart(manual, position, sectionId);
}

export function getVisibleSteps(manual: ManualIndex, position: ManualPosition): IndexedStep[] {
  if (position.mode === 'steps') return [position.step];
  return manual.stepsByPageId[position.page.id] ?? [];
}

/** Returns the index of the visible page or step, and how many the mode has. */
export function getPagination(
  { pages, steps }: ManualIndex,
  position: ManualPosition,
): { index: number; count: number } {
  return position.mode === 'steps'
    ? { index: steps.indexOf(position.step), count: steps.length }
    : { index: pages.indexOf(position.page), count: pages.length };
}

/** Moves to the page or step at `index`. An index out of range changes nothing. */
export function moveToIndex(
  { pages, steps }: ManualIndex,
  position: ManualPosition,
  index: number,
): ManualPosition {
  if (position.mode === 'pages') return { ...position, page: pages[index] ?? position.page };
  return getStepPosition(steps[index] ?? position.step);
}
