import { subDays } from 'date-fns';

import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import { addMember, createChallenge } from '../support/challenges';
import { createUser, locateText, openApp, pickDateTime, pressButton, test } from '../support/fixtures';
import { createFreeRun } from '../support/runs';

const LONG_NAME = 'The Saint Bartholomew Parish and Neighborhood Year-Round Coast to Coast Crossing';

const MEMBER_DISTANCES_M = {
  'Tomas Okafor': 31_200,
  'Maximiliana Featherstonehaugh-Cholmondeley': 24_800,
  'Ines Duarte': 21_400,
  'Kenji Mori': 18_300,
  'Lena Fischer': 15_000,
  'Sam Whitlock': 13_500,
  'Priya Nair': 4000,
};

test('list and detail in every status', async ({ page }) => {
  const user = await createUser({ displayName: 'Nora Vasik' });
  const active = await createChallenge(user, { name: 'Harbor 30', targetKm: 30 });
  await createChallenge(user, { name: 'Season 60', targetKm: 60, startOffsetDays: -45, endOffsetDays: 50 });
  const others = {
    upcoming: await createChallenge(user, { name: 'Fresh Start 40', targetKm: 40, startOffsetDays: 8 }),
    completed: await createChallenge(user, {
      name: 'First Ten',
      targetKm: 10,
      startOffsetDays: -45,
      endOffsetDays: -30,
    }),
    ended: await createChallenge(user, { name: 'Lakeside 50', targetKm: 50, startOffsetDays: -60, endOffsetDays: -35 }),
  };
  await Promise.all([
    createFreeRun(user, { distanceM: 12_000, startedAt: subDays(new Date(), 40) }),
    createFreeRun(user, { distanceM: 7660, paceSPerKm: 326, startedAt: subDays(new Date(), 3) }),
    createFreeRun(user, { distanceM: 5000, paceSPerKm: 290 }),
    ...Object.entries(MEMBER_DISTANCES_M).map(([name, distanceM]) => addMember(active.joinCode, name, distanceM)),
  ]);

  await openApp(page, user, '/challenges');
  await captureWithText(page, 'Harbor 30', 'challenges-list');
  await captureWithText(page, 'Join by code', 'challenges-list-end');

  await pressButton(page, /Harbor 30/);
  await captureWithText(page, 'Leaderboard', 'challenges-detail');
  await captureWithText(page, 'Leave challenge', 'challenges-detail-runs');
  await pressButton(page, 'Leave challenge');
  await captureScreen(page, 'challenges-leave');

  for (const [status, { id }] of Object.entries(others)) {
    await page.goto(`/challenges/${id}`);
    await captureWithText(page, 'Leaderboard', `challenges-detail-${status}`);
  }
});

test('long names in miles, offline', async ({ page }) => {
  const user = await createUser({ units: 'mi' });
  await createChallenge(user, { name: LONG_NAME, targetKm: 10_000, endOffsetDays: 300 });
  const { id } = await createChallenge(user, { name: LONG_NAME, targetKm: 1609.344, endOffsetDays: 350 });
  await createFreeRun(user);
  await openApp(page, user, '/challenges');
  await locateText(page, LONG_NAME).waitFor();

  await abortRequests(page, '/**');
  await page.reload();
  await captureWithText(page, 'You’re offline', 'challenges-list-offline');
  await page.goto(`/challenges/${id}`);
  await captureWithText(page, 'Load the leaderboard', 'challenges-detail-offline');
});

test('empty list, create and join', async ({ page }) => {
  await openApp(page, await createUser(), '/challenges');
  await captureWithText(page, 'Take on a challenge', 'challenges-list-empty');

  await pressButton(page, 'Create');
  await pickDateTime(page, 'First day', '2020-01-01');
  await pickDateTime(page, 'Last day', '2020-01-31');
  await pressButton(page, 'Create challenge');
  await captureWithText(page, 'Give the challenge a name.', 'challenges-create-invalid');
  await page.getByLabel('Challenge name').fill('Harbor 100');
  await page.getByRole('radio', { name: '100 km' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen(page, 'challenges-create');

  await page.goto('/join-challenge/RUN234');
  await captureWithText(page, 'Join challenge', 'challenges-join');
  await pressButton(page, 'Join challenge');
  await captureWithText(page, /No challenge has this code/, 'challenges-join-refused');

  const { id } = await createChallenge(await createUser());
  await page.goto(`/challenges/${id}`);
  await captureWithText(page, 'You’re not in this challenge', 'challenges-detail-not-member');
});

test('loading and error', async ({ page }) => {
  const user = await createUser();
  const { id } = await createChallenge(user);

  for (const [name, path] of Object.entries({ list: '/challenges', detail: `/challenges/${id}` })) {
    await suspendRequests(page, '/{me/challenges,challenges/*}');
    await openApp(page, user, path);
    await page.getByRole('heading', { name: /^Challenges?$/ }).waitFor();
    await captureScreen(page, `challenges-${name}-loading`);

    await abortRequests(page, '/{me/challenges,challenges/*}');
    await page.reload();
    await captureWithText(page, 'Try again', `challenges-${name}-error`);
  }
});
