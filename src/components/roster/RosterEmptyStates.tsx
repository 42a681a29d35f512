import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { ActionButton, StatePanel } from '../common';

export function NoAthletesPanel({ raceId, onAddGuest }: { raceId: string; onAddGuest: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <StatePanel
      icon="people-outline"
      title={t('organizer.roster.emptyTitle')}
      message={t('organizer.roster.emptyMessage')}
    >
      <ActionButton label={t('races.share.title')} onPress={() => navigation.navigate('ShareRace', { raceId })} />
      <ActionButton variant="text" label={t('organizer.guest.add')} onPress={onAddGuest} />
    </StatePanel>
  );
}

export function NoMatchPanel({ onShowAll }: { onShowAll: () => void }): ReactElement {
  return (
    <StatePanel
      icon="search-outline"
      title={t('organizer.roster.noMatchTitle')}
      message={t('organizer.roster.noMatchMessage')}
    >
      <ActionButton variant="secondary" label={t('organizer.roster.showAll')} onPress={onShowAll} />
    </StatePanel>
  );
}
