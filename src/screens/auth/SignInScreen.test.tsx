import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { createAccountEnvironment, getRequestBodies, submitSignIn } from '../../../tests/accountEnvironment';
import { buildProfile } from '../../../tests/builders';
import { pressButton, renderApp } from '../../../tests/renderApp';
import { runDistance, startRun } from '../../../tests/runner';
import type { TestEnvironment } from '../../../tests/testEnvironment';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createAccountEnvironment();
});

describe('after a 401 in mid-run', () => {
  beforeEach(async () => {
    await environment.services.session.startSession({ token: 'revoked', user: buildProfile() });
    environment.api.addRoute('POST', '/runs', () => {
      throw new ApiRefusal(401, 'unauthenticated');
    });
    await startRun(environment);
    await renderApp(environment);
    await act(() => runDistance(environment, 300));
  });

  test('says that recording continues', async () => {
    expect(await screen.findByText('Your run is still recording')).toBeVisible();
  });

  test('stops location without signing in', async () => {
    await pressButton('Stop recording');
    await pressButton('Finish run');

    await waitFor(() => expect(environment.adapters.location.store.getState().isRegistered).toBe(false));
  });
});

describe('password', () => {
  beforeEach(() => renderApp(environment));

  test('opens the tabs, ignoring spaces around the address', async () => {
    await submitSignIn(' ada@example.com ');

    expect(await screen.findByRole('tab', { name: 'Races' })).toBeVisible();
  });

  test('stores the token in the secure store', async () => {
    await submitSignIn();
    await screen.findByRole('tab', { name: 'Races' });

    const credentials = await environment.adapters.tokenStorage.loadCredentials();
    expect(credentials).toEqual({ token: 'token-user-1', userId: 'user-1' });
  });

  test('refuses an incomplete address without a request', async () => {
    await submitSignIn('ada@example');

    expect(await screen.findByText('Enter a full e-mail address.')).toBeVisible();
    expect(getRequestBodies(environment, '/auth/login')).toEqual([]);
  });

  test('explains a wrong password', async () => {
    await submitSignIn('ada@example.com', 'wrong');

    expect(await screen.findByText('That e-mail and password don’t match.')).toBeVisible();
  });

  test('keeps the typed text while offline', async () => {
    environment.adapters.connectivity.setOnline(false);

    await submitSignIn();

    expect(await screen.findByText('Check your connection and try again.')).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  test('can be shown', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('platform account', () => {
  test('signs in with Apple, using the nonce of the server', async () => {
    await renderApp(environment);

    await pressButton('Continue with Apple');

    expect(await screen.findByRole('tab', { name: 'Races' })).toBeVisible();
    expect(getRequestBodies(environment, '/auth/apple')).toMatchObject([
      { identityToken: expect.stringContaining('nonce-1') },
    ]);
  });

  test('shows no button for a provider that is not configured', async () => {
    environment.api.addRoute('GET', '/auth/providers', () => [{ provider: 'google', clientId: 'google-client' }]);
    await renderApp(environment);

    await pressButton('Show password');

    expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
  });

  test('shows no error when the user cancels', async () => {
    environment.adapters.platformSignIn.requestCredential = async () => null;
    await renderApp(environment);

    await pressButton('Continue with Apple');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('sends the name from the first authorization on a retry', async () => {
    const names = ['Ada Brandt'];
    environment.adapters.platformSignIn.requestCredential = async () => ({
      identityToken: 'token',
      authorizationCode: 'code',
      name: names.pop() ?? null,
    });
    environment.api.addRoute('POST', '/auth/apple', () => {
      throw new ApiRefusal(503, 'identity_unavailable');
    });
    await renderApp(environment);
    await pressButton('Continue with Apple');
    await screen.findByText('Couldn’t sign you in');

    await pressButton('Continue with Apple');

    expect(getRequestBodies(environment, '/auth/apple')[1]).toMatchObject({ displayName: 'Ada Brandt' });
  });

  test('asks for a code when Google does not vouch for the address', async () => {
    environment.adapters.platformSignIn = {
      provider: 'google',
      requestCredential: async () => ({ identityToken: 'token', name: null }),
    };
    environment.api.addRoute('POST', '/auth/google', () => ({ verificationId: 'link', email: 'ada@example.com' }));
    await renderApp(environment);

    await pressButton('Continue with Google');

    expect(await screen.findByText('Check your e-mail')).toBeVisible();
  });
});
