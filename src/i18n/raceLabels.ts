import { differenceInCalendarDays, isSameYear } from 'date-fns';

import type { RaceSummary } from '../api/generated';
import {
  formatDateRange,
  formatDateTime,
  formatTimeRange,
  getForeignTimeZoneName,
  parseLocalWindow,
} from '../domain/dates';
import { joinDetails } from '../domain/format';
import type { StartWindow } from '../domain/raceWindow';
import { t } from '.';

type ZonedWindow = Pick<RaceSummary, 'windowStart' | 'windowEnd' | 'timeZone'>;

/** Formats "Sun 18 Oct" or "3–11 Oct", with the year unless it is that of `nowMs`. */
export function formatRaceDates(race: StartWindow, nowMs?: number): string {
  const { start, end, isSingleDay } = parseLocalWindow(race);
  const dates = isSingleDay ? formatDateTime(start, 'weekdayDayMonth') : formatDateRange(start, end);
  const lastDate = isSingleDay ? start : end;
  return nowMs !== undefined && isSameYear(lastDate, nowMs) ? dates : `${dates} ${lastDate.getFullYear()}`;
}

/** Formats "8:00–8:30" and names a foreign time zone. Returns null for a window of several days. */
export function formatWindowTimes(race: ZonedWindow): string | null {
  const { start, end, isSingleDay } = parseLocalWindow(race);
  return isSingleDay ? [formatTimeRange(start, end), getForeignTimeZoneName(race)].filter(Boolean).join(' ') : null;
}

/** Returns "Today" or "Tomorrow", unless the race is in another time zone, where the date can differ. */
function findRelativeDayName(race: ZonedWindow, nowMs: number): string | undefined {
  const { start, isSingleDay } = parseLocalWindow(race);
  if (!isSingleDay || getForeignTimeZoneName(race)) return undefined;
  return [t('races.today'), t('races.tomorrow')][differenceInCalendarDays(start, nowMs)];
}

/** Formats "Today · 8:00–8:30" or "3–11 Oct". */
export function formatRaceSchedule(race: ZonedWindow, nowMs: number): string {
  return joinDetails(findRelativeDayName(race, nowMs) ?? formatRaceDates(race, nowMs), formatWindowTimes(race));
}
