/** Decides which races a run can be started for or submitted to. The server enforces the same window. */

import type { RaceDetail, RaceSummary, RunDetail } from '../api/generated';
import { canPrepareRun } from './raceEntry';
import { isInStartWindow } from './raceWindow';

/** A phone run may start this far outside the window, which allows for clock error. */
export const PHONE_WINDOW_TOLERANCE_MS = 2 * 60_000;

/** Returns the races that are open or about to open, the one whose window ends first at the top. */
export function listRacesToRun(races: RaceDetail[], nowMs: number): RaceDetail[] {
  return races
    .filter((race) => canPrepareRun(race, nowMs))
    .sort((first, second) => Date.parse(first.windowEnd) - Date.parse(second.windowEnd));
}

/** Tells whether the runner is expected at a start line, so that Run setup opens on Race. */
export function hasLiveRaceToRun(racesToRun: RaceDetail[]): boolean {
  return racesToRun.some(({ mode, registration }) => mode === 'live' && registration?.status !== 'finished');
}

export function listRacesForSubmission(
  races: RaceSummary[],
  run: Pick<RunDetail, 'source' | 'startedAt'>,
): RaceSummary[] {
  const toleranceMs = run.source === 'phone' ? PHONE_WINDOW_TOLERANCE_MS : 0;
  return races.filter((race) => isInStartWindow(race, Date.parse(run.startedAt), toleranceMs));
}
