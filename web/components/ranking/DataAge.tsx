import type { ReactElement } from 'react';

import { RANKING_POLL_INTERVAL_MS } from '../../../src/api/rankingPush';
import { useSystemTimeMs } from '../../../src/hooks/useSystemTimeMs';
import { t } from '../../../src/i18n';
import { formatDataAge } from '../../../src/i18n/rankingLabels';
import type { PublicRanking } from '../../hooks/usePublicRanking';

export function DataAge({ ranking }: { ranking: PublicRanking }): ReactElement | null {
  const nowMs = useSystemTimeMs();
  if (!ranking.summary) return null;
  const connection = ranking.isConnectionLost ? 'disconnected' : 'connected';
  const age = formatDataAge(nowMs - ranking.receivedAtMs);
  return (
    <p className={`data-age caption ${connection}`}>
      <span className="dot" />
      {t(`publicPage.age.${connection}`, { age, intervalS: RANKING_POLL_INTERVAL_MS / 1000 })}
    </p>
  );
}
