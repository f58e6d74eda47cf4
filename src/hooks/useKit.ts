import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPartList } from '@/database/repositories/kitRepository';
import { getManual } from '@/database/repositories/manualRepository';
import type { Manual } from '@/domain/kit';
import { createPartIndex, type PartIndex } from '@/domain/partIndex';

import { LOCAL_KEY } from './queryClient';
import { useServices } from './useServices';

export const kitKeys = {
  partIndex: (kitId: string | undefined) => [...LOCAL_KEY, 'partIndex', kitId] as const,
  manual: (kitId: string) => [...LOCAL_KEY, 'manual', kitId] as const,
};

/** Stays pending while `kitId` is undefined. */
export function usePartIndex(kitId: string | undefined): UseQueryResult<PartIndex> {
  const { database } = useServices();
  return useQuery({
    queryKey: kitKeys.partIndex(kitId),
    queryFn: kitId ? async () => createPartIndex(await getPartList(database, kitId)) : skipToken,
    structuralSharing: false,
  });
}

export function useManual(kitId: string): UseQueryResult<Manual> {
  const { database } = useServices();
  return useQuery({ queryKey: kitKeys.manual(kitId), queryFn: () => getManual(database, kitId) });
}
