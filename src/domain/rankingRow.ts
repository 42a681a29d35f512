/** What a ranking row shows, in the app and on the public page. */
import type { RankingRow } from '../api/generated';

// More segments than this are too narrow to distinguish.
const MAX_SEGMENT_COUNT = 10;

export type SegmentState = 'passed' | 'missed' | 'later';

interface CheckpointProgress {
  passedPercent: number;
  /** One state for each checkpoint after the start. Null for a long course, whose bar is continuous. */
  segmentStates: SegmentState[] | null;
}

/** Tells whether the position reflects a time. At the start checkpoint, every athlete has position 1 and 0:00. */
export function hasRankedTime(row: RankingRow): row is RankingRow & { position: number; timeS: number } {
  return row.position !== null && row.timeS !== null && row.lastCheckpointOrder !== 0;
}

/** Returns 0 unless the athlete is on the course. */
export function getLivePositionChange(row: RankingRow): number {
  return row.section === 'onCourse' ? row.positionChange : 0;
}

export function calculateCheckpointProgress(row: RankingRow, checkpointCount: number): CheckpointProgress {
  const segmentCount = checkpointCount - 1;
  const lastOrder = row.lastCheckpointOrder ?? 0;
  const passedPercent = (100 * lastOrder) / segmentCount;
  if (segmentCount > MAX_SEGMENT_COUNT) return { passedPercent, segmentStates: null };

  const segmentStates = Array.from({ length: segmentCount }, (_, index): SegmentState => {
    const order = index + 1;
    if (row.missedCheckpointOrders.includes(order)) return 'missed';
    return order <= lastOrder ? 'passed' : 'later';
  });
  return { passedPercent, segmentStates };
}
