import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, ScreenScroll, TopBar } from '../../components/common';
import { JoinRacePanel } from '../../components/races/JoinRacePanel';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

export function JoinRaceScreen({ navigation, route }: StackScreenProps<'JoinRace'>): ReactElement {
  function openRace(raceId: string): void {
    // Without `target`, the action replaces the top screen, which is Consent after a first sign-in.
    navigation.dispatch({ ...StackActions.replace('RaceDetail', { raceId }), target: navigation.getState().key });
  }

  return (
    <Screen>
      <TopBar title={t('races.join.title')} />
      <ScreenScroll>
        <JoinRacePanel message={t('races.join.message')} initialCode={route.params?.code} onRaceFound={openRace} />
      </ScreenScroll>
    </Screen>
  );
}
