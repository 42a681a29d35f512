import { type ReactElement, useState } from 'react';

import type { RaceDetail } from '../../api/generated';
import {
  IconButton,
  QueryContent,
  Screen,
  ScreenScroll,
  SkeletonBlock,
  SkeletonMetricCard,
  TopBar,
} from '../../components/common';
import { RaceDetailContent } from '../../components/races/RaceDetailContent';
import { RaceFooter } from '../../components/races/RaceFooter';
import { RegisterSheet } from '../../components/races/RegisterSheet';
import { joinDetails } from '../../domain/format';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useRace } from '../../hooks/useRace';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';
import { radius } from '../../theme';

const CLOCK_INTERVAL_MS = 5000;

const SKELETON = (
  <>
    <SkeletonBlock height={296} borderRadius={radius.panel} />
    <SkeletonBlock height={32} width="70%" borderRadius={radius.tag} />
    <SkeletonBlock height={14} width="35%" />
    <SkeletonMetricCard />
  </>
);

function formatSubtitle({ mode, status, joinCode }: RaceDetail): string {
  return joinDetails(t(`races.detail.mode.${mode}`), status !== 'draft' && t('races.detail.code', { code: joinCode }));
}

export function RaceDetailScreen({ navigation, route }: StackScreenProps<'RaceDetail'>): ReactElement {
  const { raceId } = route.params;
  const query = useRace(raceId);
  const nowMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const [isRegistering, setIsRegistering] = useState(false);
  useRefetchOnFocus(query.refetch);
  const race = query.data;
  const isPublished = race !== undefined && race.status !== 'draft';

  function openRunSetup(): void {
    navigation.popTo('Home', { screen: 'Run', params: { raceId } });
  }

  return (
    <Screen>
      <TopBar
        title={race?.name ?? t('races.detail.title')}
        subtitle={race && formatSubtitle(race)}
        trailing={
          isPublished && (
            <IconButton
              icon="share-outline"
              label={t('races.share.title')}
              onPress={() => navigation.navigate('ShareRace', { raceId })}
            />
          )
        }
      />
      {/* The key resets the scroll offset after registering, so that the new bib is in view. */}
      <ScreenScroll key={race?.registration?.id} onRefresh={query.refetch}>
        <QueryContent query={query} errorTitle={t('races.detail.loadFailed')} skeleton={SKELETON}>
          {(loadedRace) => <RaceDetailContent race={loadedRace} nowMs={nowMs} onRun={openRunSetup} />}
        </QueryContent>
      </ScreenScroll>
      {race && <RaceFooter race={race} nowMs={nowMs} onRegister={() => setIsRegistering(true)} onRun={openRunSetup} />}
      {race && isRegistering && <RegisterSheet race={race} onClose={() => setIsRegistering(false)} />}
    </Screen>
  );
}
