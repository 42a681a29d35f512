import type { ComponentType } from 'react';

export interface SignInButtonProps {
  onPress: () => void;
}

interface PlatformCredential {
  identityToken: string;
  name: string | null;
}

export interface AppleSignInAdapter {
  provider: 'apple';
  /** The system's button. Apple's guidelines allow no other logo artwork. */
  Button: ComponentType<SignInButtonProps>;
  /** Resolves to null if the user cancels. Apple gives the name on the first authorization only. */
  requestCredential(nonce: string): Promise<(PlatformCredential & { authorizationCode: string }) | null>;
}

export interface GoogleSignInAdapter {
  provider: 'google';
  /** Resolves to null if the user cancels. `clientId` is the server's OAuth client, the token's audience. */
  requestCredential(clientId: string): Promise<PlatformCredential | null>;
}

export type PlatformSignInAdapter = AppleSignInAdapter | GoogleSignInAdapter;
