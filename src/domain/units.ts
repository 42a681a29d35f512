import type { Units } from '../api/generated';

export const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

/** Absorbs floating-point error, so that a sum of 4999.9999999 m counts as 5 km. */
export const DISTANCE_TOLERANCE_M = 0.001;

const MIN_PACE_DISTANCE_M = 50;

/** Returns null below MIN_PACE_DISTANCE_M, where GPS error dominates the result. */
export function calculatePaceSPerKm(timeS: number, distanceM: number): number | null {
  return distanceM < MIN_PACE_DISTANCE_M ? null : (timeS * METERS_PER_UNIT.km) / distanceM;
}

/** Converts seconds per kilometer to seconds per unit. */
export function convertPace(paceSPerKm: number, units: Units): number {
  return (paceSPerKm * METERS_PER_UNIT[units]) / METERS_PER_UNIT.km;
}
