import { isSameDay } from 'date-fns';

import type { PublicRace, Units } from '../src/api/generated';
import { formatStartWindow, getForeignTimeZoneName, parseLocalDateTime } from '../src/domain/dates';
import { formatDistanceWithUnit, joinDetails } from '../src/domain/format';
import { t } from '../src/i18n';

export function formatCourseDistance({ courseDistanceM }: PublicRace, units: Units): string | null {
  return courseDistanceM === null ? null : formatDistanceWithUnit(courseDistanceM, units);
}

/** Formats "5.00 km · 3 laps · 6 checkpoints". */
export function formatCourseDetails(race: PublicRace, units: Units): string {
  return joinDetails(
    formatCourseDistance(race, units),
    race.lapCount > 1 && t('publicPage.course.laps', { count: race.lapCount }),
    t('publicPage.course.checkpoints', { count: race.checkpoints.length }),
  );
}

/** Formats "Start window 8:00–8:30" and names a foreign time zone. Returns null for a window of several days. */
export function formatStartTimes(race: PublicRace): string | null {
  if (!isSameDay(parseLocalDateTime(race.windowStart), parseLocalDateTime(race.windowEnd))) return null;
  const times = [formatStartWindow(race), getForeignTimeZoneName(race)].filter(Boolean).join(' ');
  return t('publicPage.startWindow', { times });
}
