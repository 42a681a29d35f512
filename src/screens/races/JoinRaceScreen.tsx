import type { ReactElement } from 'react';

import { Screen, ScreenScroll, TopBar } from '../../components/common';
import { JoinRacePanel } from '../../components/races/JoinRacePanel';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

export function JoinRaceScreen({ navigation, route }: StackScreenProps<'JoinRace'>): ReactElement {
  return (
    <Screen>
      <TopBar title={t('races.join.title')} />
      <ScreenScroll>
        <JoinRacePanel
          message={t('races.join.message')}
          initialCode={route.params?.code}
          onRaceFound={(raceId) => navigation.replace('RaceDetail', { raceId })}
        />
      </ScreenScroll>
    </Screen>
  );
}
