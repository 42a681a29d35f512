import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';

import { AppleButton } from './AppleButton';
import type { PlatformSignInAdapter } from './types';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export function createPlatformSignInAdapter(): PlatformSignInAdapter {
  return {
    provider: 'apple',
    Button: AppleButton,
    async requestCredential(nonce) {
      try {
        const { identityToken, authorizationCode, fullName } = await signInAsync({
          nonce,
          requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        });
        if (!identityToken || !authorizationCode) throw new Error('identityToken or authorizationCode is missing');
        return { identityToken, authorizationCode, name: (fullName && formatFullName(fullName)) || null };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
  };
}
