import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getAwardsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { AwardList } from '../../components/awards/AwardList';
import { QueryContent, Screen, ScreenScroll, SkeletonBlock, SkeletonSection, TopBar } from '../../components/common';
import { useRace } from '../../hooks/useRace';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

const POLL_INTERVAL_MS = 15_000;

const SKELETON = (
  <>
    <SkeletonBlock height={44} width="60%" />
    <SkeletonSection rowCount={3} />
    <SkeletonSection rowCount={3} />
  </>
);

export function AwardsScreen({ route }: StackScreenProps<'Awards'>): ReactElement {
  const { raceId } = route.params;
  const race = useRace(raceId).data;
  const query = useQuery({ ...getAwardsOptions({ path: { race_id: raceId } }), refetchInterval: POLL_INTERVAL_MS });

  return (
    <Screen>
      <TopBar title={t('organizer.awards.title')} subtitle={race?.name} />
      <ScreenScroll onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={SKELETON} errorTitle={t('organizer.awards.loadFailed')}>
          {(awards) => <AwardList raceId={raceId} awards={awards} isOrganizer={race?.isOrganizer ?? false} />}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}
