import { compareNaturally } from './compareNaturally';
import type { Grade, Kit, KitDefinition } from './kit';
import { createSearchMatcher, normalizeSearchText } from './searchText';

export const MIN_SEARCH_TEXT_LENGTH = 2;

export interface CatalogSummary extends Pick<Kit, 'name' | 'grade' | 'scale'> {
  catalogId: string;
  sectionCount: number;
}

export interface CatalogKit {
  /** Its page URIs are paths on the catalog server. */
  definition: KitDefinition & { catalogId: string };
  /** Describes each record that `definition` leaves out. */
  skippedRecords: string[];
}

export interface CatalogFilter {
  /** Empty to browse every kit. */
  text: string;
  grade: Grade | null;
}

export interface CachedSummary {
  summary: CatalogSummary;
  /** The normalized search texts for which the server returned this kit. */
  searchTexts: string[];
}

export function isSearchTextTooShort(text: string): boolean {
  return text !== '' && [...text].length < MIN_SEARCH_TEXT_LENGTH;
}

export function summarizeKit({ definition }: CatalogKit): CatalogSummary {
  const { catalogId, name, grade, scale, sections } = definition;
  return { catalogId, name, grade, scale, sectionCount: sections.length };
}

/**
 * Returns the matching kits, sorted by name. Only the server knows alternative names and corrects
 * typos, so a kit also matches each search text that has found it before.
 */
export function searchCachedSummaries(
  entries: readonly CachedSummary[],
  { text, grade }: CatalogFilter,
): CatalogSummary[] {
  const searchText = normalizeSearchText(text);
  const isMatch = createSearchMatcher(text);
  return entries
    .filter(({ summary }) => grade === null || summary.grade === grade)
    .filter(
      ({ summary, searchTexts }) =>
        searchTexts.includes(searchText) ||
        isMatch(normalizeSearchText(`${summary.grade} ${summary.name}`)),
    )
    .map(({ summary }) => summary)
    .sort((left, right) => compareNaturally(left.name, right.name));
}
