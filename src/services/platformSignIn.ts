/** Exchanges an Apple or Google credential for a session. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppleSignInAdapter, GoogleSignInAdapter, PlatformSignInAdapter } from '../adapters/platformSignIn/types';
import {
  createAppleNonce,
  type PendingVerification,
  type SignInResult,
  signInWithApple,
  signInWithGoogle,
} from '../api/generated';
import { zSignUp } from '../api/generated/zod.gen';

const APPLE_NAME_STORAGE_KEY = 'appleSignInName';

/** Null means that the user cancelled. A PendingVerification asks for an e-mailed code first. */
type PlatformSignInOutcome = SignInResult | PendingVerification | null;

/** A name that the server would refuse is omitted, so that it cannot block the sign-in. */
function parseDisplayName(name: string | null): string | undefined {
  return zSignUp.shape.displayName.safeParse(name?.trim()).data;
}

async function authenticateWithApple(adapter: AppleSignInAdapter): Promise<PlatformSignInOutcome> {
  const { nonce } = (await createAppleNonce()).data;
  const credential = await adapter.requestCredential(nonce);
  if (!credential) return null;

  const { name, ...tokens } = credential;
  // Apple does not repeat the name on a retry, so it is stored until the server has it.
  if (name) await AsyncStorage.setItem(APPLE_NAME_STORAGE_KEY, name);
  const displayName = parseDisplayName(await AsyncStorage.getItem(APPLE_NAME_STORAGE_KEY));
  const { data: result } = await signInWithApple({ body: { ...tokens, displayName } });
  await AsyncStorage.removeItem(APPLE_NAME_STORAGE_KEY);
  return result;
}

async function authenticateWithGoogle(adapter: GoogleSignInAdapter, clientId: string): Promise<PlatformSignInOutcome> {
  const credential = await adapter.requestCredential(clientId);
  if (!credential) return null;

  const body = { identityToken: credential.identityToken, displayName: parseDisplayName(credential.name) };
  return (await signInWithGoogle({ body })).data;
}

export function authenticateWithPlatform(
  adapter: PlatformSignInAdapter,
  clientId: string,
): Promise<PlatformSignInOutcome> {
  return adapter.provider === 'apple' ? authenticateWithApple(adapter) : authenticateWithGoogle(adapter, clientId);
}
