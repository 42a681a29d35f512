import { addDays, addMonths, endOfMonth, parseISO, startOfMonth } from 'date-fns';

import type { Units } from '../api/generated';
import { zNewChallenge } from '../api/generated/zod.gen';
import { type ChallengeDates, countDaysBetween } from './challenges';
import { formatDateTime } from './dates';
import { parseDecimal, parseWholeNumber } from './parseInput';
import { METERS_PER_UNIT } from './units';

export const PERIOD_PRESETS = ['sevenDays', 'thirtyDays', 'thisMonth', 'nextMonth'] as const;

const UNIT_SUFFIXES: { units: Units; pattern: RegExp }[] = [
  { units: 'km', pattern: /(k|kms?|kilomet(er|re)s?)\s*$/i },
  { units: 'mi', pattern: /(mi|miles?)\s*$/i },
];

/** A separator before three digits marks thousands where that gives a valid target: "2,027", but not "42.195". */
function parseTargetValue(text: string): number | null {
  return zNewChallenge.shape.targetKm.safeParse(parseWholeNumber(text)).data ?? parseDecimal(text);
}

/** Reads `text` in `defaultUnits`, unless it ends with a unit. Returns null if it is not a distance. */
export function parseTargetKm(text: string, defaultUnits: Units): number | null {
  const suffix = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(text));
  const value = parseTargetValue(suffix ? text.replace(suffix.pattern, '') : text);
  return value === null ? null : (value * METERS_PER_UNIT[suffix?.units ?? defaultUnits]) / METERS_PER_UNIT.km;
}

function buildDates(start: Date, end: Date): ChallengeDates {
  return { startDate: formatDateTime(start, 'iso'), endDate: formatDateTime(end, 'iso') };
}

export function buildPresetDates(preset: (typeof PERIOD_PRESETS)[number], today: string): ChallengeDates {
  const date = parseISO(today);
  switch (preset) {
    case 'sevenDays':
      return buildDates(date, addDays(date, 6));
    case 'thirtyDays':
      return buildDates(date, addDays(date, 29));
    case 'thisMonth':
      return buildDates(startOfMonth(date), endOfMonth(date));
    case 'nextMonth':
      return buildDates(startOfMonth(addMonths(date, 1)), endOfMonth(addMonths(date, 1)));
  }
}

/** A `startDate` after the end moves the end too, and keeps the number of days. */
export function changeStartDate(dates: ChallengeDates, startDate: string): ChallengeDates {
  if (startDate <= dates.endDate) return { ...dates, startDate };
  const start = parseISO(startDate);
  return buildDates(start, addDays(start, countDaysBetween(dates.startDate, dates.endDate)));
}
