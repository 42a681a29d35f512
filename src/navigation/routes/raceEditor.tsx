import { Stack } from '../stack';

export type RaceEditorRoutes = {
  /** Creates a race, or edits the race with raceId. */
  RaceEditor: { raceId?: string } | undefined;
};

export const raceEditorScreens = <Stack.Group>{null}</Stack.Group>;
