import type { CatalogFailure } from './CatalogApi';

export const CATALOG_FAILURE_MESSAGES: Record<CatalogFailure, string> = {
  unreachable: 'Catalog needs a connection; your builds still work',
  timeout: 'The catalog took too long to answer',
  refused: 'The catalog isn’t available right now',
  malformed: 'The catalog’s answer couldn’t be read',
};
