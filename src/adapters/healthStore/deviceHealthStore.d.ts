import type { HealthStoreAdapter } from './types';

/** The bundler resolves deviceHealthStore.ios.ts or deviceHealthStore.android.ts. */
export function createHealthStoreAdapter(): HealthStoreAdapter;
