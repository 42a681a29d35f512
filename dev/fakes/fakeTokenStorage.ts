import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorageAdapter } from '../../src/adapters/tokenStorage/types';

const CREDENTIALS_KEY = 'dev:credentials';
const SIGN_OUTS_KEY = 'dev:signOuts';

export function createFakeTokenStorageAdapter(): TokenStorageAdapter {
  return {
    loadCredentials: async () => JSON.parse((await AsyncStorage.getItem(CREDENTIALS_KEY)) ?? 'null'),
    saveCredentials: (credentials) => AsyncStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    deleteCredentials: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
    loadSignOuts: async () => JSON.parse((await AsyncStorage.getItem(SIGN_OUTS_KEY)) ?? '[]'),
    saveSignOuts: (signOuts) => AsyncStorage.setItem(SIGN_OUTS_KEY, JSON.stringify(signOuts)),
  };
}
