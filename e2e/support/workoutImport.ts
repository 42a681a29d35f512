import { startOfDay, subDays } from 'date-fns';

import type { Units } from '../../src/api/generated';
import type { TestRaceOptions } from './races';
import { createRaceEntry } from './runScreens';

/** The labels of two sample workouts of the fake health store. */
export const LONG_RUN = /Outdoor run, 12\.10 km/;
export const WITHHELD_ROUTE = /Tap to allow access to this route/;

/** Registers a runner for the race that the sample workouts are made for. */
export function createImportEntry(options: TestRaceOptions = {}, units?: Units) {
  const windowStart = startOfDay(subDays(new Date(), 3));
  return createRaceEntry({ name: 'Open Road 10K', mode: 'virtual', distanceM: 10_000, windowStart, ...options }, units);
}
