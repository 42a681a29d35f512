import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';

import type { WorkoutReadResult } from '../adapters/healthStore/types';
import { LOCAL_MUTATION_OPTIONS } from '../api/queryClient';
import { type MeasuredWorkout, measureWorkout, type Workout, type WorkoutPoint } from '../domain/workout';
import { getImportPeriodStartMs } from '../domain/workoutEligibility';
import { useServices } from './useServices';

interface MeasuredWorkouts {
  /** Newest first. */
  measuredWorkouts: MeasuredWorkout[];
  /** Takes a workout's id. Its data is null after a refusal. */
  routeRequest: UseMutationResult<WorkoutPoint[] | null, Error, string>;
}

/** Asks for health access, then reads the workouts of the import period, again on each return to the app. */
export function useWorkouts(): UseQueryResult<WorkoutReadResult> {
  const { healthStore, clock } = useServices().adapters;
  // Closing Android's dialog is itself a return to the app, so asking on every read would never end.
  const hasRequestedAccess = useRef(false);

  return useQuery({
    queryKey: ['workouts'],
    queryFn: async () => {
      if (!hasRequestedAccess.current) await healthStore.requestAccess();
      hasRequestedAccess.current = true;
      const result = await healthStore.readWorkouts(getImportPeriodStartMs(clock.getTimeMs()));
      // No dialog was shown, so the request is repeated once the health app is installed.
      if (result.access === 'installRequired') hasRequestedAccess.current = false;
      return result;
    },
    // Health data stays in memory only while the screen is open.
    gcTime: 0,
    retry: false,
  });
}

/** Measures `workouts`, including the withheld routes that the user has released since. */
export function useMeasuredWorkouts(workouts: Workout[]): MeasuredWorkouts {
  const { healthStore } = useServices().adapters;
  const [pointsByWorkoutId, setPointsByWorkoutId] = useState<Record<string, WorkoutPoint[] | null>>({});

  const routeRequest = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: (workoutId: string) => healthStore.requestRoute(workoutId),
    onSuccess: (points, workoutId) => setPointsByWorkoutId((previous) => ({ ...previous, [workoutId]: points })),
  });
  const measuredWorkouts = useMemo(
    () =>
      workouts
        .map((workout) => measureWorkout({ ...workout, points: pointsByWorkoutId[workout.id] ?? workout.points }))
        .sort((first, second) => second.startedAtMs - first.startedAtMs),
    [workouts, pointsByWorkoutId],
  );

  return { measuredWorkouts, routeRequest };
}
