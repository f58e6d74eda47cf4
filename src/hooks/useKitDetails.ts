import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getKitNotes } from '@/database/repositories/kitDetailsRepository';

import { LOCAL_KEY } from './queryClient';
import { useServices } from './useServices';

const kitDetailsKeys = {
  notes: (kitId: string) => [...LOCAL_KEY, 'notes', kitId] as const,
};

export function useKitNotes(kitId: string): UseQueryResult<string> {
  const { database } = useServices();
  return useQuery({
    queryKey: kitDetailsKeys.notes(kitId),
    queryFn: () => getKitNotes(database, kitId),
  });
}
