import type { UseQueryResult } from '@tanstack/react-query';

import { listBuildSummaries } from '@/database/repositories/summaryRepository';
import type { BuildSummary } from '@/domain/buildSummary';

import { useCollectionQuery } from './useCollectionQuery';

export function useCollection(): UseQueryResult<BuildSummary[]> {
  return useCollectionQuery(['builds'], ({ database }) => listBuildSummaries(database));
}
