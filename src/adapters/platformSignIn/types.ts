export type PlatformSignInAdapter = object;
