import { ImportWorkoutScreen } from '../../screens/run/ImportWorkoutScreen';
import { Stack } from '../stack';

export type WorkoutImportRoutes = {
  /** `raceId` preselects that race. */
  ImportWorkout: { raceId?: string } | undefined;
};

export const workoutImportScreens = <Stack.Screen name="ImportWorkout" component={ImportWorkoutScreen} />;
