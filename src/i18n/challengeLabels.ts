import { isSameYear, parseISO } from 'date-fns';

import type { ChallengeSummary, Units } from '../api/generated';
import { calculateCompletedFraction, type ChallengeDates } from '../domain/challenges';
import { formatDateRange, formatDateTime } from '../domain/dates';
import { formatDistanceValue, formatShortDistance } from '../domain/format';
import { DISTANCE_TOLERANCE_M, METERS_PER_UNIT } from '../domain/units';
import { t } from '.';

export function formatTarget(targetKm: number, units: Units): string {
  return formatShortDistance(targetKm * METERS_PER_UNIT.km, units);
}

export function formatAccumulatedValue({ accumulatedKm }: ChallengeSummary, units: Units): string {
  return formatDistanceValue(accumulatedKm * METERS_PER_UNIT.km, units, 1);
}

/** Formats "42.2 of 100 km". */
export function formatChallengeProgress(challenge: ChallengeSummary, units: Units): string {
  return t('challenges.progress.label', {
    distance: formatAccumulatedValue(challenge, units),
    target: formatTarget(challenge.targetKm, units),
  });
}

/** Reads 100% only once the target is reached. */
export function formatCompletedPercent(challenge: ChallengeSummary): string {
  const fraction = calculateCompletedFraction(challenge);
  return t('challenges.progress.percent', { percent: fraction < 1 ? Math.min(99, Math.round(fraction * 100)) : 100 });
}

/** Rounds up to one decimal, so that running the stated distance is enough. */
export function formatRequiredDistance(distanceM: number, units: Units): string {
  return `${Math.ceil(((distanceM - DISTANCE_TOLERANCE_M) * 10) / METERS_PER_UNIT[units]) / 10} ${units}`;
}

/** Omits the year only if both dates are in the year of `today`. */
export function formatChallengeDates({ startDate, endDate }: ChallengeDates, today: string): string {
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  if (!isSameYear(start, end)) return [start, end].map((date) => formatDateTime(date, 'dayMonthYear')).join(' – ');
  const range = formatDateRange(start, end);
  return isSameYear(end, parseISO(today)) ? range : `${range} ${end.getFullYear()}`;
}
