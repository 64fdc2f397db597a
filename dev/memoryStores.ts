// Secrets and preferences that last as long as the process.
import type { PreferenceStore, SecretStore } from '../core/services';

export function createMemorySecrets(): SecretStore {
  const secrets = new Map<string, string>();
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}

export function createMemoryPreferences(): PreferenceStore {
  const values = new Map<string, string>();
  return {
    getValue: (key) => values.get(key) ?? null,
    setValue: (key, value) => void values.set(key, value),
    clearValues: () => values.clear(),
  };
}
