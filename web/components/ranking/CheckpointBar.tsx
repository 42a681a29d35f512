import type { ReactElement } from 'react';

import type { RankingRow } from '../../../src/api/generated';
import { calculateCheckpointProgress } from '../../../src/domain/rankingRow';

/** The text beside the bar names the last checkpoint for screen readers. */
export function CheckpointBar({ row, checkpointCount }: { row: RankingRow; checkpointCount: number }): ReactElement {
  const { passedPercent, segmentStates } = calculateCheckpointProgress(row, checkpointCount);
  return (
    <span className="checkpoint-bar" data-section={row.section}>
      {segmentStates ? (
        segmentStates.map((state, index) => <span key={index} className="bar" data-state={state} />)
      ) : (
        <span className="bar">
          <span style={{ width: `${passedPercent}%` }} />
        </span>
      )}
    </span>
  );
}
