import type { HealthStoreAdapter } from '../../src/adapters/healthStore/types';
import type { FakeClockAdapter } from './fakeClock';

export type FakeHealthStoreAdapter = HealthStoreAdapter;

export function createFakeHealthStoreAdapter(clock: FakeClockAdapter): FakeHealthStoreAdapter {
  return {};
}
