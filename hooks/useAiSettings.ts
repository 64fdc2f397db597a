// The AI settings, and changes to them.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type AiSettings, type AiSettingsInput, getAiSettings, saveAiSettings } from '../core/ai/aiSettings';
import { useRuntime } from './useRuntime';

const QUERY_KEY = ['aiSettings'];

export function useAiSettings(): AiSettings | undefined {
  const { context } = useRuntime();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getAiSettings(context) }).data;
}

/** The returned function resolves once the query holds the new settings. */
export function useSaveAiSettings(): (input: AiSettingsInput) => Promise<AiSettings> {
  const { context } = useRuntime();
  const queryClient = useQueryClient();
  return async (input) => {
    await saveAiSettings(context, input);
    const settings = await getAiSettings(context);
    queryClient.setQueryData(QUERY_KEY, settings);
    return settings;
  };
}
