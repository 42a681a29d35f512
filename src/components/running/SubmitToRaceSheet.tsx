import { type ReactElement, useState } from 'react';

import type { RaceSummary } from '../../api/generated';
import { formatShortDistance, joinDetails } from '../../domain/format';
import { listRacesForSubmission } from '../../domain/raceChoices';
import type { SummaryRun } from '../../domain/runSummary';
import { useMyRaces } from '../../hooks/useMyRaces';
import { useUnits } from '../../hooks/useProfile';
import { useRunSubmission } from '../../hooks/useRunSubmission';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatRaceSchedule } from '../../i18n/raceLabels';
import { ActionButton, BibTag, BottomSheet, Column, InlineNotice, QueryContent, SkeletonBlock } from '../common';
import { ChoiceCard } from './ChoiceCard';
import { SubmissionFailure } from './SubmissionFailure';

interface SubmitToRaceSheetProps {
  run: SummaryRun;
  onClose: () => void;
}

function SubmissionForm({ run, races, onClose }: SubmitToRaceSheetProps & { races: RaceSummary[] }): ReactElement {
  const units = useUnits();
  const nowMs = useServices().adapters.clock.getTimeMs();
  const submission = useRunSubmission(run.id, onClose);
  const [chosenRaceId, setChosenRaceId] = useState(run.race?.id);
  const selectedRace = races.find(({ id }) => id === chosenRaceId) ?? races[0];

  if (!selectedRace) {
    return (
      <InlineNotice
        tone="neutral"
        icon="flag-outline"
        title={t('summary.submit.emptyTitle')}
        message={t('summary.submit.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Column role="radiogroup" aria-label={t('summary.submit.list')} gap={8}>
        {races.map((race) => (
          <ChoiceCard
            key={race.id}
            title={race.name}
            subtitle={joinDetails(
              formatShortDistance(race.courseDistanceM ?? 0, units),
              formatRaceSchedule(race, nowMs),
            )}
            leading={race.registration && <BibTag bib={race.registration.bib} />}
            isSelected={race === selectedRace}
            onSelect={() => setChosenRaceId(race.id)}
          />
        ))}
      </Column>
      <SubmissionFailure submission={submission} />
      <ActionButton
        icon="flag"
        label={t('summary.submit.confirm')}
        isBusy={submission.isPending}
        onPress={() => submission.mutate({ raceId: selectedRace.id })}
      />
    </>
  );
}

export function SubmitToRaceSheet({ run, onClose }: SubmitToRaceSheetProps): ReactElement {
  return (
    <BottomSheet title={t('summary.submit.title')} subtitle={t('summary.submit.subtitle')} onClose={onClose}>
      <QueryContent
        query={useMyRaces()}
        errorTitle={t('races.list.loadFailed')}
        skeleton={<SkeletonBlock height={70} />}
      >
        {({ registered }) => (
          <SubmissionForm run={run} races={listRacesForSubmission(registered, run)} onClose={onClose} />
        )}
      </QueryContent>
    </BottomSheet>
  );
}
