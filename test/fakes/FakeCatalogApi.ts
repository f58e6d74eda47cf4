import { delay, range } from 'es-toolkit';

import { summarizeKit } from '@/domain/catalog';
import type { ManualPage } from '@/domain/kit';
import { createSearchMatcher, normalizeSearchText } from '@/domain/searchText';
import {
  CATALOG_TIMEOUT_MS,
  type CatalogApi,
  CatalogError,
  type CatalogQuery,
} from '@/services/catalog/CatalogApi';
import { parseCatalogKit, parseCatalogPage } from '@/services/catalog/parseCatalogResponses';
import { throwIfCancelled } from '@/services/LongTask';

import { createKitDefinition, type KitOutline } from '../../dev/sampleData/createKitDefinition';

export function createCatalogRecord(catalogId: string, outline: KitOutline) {
  return { ...createKitDefinition(outline), catalogId };
}

export function createCatalogPages(pageCount: number): ManualPage[] {
  return range(1, pageCount + 1).map(pageNo => ({
    id: `page-${pageNo}`,
    pageNo,
    imageUri: `/images/page-${pageNo}.jpg`,
    thumbnailUri: `/images/thumbnail-${pageNo}.jpg`,
    width: 1200,
    height: 1600,
  }));
}

/** The only fixed record with a manual. To add it, let the file store serve images. */
export const EXAMPLE_ROBOT = createCatalogRecord('hg-0001', {
  name: 'Example Robot',
  sections: { Head: 'A-1 A-2x2', 'Right Leg': 'A-3 B-14' },
  pages: createCatalogPages(2),
  steps: [
    {
      id: 'step-1',
      stepNo: 1,
      sectionId: 'Head',
      pageId: 'page-1',
      crop: { x: 0, y: 0, w: 1, h: 0.5 },
      partIds: ['A-1'],
    },
  ],
});

const FIXED_RECORDS = [
  EXAMPLE_ROBOT,
  createCatalogRecord('mg-0002', {
    name: 'Warden’s Lancer',
    grade: 'MG',
    scale: '1/100',
    sections: { Torso: 'A-1 C-4' },
  }),
  createCatalogRecord('sd-0003', { name: 'Pocket Scout', grade: 'SD', scale: null }),
];

/** `slow` answers nothing until the timeout, and `refusing` stands for a 4xx or 5xx response. */
export type FakeCatalogMode = 'available' | 'slow' | 'unreachable' | 'refusing';

/** Serves `records` through the real response parsers. */
export class FakeCatalogApi implements CatalogApi {
  records = FIXED_RECORDS;
  /** Further text by which the search finds a kit, by `catalogId`. */
  alternativeNames: Record<string, string> = {};
  /** Runs before each search answers. It may return a promise to delay, or throw. */
  onSearch?: (query: CatalogQuery) => unknown;
  readonly queries: CatalogQuery[] = [];

  constructor(public mode: FakeCatalogMode = 'available') {}

  async searchKits(query: CatalogQuery, signal: AbortSignal) {
    this.queries.push(query);
    await this.simulateConnection(signal);
    await this.onSearch?.(query);
    const isMatch = createSearchMatcher(query.text);
    const summaries = this.records
      .filter(({ grade }) => query.grade === null || grade === query.grade)
      .filter(({ catalogId, name }) =>
        isMatch(normalizeSearchText(`${name} ${this.alternativeNames[catalogId] ?? ''}`)),
      )
      .slice(query.offset, query.offset + query.limit)
      .map(definition => summarizeKit({ definition, skippedRecords: [] }));
    return parseCatalogPage(summaries, query);
  }

  async getKit(catalogId: string, signal: AbortSignal) {
    await this.simulateConnection(signal);
    const record = this.records.find(candidate => candidate.catalogId === catalogId);
    if (record === undefined) throw new CatalogError('refused');
    return parseCatalogKit(record);
  }

  getImageUrl(imagePath: string) {
    return `https://catalog.test${imagePath}`;
  }

  private async simulateConnection(signal: AbortSignal) {
    if (this.mode === 'unreachable') throw new CatalogError('unreachable');
    if (this.mode === 'refusing') throw new CatalogError('refused');
    if (this.mode === 'slow') {
      await delay(CATALOG_TIMEOUT_MS, { signal }).catch(() => throwIfCancelled(signal));
      throw new CatalogError('timeout');
    }
  }
}
