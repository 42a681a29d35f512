import { createChallenge } from '../support/challenges';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createFreeRun } from '../support/runs';

test('a runner creates a challenge and a friend joins it by its link', async ({ page }) => {
  await openApp(page, await createUser({ displayName: 'Nora Vasik' }), '/challenges');
  await pressButton(page, 'Create');
  await page.getByLabel('Challenge name').fill('Harbor Marathon Month');
  await page.getByLabel('Target distance (km)').fill('42,2');
  await pressButton(page, 'Create challenge');
  await expect(locateText(page, '42.2 km to go')).toBeVisible();
  const joinCode = await locateText(page, /^[A-Z2-9]{6}$/).innerText();

  await openApp(page, await createUser({ units: 'mi' }), `/join-challenge/${joinCode}`);
  await pressButton(page, 'Join challenge');

  await expect(locateText(page, 'of 26.2 mi')).toBeVisible();
  await expect(locateText(page, 'Nora Vasik')).toBeVisible();
});

test('a run from before joining by code is on the leaderboard', async ({ page }) => {
  const { joinCode } = await createChallenge(await createUser());
  const user = await createUser({ displayName: 'Nora Vasik' });
  await createFreeRun(user, { distanceM: 6400 });
  await openApp(page, user, '/challenges');

  await pressButton(page, 'Join by code');
  await page.getByLabel('Challenge code').fill(joinCode.toLowerCase());
  await pressButton(page, 'Join challenge');

  await expect(page.getByLabel('1st, Nora Vasik, You, 6.40 km')).toBeVisible();
});

test('Start a run opens Run setup with the challenge selected', async ({ page }) => {
  const user = await createUser();
  await createChallenge(user);
  const { id } = await createChallenge(user, { name: 'Season 300', endOffsetDays: 50 });
  await openApp(page, user, `/challenges/${id}`);

  await pressButton(page, 'Start a run');

  await expect(page.getByRole('radio', { name: /Season 300/ })).toBeChecked();
});

test('a runner leaves a challenge', async ({ page }) => {
  const user = await createUser();
  await createChallenge(user);
  await openApp(page, user, '/challenges');

  await pressButton(page, /Club 100/);
  await pressButton(page, 'Leave challenge');
  await pressButton(page, 'Leave');

  await expect(locateText(page, 'Take on a challenge')).toBeVisible();
});
