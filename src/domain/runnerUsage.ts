import type { BuildState } from './build';
import type { PartEntry } from './partIndex';
import { type BuildProgress, getPartProgress, isSectionDone } from './progress';
import type { PartGroup, RunnerGroup } from './runnerGroups';

export type CutState = 'uncut' | 'partlyCut' | 'cut';

/** Returns the entries still on the runner. A done section has used its parts, ticked or not. */
export function getUncutEntries(
  progress: BuildProgress,
  entries: readonly PartEntry[],
): PartEntry[] {
  return entries.filter(entry => isUncut(progress, entry));
}

export function getCutState(progress: BuildProgress, { entries }: PartGroup): CutState {
  const uncutCount = getUncutEntries(progress, entries).length;
  if (uncutCount === 0) return 'cut';
  return uncutCount === entries.length ? 'uncut' : 'partlyCut';
}

/** A completed build needs no runner, even if some of its sections were skipped. */
export function isRunnerNeeded(
  progress: BuildProgress,
  buildState: BuildState,
  { entries }: RunnerGroup,
): boolean {
  return buildState !== 'completed' && entries.some(entry => isUncut(progress, entry));
}

function isUncut(progress: BuildProgress, entry: PartEntry): boolean {
  return !isSectionDone(progress, entry.sectionId) && !getPartProgress(progress, entry).cut;
}
