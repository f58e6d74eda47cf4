import type { UseQueryResult } from '@tanstack/react-query';

import { countBuildsByState, listActiveBuilds } from '@/database/repositories/summaryRepository';
import type { BuildState } from '@/domain/build';
import type { ActiveBuildSummary } from '@/domain/buildSummary';

import { useCollectionQuery } from './useCollectionQuery';

/** Keeps the launch independent of the collection's size. Collection lists the rest. */
const HUB_BUILD_LIMIT = 12;

export interface HubData {
  activeBuilds: ActiveBuildSummary[];
  buildCounts: Record<BuildState, number>;
}

export function useHub(): UseQueryResult<HubData> {
  return useCollectionQuery(['hub'], async ({ database }) => ({
    activeBuilds: await listActiveBuilds(database, HUB_BUILD_LIMIT),
    buildCounts: await countBuildsByState(database),
  }));
}
