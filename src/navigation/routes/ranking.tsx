import { Stack } from '../stack';

export type RankingRoutes = {
  LiveRanking: { raceId: string };
  Results: { raceId: string };
  AthleteSplits: { raceId: string; bib: number };
};

export const rankingScreens = <Stack.Group>{null}</Stack.Group>;
