import { AthleteSplitsScreen } from '../../screens/races/AthleteSplitsScreen';
import { LiveRankingScreen, ResultsScreen } from '../../screens/races/RankingScreens';
import { Stack } from '../stack';

export type RankingRoutes = {
  LiveRanking: { raceId: string };
  Results: { raceId: string };
  AthleteSplits: { raceId: string; bib: number };
};

export const rankingScreens = (
  <Stack.Group>
    <Stack.Screen name="LiveRanking" component={LiveRankingScreen} />
    <Stack.Screen name="Results" component={ResultsScreen} />
    <Stack.Screen name="AthleteSplits" component={AthleteSplitsScreen} />
  </Stack.Group>
);
