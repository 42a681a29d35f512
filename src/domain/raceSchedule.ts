/** Edits a start window in the race's local time. Only the server converts it to instants. */

import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

import type { RaceBasics, RaceDetail, RaceMode } from '../api/generated';
import { formatDateTime } from './dates';

/** Dates are yyyy-MM-dd and times are HH:mm:ss, so both compare as text. */
export type RaceSchedule = Pick<RaceBasics, 'date' | 'startTime' | 'endDate' | 'endTime'>;

const DEFAULT_VIRTUAL_DAY_COUNT = 7;

function shiftDate(date: string, dayCount: number): string {
  return formatDateTime(addDays(parseISO(date), dayCount), 'iso');
}

function splitTimestamp(timestamp: string): { date: string; time: string } {
  return { date: timestamp.slice(0, 10), time: timestamp.slice(11, 19) };
}

/** Reads local fields as UTC, so that the phone's daylight saving cannot affect a difference. */
function convertToWallClockMs(date: string, time: string): number {
  return Date.parse(`${date}T${time}Z`);
}

export function createDefaultSchedule(mode: RaceMode, date: string): RaceSchedule {
  if (mode === 'live') return { date, startTime: '08:00:00', endDate: date, endTime: '10:00:00' };
  return { date, startTime: '00:00:00', endDate: shiftDate(date, DEFAULT_VIRTUAL_DAY_COUNT - 1), endTime: '23:59:59' };
}

export function readSchedule(race: Pick<RaceDetail, 'windowStart' | 'windowEnd'>): RaceSchedule {
  const start = splitTimestamp(race.windowStart);
  const end = splitTimestamp(race.windowEnd);
  return { date: start.date, startTime: start.time, endDate: end.date, endTime: end.time };
}

/** Moves the whole window to start on `date`. */
export function changeDate(schedule: RaceSchedule, date: string): RaceSchedule {
  const dayCount = differenceInCalendarDays(parseISO(schedule.endDate), parseISO(schedule.date));
  return { ...schedule, date, endDate: shiftDate(date, dayCount) };
}

/** Moves the whole window to open at `startTime`. */
export function changeStartTime(schedule: RaceSchedule, startTime: string): RaceSchedule {
  const shiftMs =
    convertToWallClockMs(schedule.date, startTime) - convertToWallClockMs(schedule.date, schedule.startTime);
  const end = splitTimestamp(
    new Date(convertToWallClockMs(schedule.endDate, schedule.endTime) + shiftMs).toISOString(),
  );
  return { date: schedule.date, startTime, endDate: end.date, endTime: end.time };
}

/** An `endTime` before the start time falls on the next day, as in a midnight run. */
export function changeEndTime(schedule: RaceSchedule, endTime: string): RaceSchedule {
  return { ...schedule, endDate: shiftDate(schedule.date, endTime < schedule.startTime ? 1 : 0), endTime };
}
