import type { ReactElement } from 'react';

import { isNotFoundError } from '../../api/notFoundError';
import {
  QueryContent,
  Screen,
  ScreenScroll,
  SkeletonHeadlineCard,
  SkeletonSection,
  TopBar,
} from '../../components/common';
import { AthletePassages } from '../../components/ranking/AthletePassages';
import { AthleteResultCard } from '../../components/ranking/AthleteResultCard';
import { useAthleteSplits } from '../../hooks/useAthleteSplits';
import { useRace } from '../../hooks/useRace';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

const SKELETON = (
  <>
    <SkeletonHeadlineCard height={146} />
    <SkeletonSection rowCount={4} />
  </>
);

export function AthleteSplitsScreen({ route }: StackScreenProps<'AthleteSplits'>): ReactElement {
  const { raceId, bib } = route.params;
  const raceQuery = useRace(raceId);
  const splitsQuery = useAthleteSplits(raceId, raceQuery.data?.publicSlug, bib);
  // A removed or deleted athlete must not stay on the screen as stale data.
  const currentSplits = isNotFoundError(splitsQuery.error) ? undefined : splitsQuery.data;
  const combinedQuery = {
    data: raceQuery.data && currentSplits && { race: raceQuery.data, splits: currentSplits },
    error: splitsQuery.error ?? raceQuery.error,
    isFetching: splitsQuery.isFetching || raceQuery.isFetching,
    refetch: () => Promise.all([splitsQuery.refetch(), raceQuery.refetch()]),
  };

  return (
    <Screen>
      <TopBar title={t('ranking.titles.splits')} subtitle={raceQuery.data?.name} />
      <ScreenScroll onRefresh={combinedQuery.refetch}>
        <QueryContent query={combinedQuery} skeleton={SKELETON} errorTitle={t('ranking.splits.loadFailed')}>
          {({ race, splits }) => (
            <>
              <AthleteResultCard splits={splits} checkpoints={race.checkpoints} />
              <AthletePassages race={race} splits={splits} />
            </>
          )}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}
