import { act } from '@testing-library/react-native';

import { ApiRefusal } from '../../dev/inMemoryApi/inMemoryApi';
import { createAccountEnvironment, createSignedInEnvironment, getRequestBodies } from '../../tests/accountEnvironment';
import { buildProfile } from '../../tests/builders';
import { renderApp } from '../../tests/renderApp';
import { advanceClock, flushPromises, runDistance, startRun } from '../../tests/runner';
import { createTestEnvironment, type TestEnvironment } from '../../tests/testEnvironment';
import { buildProfileQuery } from '../api/profileQuery';
import { giveLocationConsent, signOutUser, withdrawLocationConsent } from './account';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createSignedInEnvironment();
});

function getCachedProfile({ services }: TestEnvironment) {
  return services.queryClient.ensureQueryData(buildProfileQuery());
}

describe('a withdrawal made offline in mid-run', () => {
  beforeEach(async () => {
    environment.adapters.connectivity.setOnline(false);
    await startRun(environment);
    await runDistance(environment, 100);
    await withdrawLocationConsent(environment.services, 'user-1');
  });

  test('keeps what was recorded', () => {
    expect(environment.services.runStore.getState().unsentRuns).toMatchObject([{ summary: { movingTimeS: 30 } }]);
  });

  test('blocks a new run', async () => {
    const profile = await getCachedProfile(environment);

    await expect(startRun(environment, { kind: 'free' }, profile)).rejects.toThrow('requires consent');
  });

  test('holds after a relaunch', async () => {
    const relaunched = await createAccountEnvironment();

    await relaunched.services.session.restoreSession();

    expect((await getCachedProfile(relaunched)).consentAt).toBeNull();
  });

  test('holds after signing in again', async () => {
    await environment.services.session.endSession();

    await environment.services.session.startSession({ token: 'token-2', user: buildProfile() });

    expect((await getCachedProfile(environment)).consentAt).toBeNull();
  });

  test('holds while the server answers with the old consent', async () => {
    environment.adapters.connectivity.setOnline(true);
    environment.api.addRoute('POST', '/me/consent/withdraw', () => {
      throw new ApiRefusal(503, 'unavailable');
    });

    await environment.services.queryClient.prefetchQuery(buildProfileQuery());

    expect((await getCachedProfile(environment)).consentAt).toBeNull();
  });

  test('reaches the server on reconnection, with its own time', async () => {
    await advanceClock(environment, 60);
    await renderApp(environment, 'Home', { screen: 'Profile' });

    await act(async () => {
      environment.adapters.connectivity.setOnline(true);
      await flushPromises();
    });

    expect(getRequestBodies(environment, '/me/consent/withdraw')).toEqual([
      { withdrawnAt: '2026-10-10T08:10:30.000Z' },
    ]);
  });

  test('does not undo a consent that is given afterwards', async () => {
    environment.adapters.connectivity.setOnline(true);
    await giveLocationConsent(environment.services, 'user-1');

    const profile = await environment.services.queryClient.fetchQuery({ ...buildProfileQuery(), staleTime: 0 });

    expect(profile.consentAt).toBe('2026-10-10T08:10:00Z');
  });
});

describe('signOutUser', () => {
  test('stops location', async () => {
    await startRun(environment);

    await signOutUser(environment.services);

    expect(environment.adapters.location.store.getState().isRegistered).toBe(false);
  });
});

describe('a sign-out made offline', () => {
  function recordRevokedTokens({ api }: TestEnvironment) {
    const tokens: unknown[] = [];
    api.addRoute('POST', '/auth/logout', ({ token }) => void tokens.push(token));
    return tokens;
  }

  async function restoreConnection() {
    environment.adapters.connectivity.setOnline(true);
    await flushPromises();
  }

  beforeEach(async () => {
    environment.adapters.connectivity.setOnline(false);
    await withdrawLocationConsent(environment.services, 'user-1');
    await signOutUser(environment.services);
    await flushPromises();
  });

  test('deletes the credentials at once', async () => {
    expect(await environment.adapters.tokenStorage.loadCredentials()).toBeNull();
  });

  test('revokes its own token on reconnection, after another account has signed in', async () => {
    const revokedTokens = recordRevokedTokens(environment);
    await environment.services.session.startSession({ token: 'token-user-2', user: buildProfile({ id: 'user-2' }) });

    await restoreConnection();

    expect(revokedTokens).toEqual(['token-user-1']);
  });

  test('revokes the token after a relaunch', async () => {
    const revokedTokens = recordRevokedTokens(await createTestEnvironment(null));

    await flushPromises();

    expect(revokedTokens).toEqual(['token-user-1']);
  });

  test('delivers a pending withdrawal before the revocation', async () => {
    await restoreConnection();

    expect(environment.api.requests.map(({ path }) => path)).toEqual(['/me/consent/withdraw', '/auth/logout']);
  });

  test('keeps no copy of the revoked token', async () => {
    await restoreConnection();

    expect(await environment.adapters.tokenStorage.loadSignOuts()).toEqual([]);
  });
});
