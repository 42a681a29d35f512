import { differenceInCalendarDays, isSameDay, isSameYear } from 'date-fns';

import type { RaceSummary } from '../api/generated';
import {
  formatDateRange,
  formatDateTime,
  formatStartWindow,
  getForeignTimeZoneName,
  parseLocalDateTime,
} from '../domain/dates';
import { joinDetails } from '../domain/format';
import { t } from '.';

type RaceSchedule = Pick<RaceSummary, 'windowStart' | 'windowEnd' | 'timeZone'>;

/** Formats "Sun 18 Oct" or "3–11 Oct", with the year unless it is that of `nowMs`. */
export function formatRaceDates(race: RaceSchedule, nowMs?: number): string {
  const start = parseLocalDateTime(race.windowStart);
  const end = parseLocalDateTime(race.windowEnd);
  const dates = isSameDay(start, end) ? formatDateTime(start, 'weekdayDayMonth') : formatDateRange(start, end);
  return nowMs !== undefined && isSameYear(end, nowMs) ? dates : `${dates} ${end.getFullYear()}`;
}

/** Formats "Today · 8:00–8:30". A window of several days has no times, and a foreign time zone is named. */
export function formatRaceSchedule(race: RaceSchedule, nowMs: number): string {
  const start = parseLocalDateTime(race.windowStart);
  const dates = formatRaceDates(race, nowMs);
  if (!isSameDay(start, parseLocalDateTime(race.windowEnd))) return dates;

  const timeZoneName = getForeignTimeZoneName(race);
  if (timeZoneName) return joinDetails(dates, `${formatStartWindow(race)} ${timeZoneName}`);

  const relativeDayNames = [t('races.today'), t('races.tomorrow')];
  return joinDetails(relativeDayNames[differenceInCalendarDays(start, nowMs)] ?? dates, formatStartWindow(race));
}
