import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createPlatformSignInAdapter } from './devicePlatformSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));

const mockSignIn = GoogleSignin.signIn as jest.Mock;
const adapter = createPlatformSignInAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  mockSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'token', user: { name: 'Ada Brandt' } } });
});

test('names the server as the audience of the token', async () => {
  await adapter.requestCredential('web-client');

  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-client' });
});

test('returns the identity token and the name', async () => {
  expect(await adapter.requestCredential('web-client')).toEqual({ identityToken: 'token', name: 'Ada Brandt' });
});

test('leaves no Google session on the phone', async () => {
  await adapter.requestCredential('web-client');

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('returns null when the user cancels', async () => {
  mockSignIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await adapter.requestCredential('web-client')).toBeNull();
});
