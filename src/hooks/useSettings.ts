import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { countRows } from '@/database/repositories/backupRepository';
import { clearCatalogCache } from '@/database/repositories/catalogCacheRepository';
import { getStorageUsage, type StorageUsage } from '@/services/storageUsage';
import { showToast } from '@/stores/useOverlayStore';

import { COLLECTION_KEY } from './queryClient';
import { useCollectionQuery } from './useCollectionQuery';
import { useLocalMutation } from './useLocalMutation';
import { useServices } from './useServices';

export function useKitCount(): UseQueryResult<number> {
  return useCollectionQuery(['kitCount'], ({ database }) => countRows(database, 'kit'));
}

/** Measures again on each visit, because ticks and catalog searches invalidate no such query. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const services = useServices();
  return useQuery({
    queryKey: [...COLLECTION_KEY, 'storageUsage'],
    queryFn: () => getStorageUsage(services),
    subscribed: useIsFocused(),
    staleTime: 0,
    gcTime: Infinity,
  });
}

export function useClearCatalogCache(): () => void {
  const { mutate } = useLocalMutation({
    failureTitle: 'Couldn’t clear the cache',
    write: ({ database }) => clearCatalogCache(database),
    onSuccess: () => showToast({ tone: 'success', message: 'Catalog cache cleared' }),
  });
  return () => mutate();
}
