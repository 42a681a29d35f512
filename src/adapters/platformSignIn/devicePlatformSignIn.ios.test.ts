import { signInAsync } from 'expo-apple-authentication';

import { createPlatformSignInAdapter } from './devicePlatformSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: ({ givenName }: { givenName: string | null }) => givenName ?? '',
}));

const mockSignIn = signInAsync as jest.Mock;
const TOKENS = { identityToken: 'token', authorizationCode: 'code' };
const adapter = createPlatformSignInAdapter();

test('passes the nonce to Apple unchanged', async () => {
  mockSignIn.mockResolvedValue({ ...TOKENS, fullName: null });

  await adapter.requestCredential('nonce-1');

  expect(mockSignIn).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
});

test.each(['Ada', null])('returns both tokens and the name %p', async (name) => {
  mockSignIn.mockResolvedValue({ ...TOKENS, fullName: { givenName: name } });

  expect(await adapter.requestCredential('nonce-1')).toEqual({ ...TOKENS, name });
});

test('returns null when the user cancels', async () => {
  mockSignIn.mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await adapter.requestCredential('nonce-1')).toBeNull();
});

test('propagates any other failure', async () => {
  mockSignIn.mockRejectedValue(Object.assign(new Error('Failed'), { code: 'ERR_REQUEST_FAILED' }));

  await expect(adapter.requestCredential('nonce-1')).rejects.toThrow('Failed');
});
