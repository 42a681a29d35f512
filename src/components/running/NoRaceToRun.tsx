import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RaceDetail } from '../../api/generated';
import { formatDateTime } from '../../domain/dates';
import { t } from '../../i18n';
import { ActionButton } from '../common';
import { EmptyChoice } from './EmptyChoice';

/** `nextRace` is the registered race that opens next, if there is one. */
export function NoRaceToRun({ nextRace }: { nextRace: RaceDetail | undefined }): ReactElement {
  const navigation = useNavigation();
  if (!nextRace) {
    return (
      <EmptyChoice
        icon="flag-outline"
        title={t('run.setup.race.emptyTitle')}
        message={t('run.setup.race.emptyMessage')}
      >
        <ActionButton
          isCompact
          label={t('run.setup.race.find')}
          onPress={() => navigation.navigate('Home', { screen: 'Races' })}
        />
      </EmptyChoice>
    );
  }
  const windowStart = new Date(nextRace.windowStart);
  const message = t('run.setup.race.laterMessage', {
    name: nextRace.name,
    date: formatDateTime(windowStart, 'weekdayDayMonth'),
    time: formatDateTime(windowStart, 'time'),
  });
  return (
    <EmptyChoice icon="calendar-outline" title={t('run.setup.race.laterTitle')} message={message}>
      <ActionButton
        isCompact
        label={t('run.setup.race.view')}
        onPress={() => navigation.navigate('RaceDetail', { raceId: nextRace.id })}
      />
    </EmptyChoice>
  );
}
