// Reads and changes the AI settings. The row in ai_config holds the key's state, never the key.
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { UserFacingError } from '../errors';
import { AI_PROVIDERS, type AiProvider } from '../models';
import { parseWebUrl } from '../text/urls';
import { deleteApiKey, readApiKey, type ScopedKey, writeApiKey } from './keyStore';
import { type AiConnection, DEFAULT_MODELS } from './providers';
import { cleanPastedValue, parseApiKey, parseBaseUrl } from './settingsInput';

interface AiConfig {
  provider: AiProvider;
  /** Empty for the provider's default. */
  model: string;
  baseUrl: string;
  autoSort: boolean;
  keyState: 'missing' | 'present' | 'rejected';
}

export interface AiSettings extends AiConfig {
  /** The provider of the stored key. Provider "off" keeps the key; any other provider removes it. */
  keyProvider: AiProvider | null;
  defaultModel: string;
}

/** An omitted field keeps its value where that is still valid. An empty `apiKey` removes the key. */
export type AiSettingsInput = Pick<AiConfig, 'provider'> &
  Partial<Pick<AiConfig, 'model' | 'baseUrl' | 'autoSort'> & { apiKey: string }>;

export async function readAiConfig(sql: SqlSession): Promise<AiConfig> {
  const row = await sql.queryRow<Omit<AiConfig, 'autoSort'> & { autoSort: number }>(
    `SELECT provider, model, ifnull(base_url, '') AS baseUrl, auto_sort AS autoSort, key_state AS keyState FROM ai_config`,
  );
  if (!row) throw new Error('Table ai_config has no row');
  return { ...row, autoSort: row.autoSort === 1 };
}

/** Also drops the answers that are in flight. */
function deleteSuggestionJobs(sql: SqlSession): Promise<void> {
  return sql.runStatement(`DELETE FROM job WHERE type = 'suggest'`);
}

/** Without a usable key, auto-sort is off and no request stays scheduled. */
async function writeAiConfig(sql: SqlSession, config: AiConfig): Promise<void> {
  const hasUsableKey = config.keyState === 'present';
  await sql.runStatement(
    'UPDATE ai_config SET provider = ?, model = ?, base_url = ?, auto_sort = ?, key_state = ?',
    config.provider,
    config.model,
    config.baseUrl || null,
    Number(config.autoSort && hasUsableKey),
    config.keyState,
  );
  if (config.provider === 'off' || !hasUsableKey) await deleteSuggestionJobs(sql);
}

function getKeyScope({ provider, baseUrl }: Pick<AiConfig, 'provider' | 'baseUrl'>): string | undefined {
  return provider === 'custom' ? parseWebUrl(baseUrl)?.origin : provider;
}

function getKeyProvider(key: ScopedKey | null): AiProvider | null {
  return key && (AI_PROVIDERS.find((provider) => provider === key.scope) ?? 'custom');
}

/** The iOS keychain outlives an uninstall, so a key that this database does not record is ignored. */
async function readRecordedKey({ services }: CoreContext, config: AiConfig): Promise<ScopedKey | null> {
  return config.keyState === 'missing' ? null : readApiKey(services.secrets);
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
    const keyProvider = getKeyProvider(await readRecordedKey(context, config));
    return { ...config, keyProvider, defaultModel: DEFAULT_MODELS[config.provider] };
  });
}

/** Sends nothing, and schedules nothing for the items that are already in the queue. */
export function saveAiSettings(context: CoreContext, input: AiSettingsInput): Promise<void> {
  const { secrets } = context.services;
  const { provider } = input;
  return commitChange(context, async (sql) => {
    const stored = await readAiConfig(sql);
    const storedKey = await readRecordedKey(context, stored);
    const baseUrl = provider === 'custom' ? parseBaseUrl(input.baseUrl ?? stored.baseUrl) : stored.baseUrl;
    const key = selectKey(input, baseUrl, storedKey);
    const isModelValid = ['off', stored.provider, getKeyProvider(storedKey)].includes(provider);
    const newKeyState = key ? 'present' : 'missing';
    await writeAiConfig(sql, {
      provider,
      model: cleanPastedValue(input.model ?? (isModelValid ? stored.model : '')),
      baseUrl,
      autoSort: input.autoSort ?? stored.autoSort,
      keyState: key && key === storedKey ? stored.keyState : newKeyState,
    });
    if (key?.scope !== storedKey?.scope) await deleteSuggestionJobs(sql);
    if (!key) await deleteApiKey(secrets);
    else if (key !== storedKey) await writeApiKey(secrets, key);
  });
}

/** Null unless a provider, its key and a model are set. The key can be a rejected one. */
export async function readAiConnection(context: CoreContext, sql: SqlSession): Promise<AiConnection | null> {
  const config = await readAiConfig(sql);
  const { provider, baseUrl } = config;
  const model = config.model || DEFAULT_MODELS[provider];
  if (provider === 'off' || model === '') return null;
  const key = await readRecordedKey(context, config);
  return key && key.scope === getKeyScope(config) ? { provider, model, baseUrl, apiKey: key.apiKey } : null;
}

/** False once AI was switched off, or the key or its scope differs from that of `connection`. */
export async function isKeyCurrent(
  context: CoreContext,
  sql: SqlSession,
  connection: AiConnection,
): Promise<boolean> {
  const current = await readAiConnection(context, sql);
  return current?.apiKey === connection.apiKey && getKeyScope(current) === getKeyScope(connection);
}

/** Records a provider's verdict on the key of `connection`, unless that key was replaced meanwhile. */
export function recordKeyState(
  context: CoreContext,
  connection: AiConnection,
  keyState: 'present' | 'rejected',
): Promise<void> {
  return commitChange(context, async (sql) => {
    if (await isKeyCurrent(context, sql, connection))
      await writeAiConfig(sql, { ...(await readAiConfig(sql)), keyState });
  });
}

/**
 * Call once per start. It removes a key that outlived an uninstall, and records the absence of a key that a
 * transfer to another phone left behind.
 */
export async function reconcileApiKey(context: CoreContext): Promise<void> {
  const isChanged = await context.database.runWrite(async (sql) => {
    const config = await readAiConfig(sql);
    const key = await readRecordedKey(context, config);
    if (key && (config.provider === 'off' || key.scope === getKeyScope(config))) return false;
    await deleteApiKey(context.services.secrets);
    if (config.keyState === 'missing') return false;
    await writeAiConfig(sql, { ...config, keyState: 'missing' });
    return true;
  });
  if (isChanged) context.events.emitEvent({ type: 'changed' });
}
