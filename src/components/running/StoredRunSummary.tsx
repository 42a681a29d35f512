import type { ReactElement } from 'react';

import type { RunListItem } from '../../api/generated';
import { t } from '../../i18n';
import { radius } from '../../theme';
import { ActionButton, SkeletonBlock, SkeletonGroup } from '../common';
import { FinishCard } from './FinishCard';
import { UnavailableRouteCard } from './RunRouteCard';
import { SummaryMetrics } from './SummaryMetrics';

interface StoredRunSummaryProps {
  run: RunListItem;
  detailQuery: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** The figures that history stores, shown until the route and splits have loaded. */
export function StoredRunSummary({ run, detailQuery }: StoredRunSummaryProps): ReactElement {
  return (
    <>
      <FinishCard run={run} />
      <SummaryMetrics run={run} bestPaceSPerKm={null} />
      {detailQuery.error ? (
        <>
          <UnavailableRouteCard />
          <ActionButton
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('common.tryAgain')}
            isBusy={detailQuery.isFetching}
            onPress={detailQuery.refetch}
          />
        </>
      ) : (
        <SkeletonGroup>
          <SkeletonBlock height={224} borderRadius={radius.panel} />
        </SkeletonGroup>
      )}
    </>
  );
}
