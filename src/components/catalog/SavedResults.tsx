import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { type CatalogFilter, createCachedSearch, getFilterKey } from '@/domain/catalog';
import { useCachedSummaries } from '@/hooks/useCatalog';

import { CatalogList } from './CatalogList';

/** Searches the kits that earlier requests have cached. */
export function SavedResults({ filter }: { filter: CatalogFilter }): ReactElement {
  const cacheQuery = useCachedSummaries();
  const searchCache = useMemo(() => createCachedSearch(cacheQuery.data ?? []), [cacheQuery.data]);
  const summaries = useMemo(() => searchCache(filter), [searchCache, filter]);
  return (
    <QueryContent query={cacheQuery}>
      {entries =>
        summaries.length > 0 ? (
          <CatalogList key={getFilterKey(filter)} title="Saved results" summaries={summaries} />
        ) : (
          <EmptyState
            icon={CloudOff}
            title={entries.length > 0 ? 'No saved kits match' : 'No saved results yet'}
            message={
              entries.length > 0
                ? 'Try another name or grade, or search again when the catalog is back.'
                : 'Kits you find in the catalog are saved here, so you can look them up offline.'
            }
          />
        )
      }
    </QueryContent>
  );
}
