// The API key's entry in the secure store.
import type { SecretStore } from '../services';

const SECRET_NAME = 'ai-api-key';

export function deleteApiKey(secrets: SecretStore): Promise<void> {
  return secrets.deleteSecret(SECRET_NAME);
}
