import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { v7 as createId } from 'uuid';

import { isCorruptionError } from '@/database/databaseHealth';
import { deleteLeftoverFiles, listTemporaryEntries } from '@/services/startup/leftoverFiles';
import { openCollection, type StartupFailure } from '@/services/startup/openCollection';

import { LOCAL_KEY } from './queryClient';
import { useServices } from './useServices';

const STARTUP_KEY = ['startup'];

/** Leaves the first seconds to Hub and to the build that the builder continues. */
const CLEANUP_DELAY_MS = 3_000;

export interface Startup {
  /** Changes each time that the collection opens. As a React key, it discards all screen state. */
  sessionId: string;
  failure: StartupFailure | null;
}

/** Opens and migrates the database. No screen reads it before this succeeds. */
export function useStartup(): Startup | undefined {
  const services = useServices();
  const { data: startup } = useQuery({
    queryKey: STARTUP_KEY,
    queryFn: async (): Promise<Startup> => ({
      sessionId: createId(),
      failure: await openCollection(services),
    }),
  });
  useCorruptionMonitor();
  useLeftoverCleanup(startup?.failure === null);
  return startup;
}

/** Forgets everything that was read, and opens the collection again, on Hub. */
export async function reopenCollection(queryClient: QueryClient): Promise<Startup | undefined> {
  queryClient.removeQueries({ queryKey: LOCAL_KEY });
  await queryClient.refetchQueries({ queryKey: STARTUP_KEY });
  return queryClient.getQueryData<Startup>(STARTUP_KEY);
}

/** The launch reads only a few pages, so any later read or write may be first to meet damage. */
function useCorruptionMonitor(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    function reportCorruption(error: unknown): void {
      if (!isCorruptionError(error)) return;
      queryClient.setQueryData<Startup>(STARTUP_KEY, {
        sessionId: createId(),
        failure: { cause: 'corrupt', technicalDetail: String(error) },
      });
    }
    const unsubscribers = [queryClient.getQueryCache(), queryClient.getMutationCache()].map(cache =>
      cache.subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'error') {
          reportCorruption(event.action.error);
        }
      }),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [queryClient]);
}

function useLeftoverCleanup(isCollectionOpen: boolean): void {
  const services = useServices();
  const { data: temporaryEntryNames } = useQuery({
    queryKey: ['temporaryEntriesAtLaunch'],
    queryFn: () => listTemporaryEntries(services),
  });

  useEffect(() => {
    if (!isCollectionOpen || temporaryEntryNames === undefined) return undefined;
    const timer = setTimeout(() => {
      deleteLeftoverFiles(services, temporaryEntryNames).catch(error =>
        services.logger.logProblem('Deleting leftover files failed', error),
      );
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCollectionOpen, temporaryEntryNames, services]);
}
