import type { ReactElement } from 'react';

import type { RaceDetail } from '../../api/generated';
import { getRacePhase } from '../../domain/raceWindow';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatRaceDates } from '../../i18n/raceLabels';
import { AppText, Column } from '../common';
import { CategoryList } from './CategoryList';
import { EntryActions } from './EntryActions';
import { OrganizerActions } from './OrganizerActions';
import { OwnResult } from './OwnResult';
import { RaceBib } from './RaceBib';
import { RaceCourseCard } from './RaceCourseCard';
import { RaceFactsCard } from './RaceFactsCard';
import { RaceStateNotice } from './RaceStateNotice';

interface RaceDetailContentProps {
  race: RaceDetail;
  nowMs: number;
  onRun: () => void;
}

/** The map leads until the viewer registers; then their bib does. */
export function RaceDetailContent({ race, nowMs, onRun }: RaceDetailContentProps): ReactElement {
  const { displayName } = useProfile();
  const { registration } = race;
  const phase = getRacePhase(race, nowMs);
  const organizerActions = race.isOrganizer && phase !== 'draft' && <OrganizerActions race={race} />;

  if (!registration) {
    return (
      <>
        <RaceStateNotice race={race} phase={phase} />
        <RaceCourseCard race={race} mapHeight={race.isOrganizer ? 168 : 232} />
        <Column gap={2}>
          <AppText variant="displayMd">{race.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatRaceDates(race)}
          </AppText>
        </Column>
        <RaceFactsCard race={race} />
        {organizerActions}
        <CategoryList race={race} />
      </>
    );
  }

  const category = race.categories.find(({ id }) => id === registration.categoryId);
  return (
    <>
      <RaceBib
        raceName={race.name}
        bib={registration.bib}
        athleteName={displayName}
        categoryName={category?.name ?? t('races.bib.overall')}
      />
      <RaceStateNotice race={race} phase={phase} />
      <OwnResult race={race} registration={registration} />
      <RaceFactsCard race={race} />
      {organizerActions}
      <RaceCourseCard race={race} mapHeight={200} />
      <CategoryList race={race} />
      <EntryActions race={race} registration={registration} nowMs={nowMs} onRun={onRun} />
    </>
  );
}
