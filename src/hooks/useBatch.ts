import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getBatchSectionIds, saveBatchSectionIds } from '@/database/repositories/batchRepository';

import { LOCAL_KEY } from './queryClient';
import { useLocalMutation } from './useLocalMutation';
import { useServices } from './useServices';

const getBatchKey = (buildId: string): string[] => [...LOCAL_KEY, 'batch', buildId];

export function useBatchSectionIds(buildId: string): UseQueryResult<string[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: getBatchKey(buildId),
    queryFn: () => getBatchSectionIds(database, buildId),
  });
}

export function useSaveBatch(buildId: string): UseMutationResult<void, Error, string[]> {
  return useLocalMutation({
    write: ({ database }, sectionIds: string[]) =>
      saveBatchSectionIds(database, buildId, sectionIds),
    failureTitle: 'Couldn’t save the batch',
    getStaleKeys: () => [getBatchKey(buildId)],
  });
}
