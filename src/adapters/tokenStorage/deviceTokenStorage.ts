import * as SecureStore from 'expo-secure-store';

import type { TokenStorageAdapter } from './types';

const CREDENTIALS_KEY = 'credentials.v1';
const SIGN_OUTS_KEY = 'signOuts.v1';
// The default, WHEN_UNLOCKED, would block uploads from a locked phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorageAdapter(): TokenStorageAdapter {
  return {
    async loadCredentials() {
      const json = await SecureStore.getItemAsync(CREDENTIALS_KEY, STORE_OPTIONS);
      return json === null ? null : JSON.parse(json);
    },
    saveCredentials: (credentials) =>
      SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), STORE_OPTIONS),
    deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, STORE_OPTIONS),
    loadSignOuts: async () => JSON.parse((await SecureStore.getItemAsync(SIGN_OUTS_KEY, STORE_OPTIONS)) ?? '[]'),
    saveSignOuts: (signOuts) => SecureStore.setItemAsync(SIGN_OUTS_KEY, JSON.stringify(signOuts), STORE_OPTIONS),
  };
}
