import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { getCachedKit, getCachedSummaries } from '@/database/repositories/catalogCacheRepository';
import { getOwnedCatalogIds } from '@/database/repositories/ownedKitRepository';
import {
  type CachedSummary,
  type CatalogFilter,
  type CatalogKit,
  type CatalogSummary,
  isSearchTextTooShort,
} from '@/domain/catalog';
import { CatalogError, type CatalogFailure } from '@/services/catalog/CatalogApi';
import {
  cacheCatalogKit,
  fetchCatalogKit,
  searchCatalog,
} from '@/services/catalog/catalogRequests';

import { COLLECTION_KEY, LOCAL_KEY } from './queryClient';
import { useCollectionQuery } from './useCollectionQuery';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

export const CATALOG_PAGE_SIZE = 30;
const SEARCH_STALE_TIME_MS = 60_000;

export interface CatalogRequestState {
  isOnline: boolean;
  /** `unreachable` while the device is offline. */
  failure: CatalogFailure | null;
  retry(): void;
}

export interface CatalogSearch extends CatalogRequestState {
  /** The results of the previous filter while `isSearching`. */
  summaries: CatalogSummary[];
  isSearching: boolean;
  nextPage: 'none' | 'available' | 'loading' | 'failed';
  loadNextPage(): void;
}

/** Each filter has a query of its own, so a late response never replaces a newer one. */
export function useCatalogSearch(filter: CatalogFilter): CatalogSearch {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: ['catalog', 'search', filter],
    queryFn: async ({ pageParam: offset, signal }) => {
      const catalogQuery = { ...filter, limit: CATALOG_PAGE_SIZE, offset };
      const page = await searchCatalog(services, catalogQuery, signal);
      invalidateCacheQueries(queryClient);
      return page;
    },
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    enabled: isFocused && isOnline && !isSearchTextTooShort(filter.text),
    placeholderData: keepPreviousData,
    staleTime: SEARCH_STALE_TIME_MS,
  });

  // An import on the server between two requests can move a kit onto the next page too.
  const summaries = useMemo(
    () => uniqBy(query.data?.pages.flatMap(page => page.summaries) ?? [], kit => kit.catalogId),
    [query.data],
  );

  function getNextPageState(): CatalogSearch['nextPage'] {
    if (query.isFetchingNextPage) return 'loading';
    if (query.isFetchNextPageError) return 'failed';
    return query.hasNextPage && !query.isFetching ? 'available' : 'none';
  }

  const firstPageError = query.isFetching || query.isFetchNextPageError ? null : query.error;
  return {
    isOnline,
    failure: getFailure(isOnline, firstPageError),
    retry: () => void query.refetch(),
    summaries,
    isSearching: query.isPending || query.isPlaceholderData,
    nextPage: getNextPageState(),
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}

export function useCachedSummaries(): UseQueryResult<CachedSummary[]> {
  return useCollectionQuery(['catalogCache'], ({ database }) => getCachedSummaries(database));
}

interface CatalogKitState extends CatalogRequestState {
  /** The cached kit until the server has answered. */
  kit: CatalogKit | null;
  isLoading: boolean;
}

export function useCatalogKit(catalogId: string): CatalogKitState {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const cachedQuery = useQuery({
    queryKey: [...LOCAL_KEY, 'catalogKit', catalogId],
    queryFn: () => getCachedKit(services.database, catalogId),
  });
  const remoteQuery = useQuery({
    queryKey: ['catalog', 'kit', catalogId],
    queryFn: async ({ signal }) => {
      const kit = await fetchCatalogKit(services, catalogId, signal);
      await cacheCatalogKit(services, kit);
      invalidateCacheQueries(queryClient);
      return kit;
    },
    enabled: isOnline,
  });
  const failure = getFailure(isOnline, remoteQuery.error);
  return {
    isOnline,
    failure,
    retry: () => void remoteQuery.refetch(),
    kit: remoteQuery.data ?? cachedQuery.data ?? null,
    isLoading: cachedQuery.isPending || (failure === null && remoteQuery.isPending),
  };
}

export function useOwnedCatalogIds(): ReadonlySet<string> | undefined {
  return useCollectionQuery(['ownedCatalogIds'], ({ database }) => getOwnedCatalogIds(database))
    .data;
}

/** Both the saved results and the storage figure in Settings read the cache. */
function invalidateCacheQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: COLLECTION_KEY });
}

function getFailure(isOnline: boolean, error: Error | null): CatalogFailure | null {
  if (!isOnline) return 'unreachable';
  if (error === null) return null;
  return error instanceof CatalogError ? error.failure : 'malformed';
}
