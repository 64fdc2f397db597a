// The one row of ai_config. It holds the key's state, never the key.
import type { SqlSession } from '../db/database';
import type { AiProvider } from '../models';

export interface AiConfig {
  provider: AiProvider;
  /** Empty for the provider's default. */
  model: string;
  baseUrl: string;
  autoSort: boolean;
  keyState: 'missing' | 'present' | 'rejected';
}

export async function readAiConfig(sql: SqlSession): Promise<AiConfig> {
  const row = await sql.queryRow<Omit<AiConfig, 'autoSort'> & { autoSort: number }>(
    `SELECT provider, model, ifnull(base_url, '') AS baseUrl, auto_sort AS autoSort, key_state AS keyState FROM ai_config`,
  );
  if (!row) throw new Error('Table ai_config has no row');
  return { ...row, autoSort: row.autoSort === 1 };
}

/** Also drops the answers that are in flight. */
export function deleteSuggestionJobs(sql: SqlSession): Promise<void> {
  return sql.runStatement(`DELETE FROM job WHERE type = 'suggest'`);
}

/** Without a usable key, auto-sort is off and no request stays scheduled. */
export async function writeAiConfig(sql: SqlSession, config: AiConfig): Promise<void> {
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
