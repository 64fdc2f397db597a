// Reads and changes the AI settings that the user sees.
import { commitChange, type CoreContext } from '../context';
import { UserFacingError } from '../errors';
import { AI_PROVIDERS, type AiProvider } from '../models';
import { type AiConfig, deleteSuggestionJobs, readAiConfig, writeAiConfig } from './aiConfig';
import { deleteApiKey, getKeyScope, readRecordedKey, type ScopedKey, writeApiKey } from './keyStore';
import { DEFAULT_MODELS } from './providers';
import { normalizePastedValue, parseApiKey, parseBaseUrl } from './settingsInput';

export interface AiSettings extends AiConfig {
  /** The provider of the stored key. Provider "off" keeps the key; any other provider removes it. */
  keyProvider: AiProvider | null;
  defaultModel: string;
}

/** An omitted field keeps its value where that is still valid. An empty `apiKey` removes the key. */
export type AiSettingsInput = Pick<AiConfig, 'provider'> &
  Partial<Pick<AiConfig, 'model' | 'baseUrl' | 'autoSort'> & { apiKey: string }>;

function getKeyProvider(key: ScopedKey | null): AiProvider | null {
  return key && (AI_PROVIDERS.find((provider) => provider === key.scope) ?? 'custom');
}

function selectKey(input: AiSettingsInput, baseUrl: string, storedKey: ScopedKey | null): ScopedKey | null {
  const apiKey = input.apiKey === undefined ? undefined : parseApiKey(input.apiKey);
  if (apiKey === '') return null;
  if (input.provider === 'off') return storedKey;
  const scope = getKeyScope({ provider: input.provider, baseUrl });
  if (apiKey === undefined) return storedKey?.scope === scope ? storedKey : null;
  if (scope === undefined) throw new UserFacingError('Enter the base URL first.');
  return storedKey?.scope === scope && storedKey.apiKey === apiKey ? storedKey : { scope, apiKey };
}

export function getAiSettings(context: CoreContext): Promise<AiSettings> {
  return context.database.runRead(async (sql) => {
    const config = await readAiConfig(sql);
    const keyProvider = getKeyProvider(await readRecordedKey(context.services.secrets, config));
    return { ...config, keyProvider, defaultModel: DEFAULT_MODELS[config.provider] };
  });
}

/** Sends nothing, and schedules nothing for the items that are already in the queue. */
export function saveAiSettings(context: CoreContext, input: AiSettingsInput): Promise<void> {
  const { secrets } = context.services;
  const { provider } = input;
  return commitChange(context, async (sql) => {
    const storedConfig = await readAiConfig(sql);
    const storedKey = await readRecordedKey(secrets, storedConfig);
    const baseUrl =
      provider === 'custom' ? parseBaseUrl(input.baseUrl ?? storedConfig.baseUrl) : storedConfig.baseUrl;
    const key = selectKey(input, baseUrl, storedKey);
    const isModelValid = ['off', storedConfig.provider, getKeyProvider(storedKey)].includes(provider);
    const newKeyState = key ? 'present' : 'missing';
    await writeAiConfig(sql, {
      provider,
      model: normalizePastedValue(input.model ?? (isModelValid ? storedConfig.model : '')),
      baseUrl,
      autoSort: input.autoSort ?? storedConfig.autoSort,
      keyState: key && key === storedKey ? storedConfig.keyState : newKeyState,
    });
    if (key?.scope !== storedKey?.scope) await deleteSuggestionJobs(sql);
    if (!key) await deleteApiKey(secrets);
    else if (key !== storedKey) await writeApiKey(secrets, key);
  });
}
