/** Derives what the summary and the sticker show from a finished run. */

import { addMinutes } from 'date-fns';

import type { RaceProgress, RunDetail, RunRaceDetail, Units } from '../api/generated';
import type { LegPace } from './athleteSplits';
import { parseLocalDateTime } from './dates';
import type { Coordinate } from './geo';
import { buildCheckpointMarkers, type MapMarker } from './mapMarkers';
import type { RaceFacts } from './runTarget';
import { calculatePaceSPerKm, METERS_PER_UNIT } from './units';

export type SummaryRace = Omit<RunRaceDetail, 'registrationId'>;

export type SummaryRun = Omit<RunDetail, 'race'> & { race: SummaryRace | null };

export type RaceOutcome = 'finished' | 'underReview' | 'dnf' | 'dq' | 'pending';

export type SummaryAction = 'save' | 'submit' | 'viewResult' | 'sticker' | 'discard';

export interface RunFigures extends Pick<SummaryRun, 'distanceM' | 'movingTimeS' | 'avgPaceSPerKm'> {
  race: Pick<SummaryRace, 'courseDistanceM' | 'raceTimeS'> | null;
}

export interface HeadlineFigures {
  distanceM: number;
  timeS: number;
  paceSPerKm: number | null;
}

type RunResult = Omit<RaceProgress, 'nextCheckpointOrder' | 'progressM'>;

const PENDING_RESULT: RunResult = {
  status: 'started',
  isCounted: true,
  isUnderReview: false,
  isManual: false,
  raceTimeS: null,
  passageTimesS: [],
  position: null,
  athleteCount: null,
};

/** Describes the race of an unsent run. `result` is the server's latest answer during the run, if there was one. */
export function buildProvisionalRace(race: RaceFacts, result: RunResult | null): SummaryRace {
  return {
    ...race,
    ...(result ?? PENDING_RESULT),
    raceStatus: 'running',
    courseDistanceM: race.checkpoints.at(-1)?.distanceFromStartM ?? 0,
    reviewFlags: [],
    dqReason: null,
    missingDistanceM: null,
  };
}

/** Returns a date whose local fields are the time of day where the run started. */
export function getLocalStart({
  startedAt,
  utcOffsetMinutes,
}: Pick<RunDetail, 'startedAt' | 'utcOffsetMinutes'>): Date {
  return parseLocalDateTime(addMinutes(startedAt, utcOffsetMinutes).toISOString());
}

export function getRaceOutcome({ status, isUnderReview }: Pick<SummaryRace, 'status' | 'isUnderReview'>): RaceOutcome {
  if (status === 'registered' || status === 'started') return 'pending';
  return isUnderReview ? 'underReview' : status;
}

/** A race finish uses its official figures, which leave out the warm-up and anything after the line. */
export function getHeadlineFigures({ race, distanceM, movingTimeS, avgPaceSPerKm }: RunFigures): HeadlineFigures {
  if (race?.raceTimeS == null) return { distanceM, timeS: movingTimeS, paceSPerKm: avgPaceSPerKm };
  const { courseDistanceM, raceTimeS } = race;
  return { distanceM: courseDistanceM, timeS: raceTimeS, paceSPerKm: calculatePaceSPerKm(raceTimeS, courseDistanceM) };
}

/** Returns the pace of each kilometer or mile. A remainder that is too short for a pace is left out. */
export function calculateSplitPaces(run: SummaryRun, units: Units): LegPace[] {
  return (units === 'km' ? run.kmSplits : run.mileSplits).flatMap(({ distanceM, durationS }, index) => {
    const paceSPerKm = calculatePaceSPerKm(durationS, distanceM);
    return paceSPerKm === null ? [] : [{ endDistanceM: index * METERS_PER_UNIT[units] + distanceM, paceSPerKm }];
  });
}

/** Returns the pace of the fastest whole kilometer or mile, or null when the run has none. */
export function findBestSplitPace(run: SummaryRun, units: Units): number | null {
  const wholeSplits = calculateSplitPaces(run, units).slice(0, Math.floor(run.distanceM / METERS_PER_UNIT[units]));
  return wholeSplits.length > 0 ? Math.min(...wholeSplits.map((split) => split.paceSPerKm)) : null;
}

/** Marks the checkpoints of a live race, or else the two ends of the route. */
export function buildSummaryMarkers({ race, segments }: SummaryRun): MapMarker[] {
  if (race?.mode === 'live') return buildCheckpointMarkers(race.checkpoints, race.passageTimesS);
  const ends = [segments[0]?.[0], segments.at(-1)?.at(-1)];
  return buildCheckpointMarkers(ends.filter((end): end is Coordinate => end !== undefined));
}

/** Tells whether only the organizer can change the result, so that Discard leaves it in the ranking. */
export function isResultLocked(race: SummaryRace): boolean {
  return race.raceStatus === 'closed' || race.status === 'dq' || race.isManual;
}

function mayBeFinish(race: SummaryRace): boolean {
  return race.status !== 'dnf' && race.status !== 'dq';
}

function listRaceActions({ race, state, isTrackExpired }: SummaryRun): SummaryAction[] {
  if (!race?.isCounted) return isTrackExpired ? [] : ['submit'];
  const canConfirm = mayBeFinish(race) && state !== 'submitted' && !isResultLocked(race);
  return [canConfirm ? 'submit' : 'viewResult'];
}

/** Returns the actions of the summary, the primary one first. */
export function listSummaryActions(
  run: SummaryRun,
  { isJustFinished, canSubmit }: { isJustFinished: boolean; canSubmit: boolean },
): SummaryAction[] {
  const raceActions = canSubmit ? listRaceActions(run) : [];
  const runActions: SummaryAction[] = isJustFinished ? ['save', 'sticker'] : ['sticker'];
  return run.race && mayBeFinish(run.race)
    ? [...raceActions, ...runActions, 'discard']
    : [...runActions, ...raceActions, 'discard'];
}
