import type { ReactElement } from 'react';

import type { PlatformSignInAdapter, SignInButtonProps } from '../../src/adapters/platformSignIn/types';
import { ActionButton } from '../../src/components/common';
import { t } from '../../src/i18n';

export type FakePlatformSignInAdapter = PlatformSignInAdapter;

function FakeAppleButton({ onPress }: SignInButtonProps): ReactElement {
  return <ActionButton variant="inverse" icon="logo-apple" label={t('auth.signIn.apple')} onPress={onPress} />;
}

/** Signs in as one fixed Apple user, with the unsigned token that backend/dev/fake_identity.py accepts. */
export function createFakePlatformSignInAdapter(): FakePlatformSignInAdapter {
  return {
    provider: 'apple',
    Button: FakeAppleButton,
    requestCredential: async (nonce) => ({
      identityToken: JSON.stringify({ subject: 'fake-apple-user', email: 'alex.moreau@example.com', nonce }),
      authorizationCode: 'fake-authorization-code',
      name: 'Alex Moreau',
    }),
  };
}
