import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Services } from '@/services/Services';

import { COLLECTION_KEY } from './queryClient';
import { useServices } from './useServices';

/**
 * Reads data that grows with the collection. While its screen is covered, a write only marks it
 * stale, so that the cost of a tick does not depend on the size of the collection.
 */
export function useCollectionQuery<Data>(
  key: readonly unknown[],
  read: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey: [...COLLECTION_KEY, ...key],
    queryFn: () => read(services),
    subscribed: useIsFocused(),
    gcTime: Infinity,
  });
}
