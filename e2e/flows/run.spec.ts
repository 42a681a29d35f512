import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createRaceEntry, holdFinish, startRun } from '../support/runScreens';
import { advanceTime, runDistance, setConditions } from '../support/simulator';

test('Start run asks for consent, and the run starts once it is given', async ({ page }) => {
  await openApp(page, await createUser({ hasConsent: false }));

  await pressButton(page, 'Start run');
  await pressButton(page, 'Accept and continue');
  await startRun(page);
  await runDistance(page, 10);

  await expect(page.getByLabel('Distance 0.01 km')).toBeVisible();
});

test('a free run with a pause is saved without the paused time and distance', async ({ page }) => {
  await openApp(page, await createUser());
  await startRun(page);

  await runDistance(page, 500);
  await pressButton(page, 'Pause');
  await runDistance(page, 300);
  await advanceTime(page, 30);
  await pressButton(page, 'Resume');
  await runDistance(page, 500);
  await holdFinish(page);

  await expect(page.getByLabel(/^Time 5:\d\d$/)).toBeVisible();
  await pressButton(page, 'Save');
  await expect(locateText(page, '1.0 km this week')).toBeVisible();
});

test('a relaunch during a run returns to it', async ({ page }) => {
  await openApp(page, await createUser());
  await startRun(page);
  await runDistance(page, 2000);

  await page.reload();

  await expect(page.getByLabel('Distance 2.00 km')).toBeVisible();
});

test('a race that is finished offline uploads after reconnecting and shows its result', async ({ page }) => {
  const { runner } = await createRaceEntry();
  await openApp(page, runner);
  await expect(locateText(page, 'Open now')).toBeVisible();
  await setConditions(page, { isOnline: false });
  await startRun(page);
  await runDistance(page, 5100);
  await expect(locateText(page, 'offline')).toBeVisible();
  await holdFinish(page);
  await expect(locateText(page, 'Waiting to upload')).toBeVisible();

  await setConditions(page, { isOnline: true });

  await expect(locateText(page, 'Race time · 1st of 1 · Bib 1')).toBeVisible();
  await expect(locateText(page, '6 of 6 passed')).toBeVisible();
});

test('a 4.97 km run in a virtual 5K is a dnf that says how much was missing', async ({ page }) => {
  const { runner, race } = await createRaceEntry({ name: 'Open Road 5K', mode: 'virtual' });
  await openApp(page, runner, `/races/${race.id}`);
  await pressButton(page, 'Run this race');
  await startRun(page);

  await runDistance(page, 4971);
  await holdFinish(page);

  await expect(locateText(page, 'Did not finish · Open Road 5K')).toBeVisible();
  await expect(locateText(page, /^2\d m short of the finish$/)).toBeVisible();
});
