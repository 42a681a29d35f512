import { addWeeks, differenceInCalendarISOWeeks, parseISO } from 'date-fns';

import type { WeekTotals } from '../api/generated';
import { formatDateTime } from './dates';
import { calculatePaceSPerKm } from './units';

/** Shifts stored totals so that they end with the week of `today`. The weeks that began since then are empty. */
export function advanceWeeks(weeks: WeekTotals[], today: string): WeekTotals[] {
  const lastWeek = weeks.at(-1);
  if (!lastWeek) return weeks;

  const lastMonday = parseISO(lastWeek.startDate);
  const newWeekCount = Math.max(0, differenceInCalendarISOWeeks(parseISO(today), lastMonday));
  const newWeeks = Array.from({ length: newWeekCount }, (_, index) => ({
    startDate: formatDateTime(addWeeks(lastMonday, index + 1), 'iso'),
    distanceM: 0,
    movingTimeS: 0,
    runCount: 0,
  }));
  return [...weeks, ...newWeeks].slice(newWeekCount);
}

/** Divides total time by total distance, so a long run weighs more than a short one. */
export function calculateWeekPaceSPerKm({ movingTimeS, distanceM }: WeekTotals): number | null {
  return calculatePaceSPerKm(movingTimeS, distanceM);
}
