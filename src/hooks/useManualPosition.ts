import {
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  getManualPosition,
  saveManualPosition,
} from '@/database/repositories/manualPositionRepository';
import {
  type ManualPosition,
  type StoredPosition,
  toStoredPosition,
} from '@/domain/manual/position';

import { LOCAL_KEY } from './queryClient';
import { useLocalMutation } from './useLocalMutation';
import { useServices } from './useServices';

function getPositionKey(buildId: string): QueryKey {
  return [...LOCAL_KEY, 'manualPosition', buildId];
}

export function useStoredPosition(buildId: string): UseQueryResult<StoredPosition> {
  const { database } = useServices();
  return useQuery({
    queryKey: getPositionKey(buildId),
    queryFn: () => getManualPosition(database, buildId),
  });
}

/**
 * Returns a function that shows a position at once and saves it. A failed save is reported but not
 * taken back, so that the manual stays readable on a full disk.
 */
export function useSavePosition(buildId: string): (position: ManualPosition) => void {
  const queryClient = useQueryClient();
  const { mutate } = useLocalMutation({
    write: ({ database }, position: StoredPosition) =>
      saveManualPosition(database, buildId, position),
    failureTitle: 'Couldn’t save your place',
    getStaleKeys: () => [],
  });
  return useCallback(
    position => {
      const queryKey = getPositionKey(buildId);
      const stored = toStoredPosition(position);
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, stored);
      mutate(stored);
    },
    [queryClient, mutate, buildId],
  );
}
