import type { PlatformSignInAdapter } from '../../src/adapters/platformSignIn/types';

export type FakePlatformSignInAdapter = PlatformSignInAdapter;

export function createFakePlatformSignInAdapter(): FakePlatformSignInAdapter {
  return {};
}
