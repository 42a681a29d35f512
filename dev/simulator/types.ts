import type { HealthCondition } from '../fakes/fakeHealthStore';
import type { GpsQuality, LocationPermission } from '../fakes/fakeLocation';

export type RunnerSpeed = 'still' | 'normal' | 'fast';

export interface Conditions {
  speed: RunnerSpeed;
  gpsQuality: GpsQuality;
  permission: LocationPermission;
  areNotificationsAllowed: boolean;
  isOnline: boolean;
  healthCondition: HealthCondition;
}

export interface SimulatorControls {
  setConditions(conditions: Partial<Conditions>): void;
  /** Covers `distanceM` at once, or less if the finish line comes first. It moves a paused runner too. */
  runDistance(distanceM: number, paceSPerKm: number): Promise<void>;
  /** Lets `durationS` pass at once while the runner stands still. */
  advanceTime(durationS: number): Promise<void>;
}

declare global {
  /** Set by the dev entry, for the browser tests. */
  var simulator: SimulatorControls;
}
