// Preferences and secrets in localStorage. Unlike a phone's keystore, it is not encrypted.
import type { PreferenceStore, SecretStore } from '../../core/services';

const PREFERENCE_PREFIX = 'preference:';
const SECRET_PREFIX = 'secret:';

export function createLocalPreferences(): PreferenceStore {
  return {
    getValue: (key) => localStorage.getItem(PREFERENCE_PREFIX + key),
    setValue: (key, value) => localStorage.setItem(PREFERENCE_PREFIX + key, value),
    clearValues() {
      for (const key of Object.keys(localStorage))
        if (key.startsWith(PREFERENCE_PREFIX)) localStorage.removeItem(key);
    },
  };
}

export function createLocalSecrets(): SecretStore {
  return {
    getSecret: async (key) => localStorage.getItem(SECRET_PREFIX + key),
    setSecret: async (key, value) => localStorage.setItem(SECRET_PREFIX + key, value),
    deleteSecret: async (key) => localStorage.removeItem(SECRET_PREFIX + key),
  };
}
