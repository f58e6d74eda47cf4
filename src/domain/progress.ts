import { groupBy, uniq } from 'es-toolkit';

import { getRequired } from './getRequired';
import type { SectionPart } from './kit';
import { type IndexedSection, type PartIndex, sumQuantity } from './partIndex';

export type SectionState = 'not_started' | 'gathering' | 'done';

export type PartFlag = 'cut' | 'cleaned';
export type PartProgress = Readonly<Record<PartFlag, boolean>>;

export interface SectionProgress {
  state: SectionState;
  /** By part id. A part that was never ticked is absent. */
  parts: Readonly<Record<string, PartProgress>>;
}

/** By section id. A section that was never touched is absent. */
export type BuildProgress = Readonly<Record<string, SectionProgress>>;

export type PartTarget = Pick<SectionPart, 'sectionId' | 'partId'>;

/** One tick, "Mark all cut", or a batch row that spans several sections. */
export interface PartProgressUpdate {
  targets: readonly PartTarget[];
  flag: PartFlag;
  value: boolean;
}

const INITIAL_PART_PROGRESS: PartProgress = { cut: false, cleaned: false };
const INITIAL_SECTION_PROGRESS: SectionProgress = { state: 'not_started', parts: {} };

export function getSectionProgress(progress: BuildProgress, sectionId: string): SectionProgress {
  return progress[sectionId] ?? INITIAL_SECTION_PROGRESS;
}

export function getPartProgress(progress: BuildProgress, target: PartTarget): PartProgress {
  return progress[target.sectionId]?.parts[target.partId] ?? INITIAL_PART_PROGRESS;
}

/** A part is done when it is both cut and cleaned. */
export function isPartDone(progress: BuildProgress, target: PartTarget): boolean {
  const { cut, cleaned } = getPartProgress(progress, target);
  return cut && cleaned;
}

export function isSectionDone(progress: BuildProgress, sectionId: string): boolean {
  return getSectionProgress(progress, sectionId).state === 'done';
}

export function getCutQuantity(progress: BuildProgress, entries: readonly SectionPart[]): number {
  return sumQuantity(entries.filter(entry => getPartProgress(progress, entry).cut));
}

export function getSectionIds({ targets }: PartProgressUpdate): string[] {
  return uniq(targets.map(target => target.sectionId));
}

export function countDoneSections(progress: BuildProgress): number {
  return Object.values(progress).filter(section => section.state === 'done').length;
}

/** Returns a section's state after some of its checkboxes were set to `value`. */
export function getStateAfterPartUpdate(
  state: SectionState,
  value: boolean,
  areAllPartsDone: boolean,
): SectionState {
  if (!value) return state === 'done' ? 'gathering' : state;
  return areAllPartsDone || state === 'done' ? 'done' : 'gathering';
}

export function applyPartProgressUpdate(
  progress: BuildProgress,
  partIndex: PartIndex,
  { targets, flag, value }: PartProgressUpdate,
): BuildProgress {
  const updated = { ...progress };
  const targetsBySectionId = groupBy(targets, target => target.sectionId);

  for (const [sectionId, sectionTargets] of Object.entries(targetsBySectionId)) {
    const previous = getSectionProgress(progress, sectionId);
    const parts = { ...previous.parts };
    for (const target of sectionTargets) {
      parts[target.partId] = { ...getPartProgress(progress, target), [flag]: value };
    }
    updated[sectionId] = { state: previous.state, parts };

    const { entries } = getRequired(partIndex.sectionsById, sectionId);
    const areAllPartsDone = entries.every(entry => isPartDone(updated, entry));
    const state = getStateAfterPartUpdate(previous.state, value, areAllPartsDone);
    updated[sectionId] = { state, parts };
  }
  return updated;
}

/** Returns the progress of a section that is marked done, or whose mark is taken back. */
export function markSection(section: SectionProgress, isDone: boolean): SectionProgress {
  if (isDone) return { ...section, state: 'done' };
  const wasEverTicked = Object.keys(section.parts).length > 0;
  return { ...section, state: wasEverTicked ? 'gathering' : 'not_started' };
}

/** Returns the current section, or else the first that is not done, or else the first. */
export function findResumeSection(
  { sections }: PartIndex,
  progress: BuildProgress,
  currentSectionId: string | null,
): IndexedSection | undefined {
  return (
    sections.find(section => section.id === currentSectionId) ??
    sections.find(section => !isSectionDone(progress, section.id)) ??
    sections[0]
  );
}

/** Returns the next section that is not done, wrapping round to those that were skipped. */
export function findNextOpenSection(
  { sections }: PartIndex,
  progress: BuildProgress,
  current: IndexedSection,
): IndexedSection | undefined {
  const openSections = sections.filter(
    section => section.id !== current.id && !isSectionDone(progress, section.id),
  );
  return openSections.find(section => section.sectionNo > current.sectionNo) ?? openSections[0];
}
