import type { ReactElement } from 'react';

import { ErrorPanel, Screen, ScreenScroll, TopBar } from '../../components/common';
import { HealthAccessPanel, ReadFailurePanel } from '../../components/workoutImport/HealthPanels';
import { ImportForm } from '../../components/workoutImport/ImportForm';
import { ImportSkeleton } from '../../components/workoutImport/ImportSkeleton';
import { useMyRaces } from '../../hooks/useMyRaces';
import { useWorkouts } from '../../hooks/useWorkouts';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

export function ImportWorkoutScreen({ route }: StackScreenProps<'ImportWorkout'>): ReactElement {
  const workoutQuery = useWorkouts();
  const raceQuery = useMyRaces();
  const workouts = workoutQuery.data?.workouts ?? [];

  function renderFallback(): ReactElement {
    if (workoutQuery.isError) {
      return <ReadFailurePanel isRetrying={workoutQuery.isFetching} onRetry={workoutQuery.refetch} />;
    }
    if (workoutQuery.data && workouts.length === 0) {
      const { data, isFetching, refetch } = workoutQuery;
      return <HealthAccessPanel access={data.access} isRetrying={isFetching} onRetry={refetch} />;
    }
    if (raceQuery.isLoadingError) {
      const { error, isFetching, refetch } = raceQuery;
      return <ErrorPanel title={t('races.list.loadFailed')} error={error} isRetrying={isFetching} onRetry={refetch} />;
    }
    return <ImportSkeleton />;
  }

  return (
    <Screen>
      <TopBar title={t('workoutImport.title')} />
      {workouts.length > 0 && raceQuery.data ? (
        <ImportForm
          workouts={workouts}
          registeredRaces={raceQuery.data.registered}
          initialRaceId={route.params?.raceId}
          refreshError={workoutQuery.error ?? raceQuery.error}
          onRefresh={() => Promise.all([workoutQuery.refetch(), raceQuery.refetch()])}
        />
      ) : (
        <ScreenScroll>{renderFallback()}</ScreenScroll>
      )}
    </Screen>
  );
}
