import type { PlatformSignInAdapter } from '../../src/adapters/platformSignIn/types';

export type FakePlatformSignInAdapter = PlatformSignInAdapter;

/** Signs in as one fixed Apple user, with the unsigned token that backend/dev/fake_identity.py accepts. */
export function createFakePlatformSignInAdapter(): FakePlatformSignInAdapter {
  return {
    provider: 'apple',
    requestCredential: async (nonce) => ({
      identityToken: JSON.stringify({ subject: 'fake-apple-user', email: 'alex.moreau@example.com', nonce }),
      authorizationCode: 'fake-authorization-code',
      name: 'Alex Moreau',
    }),
  };
}
