import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { AuthRoutes } from './routes/auth';
import type { ChallengeRoutes } from './routes/challenges';
import type { OrganizerRoutes } from './routes/organizer';
import type { RaceEditorRoutes } from './routes/raceEditor';
import type { RaceRoutes } from './routes/races';
import type { RankingRoutes } from './routes/ranking';
import type { RunRoutes } from './routes/run';
import type { WorkoutImportRoutes } from './routes/workoutImport';

export type TabRoutes = {
  /** A parameter preselects that race or challenge. */
  Run: { raceId?: string; challengeId?: string } | undefined;
  Races: undefined;
  Challenges: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type StackRoutes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AuthRoutes &
  ChallengeRoutes &
  OrganizerRoutes &
  RaceEditorRoutes &
  RaceRoutes &
  RankingRoutes &
  RunRoutes &
  WorkoutImportRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Home'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}

export const Stack = createNativeStackNavigator<StackRoutes>();
