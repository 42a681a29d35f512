import type { HealthStoreAdapter } from './types';

export function createHealthStoreAdapter(): HealthStoreAdapter {
  return {};
}
