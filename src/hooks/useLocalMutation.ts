import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { Services } from '@/services/Services';

import { LOCAL_KEY } from './queryClient';
import { reportFailure } from './reportFailure';
import { useServices } from './useServices';

interface LocalMutationOptions<Variables, Result> {
  write(services: Services, variables: Variables): Promise<Result>;
  /** Reads like "Couldn't delete the kit". */
  failureTitle: string;
  /** Defaults to every query that reads the database. */
  getStaleKeys?(variables: Variables): QueryKey[];
  /** Runs before the stale queries refetch, and also after the component has unmounted. */
  onSuccess?(result: Result, variables: Variables): void;
}

/** Runs a write, shows its failure, and returns every screen to the stored state either way. */
export function useLocalMutation<Variables = void, Result = void>({
  write,
  failureTitle,
  getStaleKeys = () => [LOCAL_KEY],
  onSuccess,
}: LocalMutationOptions<Variables, Result>): UseMutationResult<Result, Error, Variables> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => write(services, variables),
    onSuccess,
    onError: error => reportFailure(services.logger, failureTitle, error),
    onSettled: (_result, _error, variables) =>
      Promise.all(
        getStaleKeys(variables).map(queryKey => queryClient.invalidateQueries({ queryKey })),
      ),
  });
}
