/** Derives what the summary and the sticker show from a finished run. */

import type { RunDetail, RunRaceDetail, Units } from '../api/generated';
import type { LegPace } from './athleteSplits';
import type { Coordinate } from './geo';
import { buildCheckpointMarkers, type MapMarker } from './mapMarkers';
import { calculatePaceSPerKm, METERS_PER_UNIT } from './units';

export type RaceOutcome = 'finished' | 'underReview' | 'dnf' | 'dq' | 'pending';

export type SummaryAction = 'save' | 'submit' | 'viewResult' | 'sticker' | 'discard';

export interface HeadlineFigures {
  distanceM: number;
  timeS: number;
  paceSPerKm: number | null;
}

export function getRaceOutcome({ status, isUnderReview }: RunRaceDetail): RaceOutcome {
  if (status === 'registered' || status === 'started') return 'pending';
  return isUnderReview ? 'underReview' : status;
}

/** A race finish uses its official figures, which leave out the warm-up and anything after the line. */
export function getHeadlineFigures({ race, distanceM, movingTimeS, avgPaceSPerKm }: RunDetail): HeadlineFigures {
  if (race?.raceTimeS == null) return { distanceM, timeS: movingTimeS, paceSPerKm: avgPaceSPerKm };
  const { courseDistanceM, raceTimeS } = race;
  return { distanceM: courseDistanceM, timeS: raceTimeS, paceSPerKm: calculatePaceSPerKm(raceTimeS, courseDistanceM) };
}

/** Returns the pace of each kilometer or mile. A remainder that is too short for a pace is left out. */
export function calculateSplitPaces(run: RunDetail, units: Units): LegPace[] {
  return (units === 'km' ? run.kmSplits : run.mileSplits).flatMap(({ distanceM, durationS }, index) => {
    const paceSPerKm = calculatePaceSPerKm(durationS, distanceM);
    return paceSPerKm === null ? [] : [{ endDistanceM: index * METERS_PER_UNIT[units] + distanceM, paceSPerKm }];
  });
}

/** Returns the pace of the fastest whole kilometer or mile, or null when the run has none. */
export function findBestSplitPace(run: RunDetail, units: Units): number | null {
  const wholeSplits = calculateSplitPaces(run, units).slice(0, Math.floor(run.distanceM / METERS_PER_UNIT[units]));
  return wholeSplits.length > 0 ? Math.min(...wholeSplits.map((split) => split.paceSPerKm)) : null;
}

/** Returns the course distance that a dnf did not cover. A live race counts from the last checkpoint passed. */
export function calculateShortfallM(race: RunRaceDetail): number {
  const lastCheckpoint = race.checkpoints[race.passageTimesS.length - 1];
  return race.missingDistanceM ?? race.courseDistanceM - (lastCheckpoint?.distanceFromStartM ?? 0);
}

/** Marks the checkpoints of a live race, or else the two ends of the route. */
export function buildSummaryMarkers({ race, segments }: RunDetail): MapMarker[] {
  if (race?.mode === 'live') return buildCheckpointMarkers(race.checkpoints, race.passageTimesS);
  const ends = [segments[0]?.[0], segments.at(-1)?.at(-1)];
  return buildCheckpointMarkers(ends.filter((end): end is Coordinate => end !== undefined));
}

/** Tells whether only the organizer can change the result, so that Discard leaves it in the ranking. */
export function isResultLocked(race: RunRaceDetail): boolean {
  return race.raceStatus === 'closed' || race.status === 'dq' || race.isManual;
}

function listRaceActions({ race, state, isTrackExpired }: RunDetail): SummaryAction[] {
  if (!race?.isCounted) return isTrackExpired ? [] : ['submit'];
  const canConfirm = race.status === 'finished' && state !== 'submitted' && !isResultLocked(race);
  return [canConfirm ? 'submit' : 'viewResult'];
}

/** Returns the actions of the summary, the primary one first. Only the server can enter a run in a race. */
export function listSummaryActions(
  run: RunDetail,
  { isJustFinished, isUploaded }: { isJustFinished: boolean; isUploaded: boolean },
): SummaryAction[] {
  const raceActions = isUploaded ? listRaceActions(run) : [];
  const runActions: SummaryAction[] = isJustFinished ? ['save', 'sticker'] : ['sticker'];
  return run.race?.status === 'finished'
    ? [...raceActions, ...runActions, 'discard']
    : [...runActions, ...raceActions, 'discard'];
}
