import { JoinRaceScreen } from '../../screens/races/JoinRaceScreen';
import { RaceDetailScreen } from '../../screens/races/RaceDetailScreen';
import { ShareRaceScreen } from '../../screens/races/ShareRaceScreen';
import { Stack } from '../stack';

export type RaceRoutes = {
  RaceDetail: { raceId: string };
  ShareRace: { raceId: string };
  JoinRace: { code?: string } | undefined;
};

export const raceScreens = (
  <Stack.Group>
    <Stack.Screen name="RaceDetail" component={RaceDetailScreen} />
    <Stack.Screen name="ShareRace" component={ShareRaceScreen} />
    <Stack.Screen name="JoinRace" component={JoinRaceScreen} />
  </Stack.Group>
);
