import type { Workout, WorkoutPoint } from '../../domain/workout';

/** `installRequired` also covers a health app that is too old. */
export type HealthAccess = 'granted' | 'denied' | 'installRequired' | 'unsupported';

export interface WorkoutReadResult {
  access: HealthAccess;
  /** In any order. Empty unless access is granted. */
  workouts: Workout[];
}

export interface HealthStoreAdapter {
  provider: 'healthKit' | 'healthConnect';
  /** Shows the system's dialog for read access where it is needed. Await it before the first readWorkouts. */
  requestAccess(): Promise<void>;
  /** Reads the workouts that started from `sinceMs` on. It never shows a dialog. */
  readWorkouts(sinceMs: number): Promise<WorkoutReadResult>;
  /** Asks the user for a route that readWorkouts withheld, one call at a time. Resolves to null if they refuse. */
  requestRoute(workoutId: string): Promise<WorkoutPoint[] | null>;
  /** Opens the health app, where permissions are changed, or its store page if it must be installed. */
  openHealthApp(): Promise<void>;
}
