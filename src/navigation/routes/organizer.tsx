import { Stack } from '../stack';

export type OrganizerRoutes = {
  Payment: { raceId: string };
  Registrations: { raceId: string };
  Awards: { raceId: string };
};

export const organizerScreens = <Stack.Group>{null}</Stack.Group>;
