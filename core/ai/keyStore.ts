// The API key's entry in the secure store. The entry names the key's scope, so that no other host can receive it.
import type { SecretStore } from '../services';
import { parseWebUrl } from '../text/urls';
import type { AiConfig } from './aiConfig';

const SECRET_NAME = 'ai-api-key';

/** Neither field contains whitespace. */
export interface ScopedKey {
  /** The provider's id, or the origin of a custom base URL. */
  scope: string;
  apiKey: string;
}

export function getKeyScope({
  provider,
  baseUrl,
}: Pick<AiConfig, 'provider' | 'baseUrl'>): string | undefined {
  return provider === 'custom' ? parseWebUrl(baseUrl)?.origin : provider;
}

export async function readApiKey(secrets: SecretStore): Promise<ScopedKey | null> {
  const [scope, apiKey] = (await secrets.getSecret(SECRET_NAME))?.split(' ') ?? [];
  return scope && apiKey ? { scope, apiKey } : null;
}

/** The iOS keychain outlives an uninstall, so a key that `config` does not record is ignored. */
export async function readRecordedKey(secrets: SecretStore, config: AiConfig): Promise<ScopedKey | null> {
  return config.keyState === 'missing' ? null : readApiKey(secrets);
}

export function writeApiKey(secrets: SecretStore, { scope, apiKey }: ScopedKey): Promise<void> {
  return secrets.setSecret(SECRET_NAME, `${scope} ${apiKey}`);
}

export function deleteApiKey(secrets: SecretStore): Promise<void> {
  return secrets.deleteSecret(SECRET_NAME);
}
