import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import type { FileLogger } from '@/services/FileLogger';

/** Prefixes every query that reads the database. A write invalidates these; nothing else does. */
export const LOCAL_KEY = ['local'] as const;

/** Prefixes the queries that grow with the collection. Only the focused screen refetches them. */
export const COLLECTION_KEY = [...LOCAL_KEY, 'collection'] as const;

export function createQueryClient(logger: FileLogger): QueryClient {
  // The default scheduler is a timer, which would show a tick one frame after the tap.
  notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) =>
        void logger.logProblem(`Query with key=${query.queryKey.slice(0, 2).join()} failed`, error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}
