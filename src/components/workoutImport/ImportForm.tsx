import { type ReactElement, useState } from 'react';

import type { MeasuredWorkout, Workout } from '../../domain/workout';
import {
  findDefaultImportRace,
  findIneligibility,
  IMPORT_PERIOD_DAYS,
  type ImportRace,
  listImportRaces,
} from '../../domain/workoutEligibility';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRecentRuns } from '../../hooks/useRecentRuns';
import { useServices } from '../../hooks/useServices';
import { useWorkoutImport } from '../../hooks/useWorkoutImport';
import { useMeasuredWorkouts } from '../../hooks/useWorkouts';
import { t } from '../../i18n';
import { space } from '../../theme';
import { AppText, Column, InlineNotice, ScreenScroll, SectionHeader, StaleDataNotice } from '../common';
import { MissingRoutesNotice } from './HealthPanels';
import { ImportFooter } from './ImportFooter';
import { TargetField } from './TargetField';
import { WorkoutCard } from './WorkoutCard';

interface ImportFormProps {
  workouts: Workout[];
  registeredRaces: ImportRace[];
  initialRaceId: string | undefined;
  refreshError: unknown;
  onRefresh: () => Promise<unknown>;
}

function ConnectionNotice({ refreshError }: Pick<ImportFormProps, 'refreshError'>): ReactElement {
  if (useIsOnline()) return <StaleDataNotice error={refreshError} />;
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.staleData.offlineTitle')}
      message={t('workoutImport.offline')}
    />
  );
}

export function ImportForm({
  workouts,
  registeredRaces,
  initialRaceId,
  refreshError,
  onRefresh,
}: ImportFormProps): ReactElement {
  const nowMs = useServices().adapters.clock.getTimeMs();
  const recentRuns = useRecentRuns();
  const workoutImport = useWorkoutImport();
  const { measuredWorkouts, routeRequest } = useMeasuredWorkouts(workouts);
  // Null is the choice of history only, and undefined is no choice yet.
  const [chosenRaceId, setChosenRaceId] = useState<string | null | undefined>(initialRaceId);
  const [chosenWorkoutId, setChosenWorkoutId] = useState<string>();

  const races = listImportRaces(registeredRaces, nowMs);
  const raceId = chosenRaceId === undefined ? findDefaultImportRace(races, nowMs)?.id : chosenRaceId;
  const race = races.find(({ id }) => id === raceId) ?? null;
  const selectedWorkout = measuredWorkouts
    .filter((workout) => workout.routeStatus === 'available' && !findIneligibility(workout, race, recentRuns))
    .find(({ id }) => id === chosenWorkoutId);
  const isBusy = workoutImport.isPending || routeRequest.isPending;

  function selectRace(newRace: ImportRace | null): void {
    setChosenRaceId(newRace?.id ?? null);
    workoutImport.reset();
  }

  function selectWorkout({ id, routeStatus }: MeasuredWorkout): void {
    setChosenWorkoutId(id);
    workoutImport.reset();
    if (routeStatus === 'consentRequired') routeRequest.mutate(id);
    else routeRequest.reset();
  }

  return (
    <>
      <ScreenScroll onRefresh={onRefresh}>
        <ConnectionNotice refreshError={refreshError} />
        <TargetField races={races} selectedRace={race} nowMs={nowMs} isDisabled={isBusy} onChange={selectRace} />
        {measuredWorkouts.every(({ routeStatus }) => routeStatus === 'missing') && <MissingRoutesNotice />}
        <SectionHeader
          title={t('workoutImport.list.title')}
          caption={t('workoutImport.list.period', { count: IMPORT_PERIOD_DAYS })}
        />
        <Column role="radiogroup" aria-label={t('workoutImport.list.title')} gap={space.cardGap}>
          {measuredWorkouts.map((workout) => (
            <WorkoutCard
              key={workout.id}
              workout={workout}
              ineligibility={findIneligibility(workout, race, recentRuns)}
              isSelected={workout === selectedWorkout}
              isDisabled={isBusy}
              onSelect={() => selectWorkout(workout)}
            />
          ))}
        </Column>
        <AppText variant="caption" color="textMuted">
          {t('workoutImport.list.distanceNote')}
        </AppText>
      </ScreenScroll>
      <ImportFooter
        workout={selectedWorkout}
        race={race}
        isRouteWithheld={routeRequest.isError || routeRequest.data === null}
        workoutImport={workoutImport}
      />
    </>
  );
}
