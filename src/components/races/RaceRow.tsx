import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { OwnRegistration, RaceSummary } from '../../api/generated';
import { formatElapsedTime, formatShortDistance, joinDetails } from '../../domain/format';
import { getRacePhase } from '../../domain/raceWindow';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatRaceDates } from '../../i18n/raceLabels';
import { AppText, BibTag, Column, ListRow } from '../common';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { SectionTag } from '../ranking/SectionTag';
import { CapacityTag, FinishTag, PhaseTag } from './RaceTags';

export interface RaceItemProps {
  race: RaceSummary;
  nowMs: number;
}

function RegistrationAccessory({ registration }: { registration: OwnRegistration }): ReactElement {
  const { status, raceTimeS, bib, isManual, isUnderReview } = registration;
  if (status === 'dq' || status === 'dnf') return <SectionTag section={status} />;
  if (raceTimeS === null) return <BibTag bib={bib} />;
  return (
    <Column align="flex-end" gap={2}>
      <AppText variant="metricSm">{formatElapsedTime(raceTimeS)}</AppText>
      {(isManual || isUnderReview) && <FinishTag registration={registration} />}
    </Column>
  );
}

function RaceAccessory({ race, nowMs }: RaceItemProps): ReactElement {
  if (race.registration) return <RegistrationAccessory registration={race.registration} />;
  const phase = getRacePhase(race, nowMs);
  const showsCapacity = phase === 'beforeWindow' || (phase === 'inWindow' && !race.isOrganizer);
  return showsCapacity ? <CapacityTag race={race} /> : <PhaseTag phase={phase} mode={race.mode} />;
}

export function RaceRow({ race, nowMs }: RaceItemProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const isVirtual = race.mode === 'virtual';
  return (
    <ListRow
      title={race.name}
      subtitle={joinDetails(
        formatRaceDates(race, nowMs),
        isVirtual && t('races.virtual'),
        race.courseDistanceM !== null && formatShortDistance(race.courseDistanceM, units),
      )}
      leading={
        <RouteThumbnail segments={[race.thumbnail]} fallbackIcon={isVirtual ? 'globe-outline' : 'flag-outline'} />
      }
      trailing={<RaceAccessory race={race} nowMs={nowMs} />}
      onPress={() => navigation.navigate(race.status === 'draft' ? 'RaceEditor' : 'RaceDetail', { raceId: race.id })}
    />
  );
}
