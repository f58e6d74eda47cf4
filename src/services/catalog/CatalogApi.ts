import type { CatalogFilter, CatalogKit, CatalogSummary } from '@/domain/catalog';

export const CATALOG_TIMEOUT_MS = 10_000;

export interface CatalogQuery extends CatalogFilter {
  limit: number;
  offset: number;
}

export interface CatalogPage {
  summaries: CatalogSummary[];
  /** Describes each record that `summaries` leaves out. */
  skippedRecords: string[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** `refused` is a 4xx or 5xx response, and `malformed` a body that is unusable as a whole. */
export type CatalogFailure = 'unreachable' | 'timeout' | 'refused' | 'malformed';

export class CatalogError extends Error {
  constructor(
    readonly failure: CatalogFailure,
    options?: { cause: unknown },
  ) {
    super(`Catalog request failed with failure=${failure}`, options);
    this.name = 'CatalogError';
  }
}

/** A request rejects with `CatalogError`, or with `TaskCancelledError` when `signal` aborts. */
export interface CatalogApi {
  searchKits(query: CatalogQuery, signal: AbortSignal): Promise<CatalogPage>;
  getKit(catalogId: string, signal: AbortSignal): Promise<CatalogKit>;
  /** Resolves a path from a catalog record to an absolute URL on the catalog server. */
  getImageUrl(imagePath: string): string;
}
