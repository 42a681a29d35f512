import * as SecureStore from 'expo-secure-store';

import type { TokenStorageAdapter } from './types';

const STORAGE_KEY = 'credentials.v1';
// The default, WHEN_UNLOCKED, would block uploads from a locked phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorageAdapter(): TokenStorageAdapter {
  return {
    async loadCredentials() {
      const json = await SecureStore.getItemAsync(STORAGE_KEY, STORE_OPTIONS);
      return json === null ? null : JSON.parse(json);
    },
    saveCredentials: (credentials) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), STORE_OPTIONS),
    deleteCredentials: () => SecureStore.deleteItemAsync(STORAGE_KEY, STORE_OPTIONS),
  };
}
