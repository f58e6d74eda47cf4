import { create } from 'zustand';

import type { CollectionCsv } from '@/services/transfer/collectionCsv';

/** Hands the picked file to the preview screen, because it is too large for a route param. */
export const useCollectionImportStore = create<{ csv: CollectionCsv | null }>(() => ({
  csv: null,
}));
