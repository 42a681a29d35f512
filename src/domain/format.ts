import type { Units } from '../api/generated';
import { convertPace, DISTANCE_TOLERANCE_M, METERS_PER_UNIT } from './units';

export const UNKNOWN_VALUE_TEXT = '--';
export const EMPTY_CELL_TEXT = '–';

type OptionalText = string | false | null | undefined;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole elapsed seconds as m:ss, or h:mm:ss from one hour. */
export function formatElapsedTime(durationS: number): string {
  const wholeS = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(wholeS / 3600);
  const minutes = Math.floor(wholeS / 60) % 60;
  const seconds = padToTwoDigits(wholeS % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a pace as m:ss per unit, without the unit. */
export function formatPaceValue(paceSPerKm: number | null | undefined, units: Units): string {
  return paceSPerKm == null ? UNKNOWN_VALUE_TEXT : formatElapsedTime(Math.round(convertPace(paceSPerKm, units)));
}

export function formatPaceWithUnit(paceSPerKm: number | null | undefined, units: Units): string {
  return `${formatPaceValue(paceSPerKm, units)} /${units}`;
}

/** Formats a distance without the unit. It truncates, so that it never shows more than was covered. */
export function formatDistanceValue(distanceM: number, units: Units, decimalCount = 2): string {
  const scale = 10 ** decimalCount;
  const stepCount = Math.floor(((distanceM + DISTANCE_TOLERANCE_M) * scale) / METERS_PER_UNIT[units]);
  return (stepCount / scale).toFixed(decimalCount);
}

export function formatDistanceWithUnit(distanceM: number, units: Units, decimalCount = 2): string {
  return `${formatDistanceValue(distanceM, units, decimalCount)} ${units}`;
}

/** Formats the length of a course or a target, rounded to at most one decimal: "10 km", "21.1 km". */
export function formatShortDistance(distanceM: number, units: Units): string {
  return `${Math.round((distanceM * 10) / METERS_PER_UNIT[units]) / 10} ${units}`;
}

/** Returns the first letters of the first and last words of `name`. */
export function formatInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

/** Joins the non-empty parts of a metadata line with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts of a label for screen readers. */
export function joinSpokenParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
