import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { migrateDatabase } from '@/database/migrateDatabase';

import { useServices } from './useServices';

/** Opens and migrates the database. No screen reads it before this succeeds. */
export function useStartup(): UseQueryResult<true> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      await migrateDatabase(database);
      return true;
    },
  });
}
