import type { PlatformSignInAdapter } from './types';

export function createPlatformSignInAdapter(): PlatformSignInAdapter {
  return {};
}
