import { Stack } from '../stack';

export type AccountRoutes = {
  Consent: undefined;
};

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
