import type { Services } from '../../src/services/createServices';
import type { FakeAdapters } from '../fakeAdapters';
import type { Simulator } from '../simulator/simulator';

export interface DevEnvironment {
  adapters: FakeAdapters;
  services: Services;
  simulator: Simulator;
}
