import type { LocationAdapter } from '../../src/adapters/location/types';
import type { FakeClockAdapter } from './fakeClock';

export type FakeLocationAdapter = LocationAdapter;

export function createFakeLocationAdapter(clock: FakeClockAdapter): FakeLocationAdapter {
  return {};
}
