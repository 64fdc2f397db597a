// Secrets in the keystore, and preferences in MMKV.
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { PreferenceStore, SecretStore } from '../core/services';

export function createSecretStore(): SecretStore {
  // The background task runs while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getSecret: (key) => SecureStore.getItemAsync(key, options),
    setSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteSecret: (key) => SecureStore.deleteItemAsync(key, options),
  };
}

export function createPreferenceStore(): PreferenceStore {
  const storage = createMMKV();
  return {
    getValue: (key) => storage.getString(key) ?? null,
    setValue: (key, value) => storage.set(key, value),
    clearValues: () => storage.clearAll(),
  };
}
