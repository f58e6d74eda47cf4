import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  type Preferences,
  savePreferences,
} from '@/services/preferences';

import { reportFailure } from './reportFailure';
import { useServices } from './useServices';

const PREFERENCES_KEY = ['preferences'];

export function usePreferencesQuery(): UseQueryResult<Preferences> {
  const { preferenceStore } = useServices();
  return useQuery({ queryKey: PREFERENCES_KEY, queryFn: () => loadPreferences(preferenceStore) });
}

/** Returns a preference and its setter. A new value shows at once, and is taken back on failure. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferenceStore, logger } = useServices();
  const queryClient = useQueryClient();
  const preferences = usePreferencesQuery().data ?? DEFAULT_PREFERENCES;

  const { mutate } = useMutation({
    mutationFn: (value: Preferences[Name]) => {
      const updated = { ...preferences, [name]: value };
      queryClient.setQueryData(PREFERENCES_KEY, updated);
      return savePreferences(preferenceStore, updated);
    },
    onError: error => {
      reportFailure(logger, 'Couldn’t save the setting', error);
      return queryClient.invalidateQueries({ queryKey: PREFERENCES_KEY });
    },
  });
  return [preferences[name], mutate];
}
