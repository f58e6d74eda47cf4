import { type Build, getProgressPercent } from './build';
import type { Kit } from './kit';

/** A kit and its build, with the totals that lists and headers show. */
export interface BuildSummary extends Omit<Kit, 'id'>, Omit<Build, 'id'> {
  buildId: string;
  coverUri: string | null;
  sectionCount: number;
  totalQuantity: number;
  doneSectionCount: number;
}

export interface ActiveBuildSummary extends BuildSummary {
  currentSectionName: string | null;
}

/** A build without a part list stays at 0% until it is marked completed. */
export function getBuildPercent(
  { state, sectionCount }: Pick<BuildSummary, 'state' | 'sectionCount'>,
  doneSectionCount: number,
): number {
  if (sectionCount === 0 && state === 'completed') return 100;
  return getProgressPercent(doneSectionCount, sectionCount);
}
