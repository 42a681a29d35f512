import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiRefusal } from '../../dev/inMemoryApi/inMemoryApi';
import { createAccountEnvironment, createSignedInEnvironment } from '../../tests/accountEnvironment';
import { buildProfile } from '../../tests/builders';
import { flushPromises, startRun } from '../../tests/runner';
import type { TestEnvironment } from '../../tests/testEnvironment';
import { buildProfileQuery } from '../api/profileQuery';
import { giveLocationConsent, shareAccountData } from './account';

const OTHER_SIGN_IN = { token: 'token-user-2', user: buildProfile({ id: 'user-2', displayName: 'Nora Vasik' }) };

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
  await flushPromises();
});

async function switchAccount() {
  await environment.services.session.endSession();
  await environment.services.session.startSession(OTHER_SIGN_IN);
}

async function listStorageKeys(prefix: string) {
  await flushPromises();
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

describe('a response that arrives after another account has signed in', () => {
  test('does not replace the profile', async () => {
    environment.api.addRoute('PUT', '/me/consent', () => switchAccount().then(() => buildProfile()));

    await expect(giveLocationConsent(environment.services, 'user-1')).rejects.toThrow('canceled');

    expect(environment.services.queryClient.getQueryData(buildProfileQuery().queryKey)?.id).toBe('user-2');
  });

  test('does not share the export', async () => {
    environment.api.addRoute('GET', '/me/export', () => switchAccount().then(() => '{"runs":[]}'));

    await expect(shareAccountData(environment.services)).rejects.toThrow('canceled');

    expect(environment.adapters.sharing.textFiles).toEqual([]);
  });
});

describe('only the signed-in account has a stored cache', () => {
  test('when a sign-in replaces a session', async () => {
    await environment.services.session.startSession(OTHER_SIGN_IN);

    expect(await listStorageKeys('queries:')).toEqual(['queries:user-2']);
  });

  test('when the previous token could not be deleted', async () => {
    environment.adapters.tokenStorage.deleteCredentials = () => Promise.reject(new Error('Keychain is locked'));
    await expect(environment.services.session.endSession()).rejects.toThrow('Keychain is locked');

    await environment.services.session.startSession(OTHER_SIGN_IN);

    expect(await listStorageKeys('queries:')).toEqual(['queries:user-2']);
  });

  test('when a sign-in overlaps a sign-out', async () => {
    const { session } = environment.services;

    await Promise.all([session.endSession(), session.startSession(OTHER_SIGN_IN)]);

    expect(await listStorageKeys('queries:')).toEqual(['queries:user-2']);
  });

  test('when the process died in the middle of a sign-out', async () => {
    await environment.adapters.tokenStorage.deleteCredentials();
    const relaunched = await createAccountEnvironment();

    await relaunched.services.session.restoreSession();

    expect(await listStorageKeys('queries:')).toEqual([]);
  });
});

test('ending the session empties the query cache in memory', async () => {
  await environment.services.session.endSession();

  expect(environment.services.queryClient.getQueryCache().getAll()).toEqual([]);
});

describe('a 401 response', () => {
  async function receiveRefusal(code: string) {
    environment.api.addRoute('GET', '/me', () => {
      throw new ApiRefusal(401, code);
    });
    await environment.services.queryClient.prefetchQuery({ ...buildProfileQuery(), staleTime: 0 });
    await flushPromises();
  }

  test('deletes the export file', async () => {
    await shareAccountData(environment.services);

    await receiveRefusal('unauthenticated');

    expect(environment.adapters.sharing.textFiles).toEqual([]);
  });

  test('keeps the run of an account that still exists', async () => {
    await startRun(environment);

    await receiveRefusal('unauthenticated');

    expect(await listStorageKeys('run')).not.toEqual([]);
  });

  test('deletes everything of an account that was deleted on another phone', async () => {
    await startRun(environment);

    await receiveRefusal('account_deleted');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
