import { Stack } from '../stack';

export type WorkoutImportRoutes = {
  ImportWorkout: { raceId?: string } | undefined;
};

export const workoutImportScreens = <Stack.Group>{null}</Stack.Group>;
