import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { recordBuildActivity } from '@/database/repositories/buildRepository';
import { getBuildProgress } from '@/database/repositories/progressRepository';
import { getBuildSummary } from '@/database/repositories/summaryRepository';
import type { BuildSummary } from '@/domain/buildSummary';
import type { PartIndex } from '@/domain/partIndex';
import type { BuildProgress } from '@/domain/progress';

import { COLLECTION_KEY, LOCAL_KEY } from './queryClient';
import { usePartIndex } from './useKit';
import { useLocalMutation } from './useLocalMutation';
import { useServices } from './useServices';

export const buildKeys = {
  summary: (buildId: string) => [...LOCAL_KEY, 'summary', buildId] as const,
  progress: (buildId: string) => [...LOCAL_KEY, 'progress', buildId] as const,
};

/** The data of one build that a tick does not change. `useProgress` reads the rest. */
export interface BuildData {
  build: Omit<BuildSummary, 'doneSectionCount'>;
  partIndex: PartIndex;
}

export interface LoadState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

const NO_PROGRESS: BuildProgress = {};

export function useBuildSummary(buildId: string): UseQueryResult<BuildSummary> {
  const { database } = useServices();
  return useQuery({
    queryKey: buildKeys.summary(buildId),
    queryFn: () => getBuildSummary(database, buildId),
  });
}

function useProgressQuery<Selected>(
  buildId: string,
  select: (progress: BuildProgress) => Selected,
): UseQueryResult<Selected> {
  const { database } = useServices();
  return useQuery({
    queryKey: buildKeys.progress(buildId),
    queryFn: () => getBuildProgress(database, buildId),
    select,
  });
}

/** Loads a build, its parts and its progress. A tick does not render the caller again. */
export function useBuildData(buildId: string): LoadState<BuildData> {
  const summaryQuery = useBuildSummary(buildId);
  const partIndexQuery = usePartIndex(summaryQuery.data?.kitId);
  const progressQuery = useProgressQuery(buildId, () => true);

  const build = summaryQuery.data;
  const partIndex = partIndexQuery.data;
  const isProgressLoaded = progressQuery.data;
  const data = useMemo(
    () => (build && partIndex && isProgressLoaded ? { build, partIndex } : undefined),
    [build, partIndex, isProgressLoaded],
  );
  const failedQuery = [summaryQuery, partIndexQuery, progressQuery].find(query => query.error);
  return { data, error: failedQuery?.error ?? null, refetch: () => failedQuery?.refetch() };
}

/**
 * Reads a value from a build's progress, which `useBuildData` has loaded. The caller renders again
 * only when the selected value changes.
 */
export function useProgress<Selected extends NonNullable<unknown> | null>(
  buildId: string,
  select: (progress: BuildProgress) => Selected,
): Selected {
  const { data } = useProgressQuery(buildId, select);
  return data === undefined ? select(NO_PROGRESS) : data;
}

/** Returns a function that reads the progress as it is now, without subscribing to it. */
export function useProgressReader(buildId: string): () => BuildProgress {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.getQueryData(buildKeys.progress(buildId)) ?? NO_PROGRESS,
    [queryClient, buildId],
  );
}

/** Records on mount that the builder works on this build, and in `sectionId` if it is given. */
export function useRecordActivity(buildId: string, sectionId?: string): void {
  const { mutate } = useLocalMutation({
    write: ({ database }) => recordBuildActivity(database, buildId, sectionId),
    failureTitle: 'Couldn’t save your place',
    getStaleKeys: () => [buildKeys.summary(buildId), COLLECTION_KEY],
  });
  useEffect(() => mutate(), [mutate, buildId, sectionId]);
}
