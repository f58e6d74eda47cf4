import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { deleteDefect, getDefects, saveDefect } from '@/database/repositories/defectRepository';
import type { BuildDefects, PartDefect } from '@/domain/partDefect';

import { LOCAL_KEY } from './queryClient';
import { useLocalMutation } from './useLocalMutation';
import { useServices } from './useServices';

const getDefectsKey = (buildId: string): string[] => [...LOCAL_KEY, 'defects', buildId];

export function useDefects(buildId: string): UseQueryResult<BuildDefects> {
  const { database } = useServices();
  return useQuery({
    queryKey: getDefectsKey(buildId),
    queryFn: () => getDefects(database, buildId),
  });
}

/** Stores the part's defect, or deletes it when the mutation is given null. */
export function useSetDefect(
  buildId: string,
  partId: string,
): UseMutationResult<void, Error, PartDefect | null> {
  return useLocalMutation({
    write: ({ database }, defect: PartDefect | null) =>
      defect
        ? saveDefect(database, buildId, partId, defect)
        : deleteDefect(database, buildId, partId),
    failureTitle: 'Couldn’t save the flag',
    getStaleKeys: () => [getDefectsKey(buildId)],
  });
}

export function useShareReplacementRequest(): (text: string) => void {
  return useLocalMutation({
    write: ({ shareSheet }, text: string) => shareSheet.shareText(text),
    failureTitle: 'Couldn’t share the list',
    getStaleKeys: () => [],
  }).mutate;
}
