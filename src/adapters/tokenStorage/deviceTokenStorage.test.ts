import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createTokenStorageAdapter } from './deviceTokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const adapter = createTokenStorageAdapter();

test('stores credentials so that a locked phone can read them', async () => {
  await adapter.saveCredentials({ token: 'token-1', userId: 'user-1' });

  expect(setItemAsync).toHaveBeenCalledWith('credentials.v1', '{"token":"token-1","userId":"user-1"}', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('loads stored credentials', async () => {
  jest.mocked(getItemAsync).mockResolvedValue('{"token":"token-1","userId":"user-1"}');

  expect(await adapter.loadCredentials()).toEqual({ token: 'token-1', userId: 'user-1' });
});

test('loads null from an empty store', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);

  expect(await adapter.loadCredentials()).toBeNull();
});

test('loads no sign-outs from an empty store', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);

  expect(await adapter.loadSignOuts()).toEqual([]);
});
