/** Decides which actions a race offers. The server enforces the same rules. */

import type { OwnRegistration, RaceSummary } from '../api/generated';
import { getRacePhase, type RacePhase, type StartWindow } from './raceWindow';

// Runners acquire GPS before the gun, so a race can be chosen this long before its window opens.
const PREPARATION_TIME_MS = 15 * 60_000;

type RaceEntryState = StartWindow &
  Pick<RaceSummary, 'status' | 'effectiveAthleteLimit' | 'registrationCount' | 'registration'>;

export type RaceAction = 'resumeDraft' | 'register' | 'run' | 'liveRanking' | 'results';

export function countOpenSlots(race: RaceEntryState): number {
  return Math.max(0, race.effectiveAthleteLimit - race.registrationCount);
}

/** No run replaces a disqualification or a manual time. */
function hasOrganizerDecision(registration: OwnRegistration): boolean {
  return registration.status === 'dq' || registration.isManual;
}

export function canPrepareRun(race: RaceEntryState, nowMs: number): boolean {
  if (!race.registration || hasOrganizerDecision(race.registration)) return false;
  const phase = getRacePhase(race, nowMs);
  const isAboutToOpen = phase === 'beforeWindow' && Date.parse(race.windowStart) - nowMs <= PREPARATION_TIME_MS;
  return isAboutToOpen || phase === 'inWindow';
}

export function canImportWorkout(registration: OwnRegistration, phase: RacePhase): boolean {
  return (phase === 'inWindow' || phase === 'afterWindow') && !hasOrganizerDecision(registration);
}

export function canWithdraw(registration: OwnRegistration, phase: RacePhase): boolean {
  return registration.status === 'registered' && phase !== 'closed';
}

export function getPrimaryAction(race: RaceEntryState, nowMs: number): RaceAction {
  const { registration } = race;
  const phase = getRacePhase(race, nowMs);
  if (phase === 'draft') return 'resumeDraft';
  if (phase === 'closed') return 'results';
  if (registration) return registration.status !== 'finished' && canPrepareRun(race, nowMs) ? 'run' : 'liveRanking';
  return phase !== 'afterWindow' && countOpenSlots(race) > 0 ? 'register' : 'liveRanking';
}

/** Returns the race without a result whose window ends next, or else the first of `races`. */
export function selectFeaturedRace<Race extends RaceEntryState>(races: Race[], nowMs: number): Race | undefined {
  const [nextRace] = races
    .filter(({ registration }) => registration?.status !== 'finished' && registration?.status !== 'dq')
    .filter(({ windowEnd }) => Date.parse(windowEnd) >= nowMs)
    .sort((first, second) => Date.parse(first.windowEnd) - Date.parse(second.windowEnd));
  return nextRace ?? races[0];
}
