import type { RunDetail, RunSplit } from '../api/generated';
import { closeOpenSegment } from './liveRoute';
import type { LiveTrack } from './liveTrack';
import { calculateMovingTimeMs, type Pause } from './movingTime';
import { calculatePaceSPerKm, METERS_PER_UNIT } from './units';

export type TrackSummary = Pick<
  RunDetail,
  'distanceM' | 'movingTimeS' | 'avgPaceSPerKm' | 'kmSplits' | 'mileSplits' | 'segments'
>;

/** Computes the figures that the server reports for the same points, pauses and end. */
export function summarizeTrack({ state, route }: LiveTrack, pauses: Pause[], endMs: number): TrackSummary {
  const { distanceM } = state;
  const movingTimeS = Math.floor(calculateMovingTimeMs(pauses, endMs) / 1000);

  function buildSplits(unitTimesMs: number[], unitM: number): RunSplit[] {
    const timesS = unitTimesMs.map((timeMs) => Math.floor(timeMs / 1000));
    const splits = timesS.map((timeS, index) => ({ distanceM: unitM, durationS: timeS - (timesS[index - 1] ?? 0) }));
    const remainder = { distanceM: distanceM - splits.length * unitM, durationS: movingTimeS - (timesS.at(-1) ?? 0) };
    const hasRemainderPace = calculatePaceSPerKm(remainder.durationS, remainder.distanceM) !== null;
    return hasRemainderPace ? [...splits, remainder] : splits;
  }

  return {
    distanceM,
    movingTimeS,
    avgPaceSPerKm: calculatePaceSPerKm(movingTimeS, distanceM),
    kmSplits: buildSplits(state.kmTimesMs, METERS_PER_UNIT.km),
    mileSplits: buildSplits(state.mileTimesMs, METERS_PER_UNIT.mi),
    segments: closeOpenSegment(route, state.lastPoint).segments,
  };
}
