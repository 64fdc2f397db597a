// One stored preference as state.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getPreference, type Preferences, setPreference } from '../core/preferences';
import { useRuntime } from './useRuntime';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { context } = useRuntime();
  const queryClient = useQueryClient();
  const queryKey = ['preference', key];
  const readPreference = (): { value: Preferences[Key] } => ({ value: getPreference(context, key) });
  const { data } = useQuery({ queryKey, queryFn: readPreference, initialData: readPreference });
  return [
    data.value,
    (value) => {
      setPreference(context, key, value);
      queryClient.setQueryData(queryKey, { value });
    },
  ];
}
