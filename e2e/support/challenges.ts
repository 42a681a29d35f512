import { addDays } from 'date-fns';

import { createChallenge as postChallenge, joinChallenge } from '../../src/api/generated';
import { createUser, type TestUser } from './fixtures';
import { createFreeRun } from './runs';

interface ChallengeOptions {
  name?: string;
  targetKm?: number;
  /** The first date, in days from today. */
  startOffsetDays?: number;
  /** The last date, in days from today. */
  endOffsetDays?: number;
}

/** The browser under test is in UTC. */
function formatUtcDate(offsetDays: number) {
  return addDays(new Date(), offsetDays).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

/** Creates a challenge that is active by default, with `owner` as its only member. */
export async function createChallenge(owner: TestUser, options: ChallengeOptions = {}) {
  const { name = 'Club 100', targetKm = 100, startOffsetDays = -9, endOffsetDays = 21 } = options;
  const body = { name, targetKm, startDate: formatUtcDate(startOffsetDays), endDate: formatUtcDate(endOffsetDays) };
  return (await postChallenge({ client: owner.client, body })).data;
}

/** Adds a new user who has just run `distanceM`. */
export async function addMember(joinCode: string, displayName: string, distanceM: number) {
  const member = await createUser({ displayName });
  await createFreeRun(member, { distanceM });
  await joinChallenge({ client: member.client, body: { code: joinCode } });
}
