import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { RaceDetail } from '../../api/generated';
import { LOCAL_MUTATION_OPTIONS } from '../../api/queryClient';
import {
  ActionButton,
  ActionFooter,
  ErrorNotice,
  QueryContent,
  Screen,
  ScreenScroll,
  SkeletonBlock,
  TopBar,
} from '../../components/common';
import { RaceInvitation } from '../../components/races/RaceInvitation';
import { PhaseNotice } from '../../components/races/RaceStateNotice';
import { useRace } from '../../hooks/useRace';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatRaceDates } from '../../i18n/raceLabels';
import type { StackScreenProps } from '../../navigation/stack';
import { radius } from '../../theme';

const SKELETON = (
  <>
    <SkeletonBlock height={350} borderRadius={radius.panel} />
    <SkeletonBlock height={150} />
  </>
);

export function ShareRaceScreen({ route }: StackScreenProps<'ShareRace'>): ReactElement {
  const { adapters, apiUrl } = useServices();
  const query = useRace(route.params.raceId);
  const publishedRace = query.data?.status === 'draft' ? undefined : query.data;

  function buildPublicUrl(race: RaceDetail): string {
    return `${apiUrl}/r/${race.publicSlug}`;
  }

  const sharing = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: (race: RaceDetail) =>
      adapters.sharing.shareMessage(
        t('races.share.invitation', {
          name: race.name,
          date: formatRaceDates(race),
          code: race.joinCode,
          url: buildPublicUrl(race),
        }),
      ),
  });

  return (
    <Screen>
      <TopBar title={t('races.share.title')} />
      <ScreenScroll>
        <QueryContent query={query} errorTitle={t('races.detail.loadFailed')} skeleton={SKELETON}>
          {(race) =>
            publishedRace ? (
              <RaceInvitation race={race} publicUrl={buildPublicUrl(race)} />
            ) : (
              <PhaseNotice kind="draft" />
            )
          }
        </QueryContent>
      </ScreenScroll>
      {publishedRace && (
        <ActionFooter>
          <ErrorNotice title={t('races.share.failed')} error={sharing.error} />
          <ActionButton
            icon="share-outline"
            label={t('races.share.submit')}
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate(publishedRace)}
          />
        </ActionFooter>
      )}
    </Screen>
  );
}
