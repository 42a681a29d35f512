import type { Units } from '../api/generated';
import { formatDistanceValue } from './format';
import { METERS_PER_UNIT } from './units';

export const SMALL_UNITS = {
  km: { unit: 'm', metersPerUnit: 1, maxDistanceM: 999 },
  mi: { unit: 'ft', metersPerUnit: 0.3048, maxDistanceM: METERS_PER_UNIT.mi / 10 },
};

/** Formats a distance still to cover. A short one is in meters or feet, rounded up so that it never reads 0 early. */
export function formatNearDistanceParts(distanceM: number, units: Units): { value: string; unit: string } {
  const { unit, metersPerUnit, maxDistanceM } = SMALL_UNITS[units];
  if (distanceM > maxDistanceM) return { value: formatDistanceValue(distanceM, units), unit: units };
  return { value: String(Math.ceil(distanceM / metersPerUnit)), unit };
}

export function formatNearDistance(distanceM: number, units: Units): string {
  const { value, unit } = formatNearDistanceParts(distanceM, units);
  return `${value} ${unit}`;
}

/** Formats in meters or feet at any size. */
export function formatSmallUnitDistance(distanceM: number, units: Units): string {
  const { unit, metersPerUnit } = SMALL_UNITS[units];
  return `${Math.round(distanceM / metersPerUnit)} ${unit}`;
}
