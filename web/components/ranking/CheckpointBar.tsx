import type { ReactElement } from 'react';

import type { RankingRow } from '../../../src/api/generated';
import { MAX_SEGMENT_COUNT } from '../../../src/domain/rankingLayout';

/** One segment for each checkpoint after the start. The text beside it names the last checkpoint for screen readers. */
export function CheckpointBar({ row, checkpointCount }: { row: RankingRow; checkpointCount: number }): ReactElement {
  const segmentCount = checkpointCount - 1;
  const passedCount = row.lastCheckpointOrder ?? 0;
  return (
    <span className="checkpoint-bar" data-section={row.section}>
      {segmentCount > MAX_SEGMENT_COUNT ? (
        <span className="bar">
          <span style={{ width: `${(100 * passedCount) / segmentCount}%` }} />
        </span>
      ) : (
        Array.from({ length: segmentCount }, (_, index) => (
          <span
            key={index}
            className="bar"
            data-passed={index < passedCount}
            data-missed={row.missedCheckpointOrders.includes(index + 1)}
          />
        ))
      )}
    </span>
  );
}
