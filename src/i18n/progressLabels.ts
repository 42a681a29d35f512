import { differenceInCalendarDays, endOfISOWeek, isSameYear, parseISO } from 'date-fns';

import type { RunRace, Units, WeekTotals } from '../api/generated';
import { formatDateRange, formatDateTime } from '../domain/dates';
import { formatDistanceWithUnit, formatPaceWithUnit, joinDetails, joinSpokenParts } from '../domain/format';
import { getRaceOutcome } from '../domain/runSummary';
import { calculateWeekPaceSPerKm } from '../domain/weeks';
import { t } from '.';
import { formatStanding } from './labels';

/** Formats "Today", "Yesterday", "Thu 8 Oct", or "8 Oct 2025" in another year. */
export function formatRunDate(localDate: Date, today: string): string {
  const ageDays = differenceInCalendarDays(parseISO(today), localDate);
  if (ageDays === 0) return t('progress.history.today');
  if (ageDays === 1) return t('progress.history.yesterday');
  return formatDateTime(localDate, isSameYear(localDate, parseISO(today)) ? 'weekdayDayMonth' : 'dayMonthYear');
}

type RaceResult = Pick<RunRace, 'status' | 'isUnderReview' | 'isManual' | 'position' | 'athleteCount'>;

/** Formats "11th of 40", or the outcome of a result that has no position, and marks a manual time. */
export function formatRaceResult(result: RaceResult): string {
  const standing = formatStanding(result) ?? t(`summary.outcomes.${getRaceOutcome(result)}`);
  return joinDetails(standing, result.isManual && t('ranking.manual'));
}

export function formatWeekDates({ startDate }: WeekTotals): string {
  const monday = parseISO(startDate);
  return formatDateRange(monday, endOfISOWeek(monday));
}

export function describeWeek(week: WeekTotals, units: Units): string {
  const paceSPerKm = calculateWeekPaceSPerKm(week);
  return joinSpokenParts(
    formatWeekDates(week),
    t('progress.chart.runCount', { count: week.runCount }),
    week.runCount > 0 && formatDistanceWithUnit(week.distanceM, units, 1),
    paceSPerKm !== null && formatPaceWithUnit(paceSPerKm, units),
  );
}

export function summarizeWeeks(weeks: WeekTotals[], units: Units): string {
  const activeWeeks = weeks.filter(({ runCount }) => runCount > 0);
  if (activeWeeks.length === 0) return t('progress.chart.emptySummary');
  const maxDistanceM = Math.max(...activeWeeks.map(({ distanceM }) => distanceM));
  return t('progress.chart.summary', {
    count: activeWeeks.length,
    distance: formatDistanceWithUnit(maxDistanceM, units, 1),
  });
}
