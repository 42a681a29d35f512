import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { StackRoutes } from './stack';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [createURL('/')],
  config: {
    // A linked screen opens above the tabs, so that Back has a destination.
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: { Run: 'run', Races: 'races', Challenges: 'challenges', Progress: 'progress', Profile: 'profile' },
      },
      JoinRace: 'join/:code?',
      RaceDetail: 'races/:raceId',
      ShareRace: 'races/:raceId/share',
      RaceEditor: 'race-editor/:raceId?',
      LiveRanking: 'races/:raceId/ranking',
      Results: 'races/:raceId/results',
      AthleteSplits: { path: 'races/:raceId/athletes/:bib', parse: { bib: Number } },
      Awards: 'races/:raceId/awards',
      Registrations: 'races/:raceId/registrations',
      Payment: 'races/:raceId/payment',
      JoinChallenge: 'join-challenge/:code?',
      ChallengeDetail: 'challenges/:challengeId',
      RunSummary: 'runs/:runId',
      ImportWorkout: 'import',
    },
  },
};
