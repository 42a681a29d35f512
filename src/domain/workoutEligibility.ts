/** Decides which workout can go to which race. The server enforces the same rules. */

import type { RaceSummary, RunListItem } from '../api/generated';
import { canImportWorkout } from './raceEntry';
import { getRacePhase, isInStartWindow } from './raceWindow';
import type { MeasuredWorkout } from './workout';

export const IMPORT_PERIOD_DAYS = 14;

const DAY_MS = 24 * 60 * 60_000;

export type ImportRace = Omit<RaceSummary, 'thumbnail'>;

export type Ineligibility =
  | { reason: 'noRoute' | 'outsideWindow' | 'alreadyImported' }
  | { reason: 'alreadySubmitted'; raceName: string }
  | { reason: 'tooShort'; courseDistanceM: number; missingDistanceM: number };

export function getImportPeriodStartMs(nowMs: number): number {
  return nowMs - IMPORT_PERIOD_DAYS * DAY_MS;
}

/** Returns the races whose window overlaps the import period. A closed race still takes a first finish, for review. */
export function listImportRaces(registeredRaces: ImportRace[], nowMs: number): ImportRace[] {
  return registeredRaces
    .filter(({ windowStart }) => Date.parse(windowStart) <= nowMs)
    .filter(({ windowEnd }) => Date.parse(windowEnd) >= getImportPeriodStartMs(nowMs))
    .filter(({ status, registration }) => status !== 'closed' || registration?.status !== 'finished');
}

/** Returns the first race that is not closed and still lacks the user's finish. */
export function findDefaultImportRace(races: ImportRace[], nowMs: number): ImportRace | undefined {
  return races.find((race) => {
    const { registration } = race;
    if (!registration || registration.status === 'finished') return false;
    return canImportWorkout(registration, getRacePhase(race, nowMs));
  });
}

/** Returns why `workout` cannot go to `race`, or null if it can. A null `race` stands for history only. */
export function findIneligibility(
  workout: MeasuredWorkout,
  race: ImportRace | null,
  recentRuns: RunListItem[],
): Ineligibility | null {
  if (workout.routeStatus === 'missing') return { reason: 'noRoute' };

  // Matching by start also finds a copy that a second app wrote to the health store under another id.
  const importedRun = recentRuns.find(
    ({ source, startedAt }) => source === 'import' && Date.parse(startedAt) === workout.startedAtMs,
  );
  if (importedRun?.race?.isCounted) return { reason: 'alreadySubmitted', raceName: importedRun.race.name };
  if (!race) return importedRun ? { reason: 'alreadyImported' } : null;
  if (!isInStartWindow(race, workout.startedAtMs)) return { reason: 'outsideWindow' };

  // A live race is decided by its checkpoints, so its finish can measure less than the course.
  if (race.mode === 'live' || workout.routeStatus === 'consentRequired') return null;
  const courseDistanceM = race.courseDistanceM ?? 0;
  const missingDistanceM = courseDistanceM - (workout.distanceM ?? 0);
  return missingDistanceM > 0 ? { reason: 'tooShort', courseDistanceM, missingDistanceM } : null;
}
