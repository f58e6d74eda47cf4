import { differenceInCalendarMonths, startOfMonth, subMonths } from 'date-fns';
import { countBy, rangeRight } from 'es-toolkit';

import type { BuildSummary } from '@/domain/buildSummary';
import { type Grade, GRADES } from '@/domain/kit';

const CHART_MONTH_COUNT = 12;

export interface MonthTotal {
  month: Date;
  buildCount: number;
}

export interface CompletionHistory {
  /** Oldest first. */
  months: MonthTotal[];
  hasEarlierBuilds: boolean;
  undatedBuildCount: number;
}

/** Counts completions in the twelve months that end with `lastMonth`, in the device's time zone. */
export function getCompletionHistory(
  builds: readonly Pick<BuildSummary, 'completedAt'>[],
  lastMonth: Date,
): CompletionHistory {
  const monthOffsets = builds.flatMap(({ completedAt }) =>
    completedAt === null ? [] : differenceInCalendarMonths(lastMonth, completedAt),
  );
  const countsByOffset = countBy(monthOffsets, offset => offset);
  return {
    months: rangeRight(CHART_MONTH_COUNT).map(offset => ({
      month: startOfMonth(subMonths(lastMonth, offset)),
      buildCount: countsByOffset[offset] ?? 0,
    })),
    hasEarlierBuilds: monthOffsets.some(offset => offset >= CHART_MONTH_COUNT),
    undatedBuildCount: builds.length - monthOffsets.length,
  };
}

/** Leaves out the grades that have no build. */
export function countBuildsByGrade(
  builds: readonly Pick<BuildSummary, 'grade'>[],
): { grade: Grade; buildCount: number }[] {
  const counts = countBy(builds, build => build.grade);
  return GRADES.filter(grade => grade in counts).map(grade => ({
    grade,
    buildCount: counts[grade],
  }));
}
