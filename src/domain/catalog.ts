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

/** As a list's React key, it starts the results of each filter at the top. */
export function getFilterKey({ text, grade }: CatalogFilter): string {
  return `${grade} ${text}`;
}

export function summarizeKit({ definition }: CatalogKit): CatalogSummary {
  const { catalogId, name, grade, scale, sections } = definition;
  return { catalogId, name, grade, scale, sectionCount: sections.length };
}

/**
 * Returns a function that lists the matching kits by name. Only the server knows alternative names
 * and corrects typos, so a kit also matches each search text that has found it before.
 */
export function createCachedSearch(
  entries: readonly CachedSummary[],
): (filter: CatalogFilter) => CatalogSummary[] {
  const indexedEntries = entries
    .map(({ summary, searchTexts }) => ({
      summary,
      searchTexts,
      normalizedName: normalizeSearchText(`${summary.grade} ${summary.name}`),
    }))
    .sort((left, right) => compareNaturally(left.summary.name, right.summary.name));

  return ({ text, grade }) => {
    const searchText = normalizeSearchText(text);
    const isMatch = createSearchMatcher(text);
    return indexedEntries
      .filter(entry => grade === null || entry.summary.grade === grade)
      .filter(entry => entry.searchTexts.includes(searchText) || isMatch(entry.normalizedName))
      .map(entry => entry.summary);
  };
}
