import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorageAdapter } from '../../src/adapters/tokenStorage/types';

const STORAGE_KEY = 'dev:credentials';

export function createFakeTokenStorageAdapter(): TokenStorageAdapter {
  return {
    loadCredentials: async () => JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null'),
    saveCredentials: (credentials) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
    deleteCredentials: () => AsyncStorage.removeItem(STORAGE_KEY),
  };
}
