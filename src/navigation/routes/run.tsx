import { Stack } from '../stack';

export type RunRoutes = {
  RunSummary: { runId: string };
};

export const runScreens = <Stack.Group>{null}</Stack.Group>;
