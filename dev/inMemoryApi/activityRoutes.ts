/** Challenges, progress and history in memory. It sums nothing: a test states the totals itself. */

import type {
  ChallengeDetail,
  ChallengeSummary,
  CreateChallengeData,
  GetChallengeData,
  GetProgressData,
  JoinChallengeData,
  LeaveChallengeData,
  ListChallengesData,
  ListRunsData,
  Progress,
  RunListItem,
  RunPage,
  WeekTotals,
} from '../../src/api/generated';
import { ApiRefusal, type InMemoryApi } from './inMemoryApi';

const HISTORY_PAGE_SIZE = 20;

/** The user is a member of `joinedChallenges`, and can join `otherChallenges` by code. */
export function addChallengeRoutes(
  api: InMemoryApi,
  joinedChallenges: ChallengeDetail[],
  otherChallenges: ChallengeDetail[] = [],
): void {
  const challengesById = new Map(joinedChallenges.map((challenge) => [challenge.id, challenge]));

  function addMembership(challenge: ChallengeDetail): ChallengeSummary {
    challengesById.set(challenge.id, challenge);
    return challenge;
  }

  api.addRoute<ListChallengesData, ChallengeSummary[]>('GET', '/me/challenges', () => [...challengesById.values()]);
  api.addRoute<CreateChallengeData, ChallengeSummary>('POST', '/challenges', ({ body }) =>
    addMembership({
      ...body,
      id: `created-challenge-${challengesById.size}`,
      joinCode: 'NEW234',
      memberCount: 1,
      accumulatedKm: 0,
      leaderboard: [],
      runs: [],
      runCount: 0,
    }),
  );
  api.addRoute<JoinChallengeData, ChallengeSummary>('POST', '/me/challenges', ({ body }) => {
    const challenge = [...joinedChallenges, ...otherChallenges].find(({ joinCode }) => joinCode === body.code);
    if (!challenge) throw new ApiRefusal(404, 'challenge_code_not_found');
    return addMembership(challenge);
  });
  api.addRoute<GetChallengeData, ChallengeDetail>('GET', '/challenges/{challenge_id}', ({ path }) => {
    const challenge = challengesById.get(path.challenge_id);
    if (!challenge) throw new ApiRefusal(404, 'challenge_not_found');
    return challenge;
  });
  api.addRoute<LeaveChallengeData, void>('DELETE', '/me/challenges/{challenge_id}', ({ path }) => {
    challengesById.delete(path.challenge_id);
  });
}

export function addProgressRoutes(api: InMemoryApi, weeks: WeekTotals[], runs: RunListItem[] = []): void {
  api.addRoute<GetProgressData, Progress>('GET', '/me/progress', () => ({ weeks }));
  api.addRoute<ListRunsData, RunPage>('GET', '/runs', ({ query }) => {
    const startIndex = runs.findIndex(({ id }) => id === query.cursor) + 1;
    const endIndex = startIndex + HISTORY_PAGE_SIZE;
    const cursorRun = endIndex < runs.length ? runs[endIndex - 1] : undefined;
    return { items: runs.slice(startIndex, endIndex), nextCursor: cursorRun?.id ?? null };
  });
}
