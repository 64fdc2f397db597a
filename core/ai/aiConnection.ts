// Combines the configuration and the key into a connection, and keeps the recorded key state current.
import { commitChange, type CoreContext } from '../context';
import type { SqlSession } from '../db/database';
import { readAiConfig, writeAiConfig } from './aiConfig';
import { deleteApiKey, getKeyScope, readRecordedKey } from './keyStore';
import { type AiConnection, DEFAULT_MODELS } from './providers';

/** Null unless a provider, its key and a model are set. The key can be a rejected one. */
export async function readAiConnection(context: CoreContext, sql: SqlSession): Promise<AiConnection | null> {
  const config = await readAiConfig(sql);
  const { provider, baseUrl } = config;
  const model = config.model || DEFAULT_MODELS[provider];
  if (provider === 'off' || model === '') return null;
  const key = await readRecordedKey(context.services.secrets, config);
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

/** Records whether the provider accepted the key of `connection`, unless that key was replaced meanwhile. */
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
    const key = await readRecordedKey(context.services.secrets, config);
    if (key && (config.provider === 'off' || key.scope === getKeyScope(config))) return false;
    await deleteApiKey(context.services.secrets);
    if (config.keyState === 'missing') return false;
    await writeAiConfig(sql, { ...config, keyState: 'missing' });
    return true;
  });
  if (isChanged) context.events.emitEvent({ type: 'changed' });
}
