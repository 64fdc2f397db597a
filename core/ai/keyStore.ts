// The API key's entry in the secure store. The entry names the key's scope, so that no other host can receive it.
import type { SecretStore } from '../services';

const SECRET_NAME = 'ai-api-key';

/** Neither field contains whitespace. */
export interface ScopedKey {
  /** The provider's id, or the origin of a custom base URL. */
  scope: string;
  apiKey: string;
}

export async function readApiKey(secrets: SecretStore): Promise<ScopedKey | null> {
  const [scope, apiKey] = (await secrets.getSecret(SECRET_NAME))?.split(' ') ?? [];
  return scope && apiKey ? { scope, apiKey } : null;
}

export function writeApiKey(secrets: SecretStore, { scope, apiKey }: ScopedKey): Promise<void> {
  return secrets.setSecret(SECRET_NAME, `${scope} ${apiKey}`);
}

export function deleteApiKey(secrets: SecretStore): Promise<void> {
  return secrets.deleteSecret(SECRET_NAME);
}
