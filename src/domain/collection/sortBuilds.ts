import { memoize } from 'es-toolkit';

import type { BuildSummary } from '@/domain/buildSummary';
import { getNaturalSortKey } from '@/domain/compareNaturally';
import { GRADES } from '@/domain/kit';

export const SORT_ORDERS = ['newest', 'oldest', 'name', 'grade', 'totalQuantity'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

interface SortEntry {
  build: BuildSummary;
  nameKey: string;
  timestamp: string | null;
}

const getNameKey = memoize(getNaturalSortKey);

/** Returns the date that matters in the build's segment, or null if it is unknown. */
function getSortTimestamp(build: BuildSummary): string | null {
  if (build.state === 'backlog') return build.createdAt;
  if (build.state === 'completed') return build.completedAt;
  return build.lastActiveAt ?? build.startedAt;
}

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Unknown dates come last in either `direction`. */
function compareTimestamps(left: string | null, right: string | null, direction: 1 | -1): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return compareStrings(left, right) * direction;
}

function compareNames(left: SortEntry, right: SortEntry): number {
  return compareStrings(left.nameKey, right.nameKey);
}

const COMPARATORS: Record<SortOrder, (left: SortEntry, right: SortEntry) => number> = {
  newest: (left, right) => compareTimestamps(left.timestamp, right.timestamp, -1),
  oldest: (left, right) => compareTimestamps(left.timestamp, right.timestamp, 1),
  name: compareNames,
  grade: (left, right) => GRADES.indexOf(left.build.grade) - GRADES.indexOf(right.build.grade),
  totalQuantity: (left, right) => right.build.totalQuantity - left.build.totalQuantity,
};

/** Builds that are equal in `sortOrder` are ordered by name. */
export function sortBuilds(builds: readonly BuildSummary[], sortOrder: SortOrder): BuildSummary[] {
  const compare = COMPARATORS[sortOrder];
  return builds
    .map(build => ({ build, nameKey: getNameKey(build.name), timestamp: getSortTimestamp(build) }))
    .sort((left, right) => compare(left, right) || compareNames(left, right))
    .map(entry => entry.build);
}
