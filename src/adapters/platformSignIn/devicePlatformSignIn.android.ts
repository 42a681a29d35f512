import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { PlatformSignInAdapter } from './types';

export function createPlatformSignInAdapter(): PlatformSignInAdapter {
  return {
    provider: 'google',
    async requestCredential(clientId) {
      // Google returns an identity token only when webClientId is set.
      GoogleSignin.configure({ webClientId: clientId });
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;

      // Otherwise the library keeps the account on the phone, and skips the account chooser next time.
      await GoogleSignin.signOut();
      const { idToken, user } = response.data;
      if (!idToken) throw new Error('idToken is missing');
      return { identityToken: idToken, name: user.name };
    },
  };
}
