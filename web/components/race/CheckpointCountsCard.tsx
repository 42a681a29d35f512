import type { ReactElement } from 'react';

import type { RaceCheckpoint, RankingSummary, Units } from '../../../src/api/generated';
import { listCheckpointCounts } from '../../../src/domain/publicRace';
import { i18n, t } from '../../../src/i18n';
import { formatCheckpointName } from '../../../src/i18n/labels';

interface CheckpointCountsCardProps {
  summary: RankingSummary;
  checkpoints: RaceCheckpoint[];
  units: Units;
}

export function CheckpointCountsCard({ summary, checkpoints, units }: CheckpointCountsCardProps): ReactElement | null {
  const maxCount = Math.max(0, ...summary.lastCheckpointCounts);
  if (maxCount === 0) return null;
  return (
    <section className="card" aria-label={t('publicPage.checkpointCounts.title')}>
      <div className="card-header">
        <h2>{t('publicPage.checkpointCounts.title')}</h2>
        <p className="caption">{t('publicPage.counts.athletes')}</p>
      </div>
      <ul className="checkpoint-counts">
        {listCheckpointCounts(summary.lastCheckpointCounts).map(({ order, athleteCount }) => (
          <li key={order}>
            <span className="caption">{formatCheckpointName(checkpoints, order, units)}</span>
            <span className="bar" data-finish={order === checkpoints.length - 1}>
              <span style={{ width: `${(100 * athleteCount) / maxCount}%` }} />
            </span>
            <span className="numeral">{athleteCount.toLocaleString(i18n.language)}</span>
          </li>
        ))}
      </ul>
    </section>
  );
}
