import { ChallengeDetailScreen } from '../../screens/challenges/ChallengeDetailScreen';
import { CreateChallengeScreen } from '../../screens/challenges/CreateChallengeScreen';
import { JoinChallengeScreen } from '../../screens/challenges/JoinChallengeScreen';
import { Stack } from '../stack';

export type ChallengeRoutes = {
  ChallengeDetail: { challengeId: string };
  CreateChallenge: undefined;
  JoinChallenge: { code?: string } | undefined;
};

export const challengeScreens = (
  <Stack.Group>
    <Stack.Screen name="ChallengeDetail" component={ChallengeDetailScreen} />
    <Stack.Screen name="CreateChallenge" component={CreateChallengeScreen} />
    <Stack.Screen name="JoinChallenge" component={JoinChallengeScreen} />
  </Stack.Group>
);
