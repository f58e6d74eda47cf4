import { memoize } from 'es-toolkit';

import type { BuildSummary } from '@/domain/buildSummary';
import type { Grade } from '@/domain/kit';
import { createSearchMatcher, normalizeSearchText } from '@/domain/searchText';

export interface BuildFilter {
  searchText: string;
  /** Null matches every grade. */
  grade: Grade | null;
}

/** Keyed by text, so that each name is normalized once however often the collection is read. */
const getNormalizedText = memoize(normalizeSearchText);

/** Builders type a kit as its box names it, such as "MG Halcyon". No box says "Other". */
function getSearchableText({ name, grade }: BuildSummary): string {
  return getNormalizedText(grade === 'Other' ? name : `${grade} ${name}`);
}

/** Keeps the order of `builds`. */
export function searchBuilds(
  builds: readonly BuildSummary[],
  { searchText, grade }: BuildFilter,
): readonly BuildSummary[] {
  const buildsOfGrade = grade === null ? builds : builds.filter(build => build.grade === grade);
  if (searchText.trim() === '') return buildsOfGrade;
  const isMatch = createSearchMatcher(searchText);
  return buildsOfGrade.filter(build => isMatch(getSearchableText(build)));
}
