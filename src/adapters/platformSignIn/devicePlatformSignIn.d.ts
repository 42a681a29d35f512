import type { PlatformSignInAdapter } from './types';

/** The bundler resolves devicePlatformSignIn.ios.ts or devicePlatformSignIn.android.ts. */
export function createPlatformSignInAdapter(): PlatformSignInAdapter;
