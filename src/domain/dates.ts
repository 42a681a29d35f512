import { differenceInDays, format, isSameDay, isSameMonth, parseISO } from 'date-fns';

import type { StartWindow } from './raceWindow';

const DATE_PATTERNS = {
  time: 'H:mm',
  weekday: 'EEEE',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  weekdayDayMonthYear: 'EEE d MMM yyyy',
  long: 'd MMMM yyyy',
  weekdayLong: 'EEEE d MMMM yyyy',
  iso: 'yyyy-MM-dd',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

interface LocalWindow {
  start: Date;
  end: Date;
  isSingleDay: boolean;
}

export function formatDateTime(date: Date, style: DateStyle): string {
  return format(date, DATE_PATTERNS[style]);
}

/**
 * Parses an ISO date or timestamp and ignores its UTC offset, so that the local fields of the result
 * equal the written ones. The server writes race windows with the offset of the race's time zone.
 */
export function parseLocalDateTime(isoText: string): Date {
  return parseISO(isoText.slice(0, 'yyyy-MM-ddTHH:mm:ss'.length));
}

/** Formats "3 Oct", "3–11 Oct" or "7 Sep – 29 Nov". */
export function formatDateRange(start: Date, end: Date): string {
  const endText = formatDateTime(end, 'dayMonth');
  if (isSameDay(start, end)) return endText;
  return isSameMonth(start, end)
    ? `${start.getDate()}–${endText}`
    : `${formatDateTime(start, 'dayMonth')} – ${endText}`;
}

/** Returns the window in the race's time zone. One under 24 hours belongs to its first day, even past midnight. */
export function parseLocalWindow(race: StartWindow): LocalWindow {
  const start = parseLocalDateTime(race.windowStart);
  const end = parseLocalDateTime(race.windowEnd);
  return { start, end, isSingleDay: differenceInDays(end, start) === 0 };
}

/** Formats "8:00–8:30". */
export function formatTimeRange(start: Date, end: Date): string {
  return `${formatDateTime(start, 'time')}–${formatDateTime(end, 'time')}`;
}

/** Returns the city of the race's time zone, or null when the viewer's clock shows the same time. */
export function getForeignTimeZoneName(race: { windowStart: string; timeZone: string }): string | null {
  if (parseLocalDateTime(race.windowStart).getTime() === parseISO(race.windowStart).setMilliseconds(0)) return null;
  return race.timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}
