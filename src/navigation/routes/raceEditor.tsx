import { RaceEditorScreen } from '../../screens/organizer/RaceEditorScreen';
import { Stack } from '../stack';

export type RaceEditorRoutes = {
  /** Creates a race, or edits the race with raceId. */
  RaceEditor: { raceId?: string } | undefined;
};

export const raceEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="RaceEditor" component={RaceEditorScreen} />
  </Stack.Group>
);
