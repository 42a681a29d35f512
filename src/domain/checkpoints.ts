/** Presents the server's passages. Matching a track to checkpoints happens only on the server. */

/** Race time at each checkpoint up to the last one passed; null for a missed checkpoint. */
export type PassageTimesS = (number | null)[];

export type CheckpointState = 'passed' | 'missed' | 'next' | 'later';

export interface Leg {
  fromOrder: number;
  splitS: number;
}

export function getCheckpointState(order: number, passageTimesS: PassageTimesS): CheckpointState {
  if (order < passageTimesS.length) return passageTimesS[order] === null ? 'missed' : 'passed';
  return order === passageTimesS.length ? 'next' : 'later';
}

/** Returns the leg from the previous passage to the passage at `order`, or null when either is absent. */
export function findLeg(order: number, passageTimesS: PassageTimesS): Leg | null {
  const fromOrder = passageTimesS.findLastIndex((timeS, index) => index < order && timeS !== null);
  const startS = passageTimesS[fromOrder];
  const endS = passageTimesS[order];
  return startS == null || endS == null ? null : { fromOrder, splitS: endS - startS };
}
