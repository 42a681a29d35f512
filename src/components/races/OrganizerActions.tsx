import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RaceDetail } from '../../api/generated';
import { t } from '../../i18n';
import { ActionButton, IconDisc, InlineNotice, ListCard, ListRow, SectionHeader } from '../common';

const LINKS = [
  { screen: 'Registrations', icon: 'people-outline', titleKey: 'races.organizer.registrations' },
  { screen: 'RaceEditor', icon: 'create-outline', titleKey: 'races.organizer.edit' },
  { screen: 'Awards', icon: 'trophy-outline', titleKey: 'races.organizer.awards' },
] as const;

/** The organizer's links for a published race. */
export function OrganizerActions({ race }: { race: RaceDetail }): ReactElement {
  const navigation = useNavigation();
  const params = { raceId: race.id };
  const needsPayment = race.athleteLimit > race.effectiveAthleteLimit && race.status !== 'closed';

  return (
    <>
      <SectionHeader title={t('races.organizer.title')} />
      {needsPayment && (
        <InlineNotice
          tone="warning"
          icon="card-outline"
          title={t('races.organizer.unpaidTitle', { limit: race.athleteLimit })}
          message={t('races.organizer.unpaidMessage', { limit: race.effectiveAthleteLimit })}
        >
          <ActionButton
            isCompact
            variant="inverse"
            label={t('races.organizer.pay')}
            onPress={() => navigation.navigate('Payment', params)}
          />
        </InlineNotice>
      )}
      <ListCard>
        {LINKS.map(({ screen, icon, titleKey }) => (
          <ListRow
            key={screen}
            title={t(titleKey)}
            leading={<IconDisc icon={icon} />}
            onPress={() => navigation.navigate(screen, params)}
          />
        ))}
      </ListCard>
    </>
  );
}
