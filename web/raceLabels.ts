import type { PublicRace, Units } from '../src/api/generated';
import { formatDistanceWithUnit, joinDetails } from '../src/domain/format';
import { t } from '../src/i18n';
import { formatWindowTimes } from '../src/i18n/raceLabels';

export function formatCourseDistance({ courseDistanceM }: PublicRace, units: Units): string | null {
  return courseDistanceM === null ? null : formatDistanceWithUnit(courseDistanceM, units);
}

/** Formats "5.00 km · 3 laps · 6 checkpoints". */
export function formatCourseDetails(race: PublicRace, units: Units): string {
  return joinDetails(
    formatCourseDistance(race, units),
    race.lapCount > 1 && t('common.lapCount', { count: race.lapCount }),
    t('common.checkpointCount', { count: race.checkpoints.length }),
  );
}

/** Formats "Start window 8:00–8:30". Returns null for a window of several days. */
export function formatStartTimes(race: PublicRace): string | null {
  const times = formatWindowTimes(race);
  return times && t('publicPage.startWindow', { times });
}
