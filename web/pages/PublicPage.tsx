import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { getPublicRaceOptions } from '../../src/api/generated/@tanstack/react-query.gen';
import { isNotFoundError } from '../../src/api/notFoundError';
import { RANKING_POLL_INTERVAL_MS } from '../../src/api/rankingPush';
import { t } from '../../src/i18n';
import { LoadFailurePanel, StatePanel } from '../components/common/StatePanel';
import { TopBar } from '../components/common/TopBar';
import { RacePage } from './RacePage';

// The name, course and categories of a published race rarely change.
const RACE_POLL_INTERVAL_MS = 60_000;
const SKELETON_ROW_COUNT = 9;

function StatePage({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <TopBar />
      <main className="state-page">{children}</main>
    </>
  );
}

function PageSkeleton(): ReactElement {
  return (
    <div role="progressbar" aria-label={t('common.loading')} className="page-skeleton">
      <div>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <div key={index} className="skeleton" />
        ))}
      </div>
      <div className="skeleton" />
    </div>
  );
}

/** Loads the race, and shows it or the reason that it is unavailable. */
export function PublicPage({ slug }: { slug: string }): ReactElement {
  const raceQuery = useQuery({
    ...getPublicRaceOptions({ path: { slug } }),
    refetchInterval: ({ state }) => {
      if (isNotFoundError(state.error)) return false;
      return state.data ? RACE_POLL_INTERVAL_MS : RANKING_POLL_INTERVAL_MS;
    },
  });

  if (isNotFoundError(raceQuery.error)) {
    return (
      <StatePage>
        <StatePanel
          icon="flag"
          headingTag="h1"
          title={t('publicPage.unknownRace.title')}
          message={t('publicPage.unknownRace.message')}
        />
      </StatePage>
    );
  }
  if (raceQuery.data) return <RacePage slug={slug} race={raceQuery.data} />;
  return (
    <StatePage>
      {raceQuery.isError ? (
        <LoadFailurePanel headingTag="h1" title={t('ranking.loadFailed')} onRetry={raceQuery.refetch} />
      ) : (
        <PageSkeleton />
      )}
    </StatePage>
  );
}
