import type { AthleteSplits, RaceCheckpoint, RaceStatus } from '../api/generated';
import { findLeg, type PassageTimesS } from './checkpoints';
import { calculatePaceSPerKm } from './units';

export interface Passages {
  checkpoints: RaceCheckpoint[];
  passageTimesS: PassageTimesS;
  positions: (number | null)[];
}

export interface LegPace {
  endDistanceM: number;
  paceSPerKm: number;
}

export type SplitsNotice = 'dq' | 'underReview' | 'manual' | 'notStarted' | 'didNotStart';

/** Returns the reason that the splits are not an ordinary GPS result, or null. */
export function findSplitsNotice({ row, passageTimesS }: AthleteSplits, raceStatus: RaceStatus): SplitsNotice | null {
  if (row.section === 'dq' || row.section === 'underReview') return row.section;
  if (row.isManual) return 'manual';
  if (passageTimesS.length > 0) return null;
  return raceStatus === 'closed' ? 'didNotStart' : 'notStarted';
}

/** A manual time lists the start and the timed checkpoints only: the others were not tracked, so not missed. */
export function selectPassages(splits: AthleteSplits, checkpoints: RaceCheckpoint[]): Passages {
  const { passageTimesS, passagePositions } = splits;
  if (!splits.row.isManual) return { checkpoints, passageTimesS, positions: passagePositions };
  const timedCheckpoints = checkpoints.filter(({ order }) => order === 0 || passageTimesS[order] != null);
  return {
    checkpoints: timedCheckpoints,
    passageTimesS: timedCheckpoints.map(({ order }) => passageTimesS[order] ?? 0),
    positions: timedCheckpoints.map(({ order }) => passagePositions[order] ?? null),
  };
}

/** Returns the pace between consecutive passages. The leg after a missed checkpoint spans both distances. */
export function calculateLegPaces({ checkpoints, passageTimesS }: Passages): LegPace[] {
  return checkpoints.flatMap(({ distanceFromStartM: endDistanceM }, index) => {
    const leg = findLeg(index, passageTimesS);
    const fromCheckpoint = leg && checkpoints[leg.fromOrder];
    if (!fromCheckpoint) return [];
    const paceSPerKm = calculatePaceSPerKm(leg.splitS, endDistanceM - fromCheckpoint.distanceFromStartM);
    return paceSPerKm === null ? [] : [{ endDistanceM, paceSPerKm }];
  });
}
