import { Stack } from '../stack';

export type ChallengeRoutes = {
  ChallengeDetail: { challengeId: string };
  JoinChallenge: { code?: string } | undefined;
};

export const challengeScreens = <Stack.Group>{null}</Stack.Group>;
