import { Stack } from '../stack';

export type RaceRoutes = {
  RaceDetail: { raceId: string };
  ShareRace: { raceId: string };
  JoinRace: { code?: string } | undefined;
};

export const raceScreens = <Stack.Group>{null}</Stack.Group>;
