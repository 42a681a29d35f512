import { addDays, addMinutes } from 'date-fns';

import { removeRegistration, withdrawFromRace } from '../../src/api/generated';
import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import { createChallenge } from '../support/challenges';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';
import { registerAthlete } from '../support/registrations';
import { createFreeRun, runRace } from '../support/runs';
import { createRaceEntry, failStorageWrites, holdFinish, selectOption, startRun } from '../support/runScreens';
import { advanceTime, runDistance, setConditions } from '../support/simulator';

const LONG_NAME = 'The Twenty-Fifth Annual Saint Bartholomew Parish and Riverside Charity Marathons';

test('setup without races, permissions and a free run', async ({ page }) => {
  await openApp(page, await createUser());
  await captureWithText(page, 'Any day. Any route.', 'run-setup-free');
  await selectOption(page, 'Race');
  await captureWithText(page, 'No race to run yet', 'run-setup-no-race');

  await selectOption(page, 'Challenge');
  await captureWithText(page, 'No active challenge', 'run-setup-no-challenge');

  await selectOption(page, 'Free run');
  for (const permission of ['servicesOff', 'denied', 'approximate'] as const) {
    await setConditions(page, { permission });
    await pressButton(page, 'Start run');
    await captureWithText(page, 'Open settings', `run-permission-${permission}`);
    await pressButton(page, 'Not now');
  }
  await setConditions(page, { permission: 'whileInUse', areNotificationsAllowed: false, gpsQuality: 'none' });
  await pressButton(page, 'Start run');
  for (const refusal of ['background', 'notifications']) {
    await captureWithText(page, 'Open settings', `run-permission-${refusal}`);
    await pressButton(page, 'Continue without it');
  }
  await captureWithText(page, 'Finding your position', 'run-gps-no-signal');

  await setConditions(page, { gpsQuality: 'good' });
  await pressButton(page, 'Start');
  await expect(locateText(page, 'Hold to finish')).toBeVisible();
  await runDistance(page, 30);
  await captureScreen(page, 'run-live-free');
});

test('setup while loading and after a failure', async ({ page }) => {
  await suspendRequests(page, '/me/races');
  await openApp(page, await createUser());
  await selectOption(page, 'Race');
  await captureScreen(page, 'run-setup-loading');

  await abortRequests(page, '/me/races');
  await page.reload();
  await selectOption(page, 'Race');
  await captureWithText(page, 'Couldn’t load your races', 'run-setup-error');
});

test('a live race from setup to the finish line', async ({ page }) => {
  test.slow();
  const { runner, race } = await createRaceEntry();
  const windowEnd = addDays(new Date(), 3);
  const virtualRace = await createPublishedRace(runner, {
    name: 'Open Road 10K',
    mode: 'virtual',
    distanceM: 10_000,
    windowEnd,
    isListed: false,
  });
  await registerAthlete(runner, virtualRace.id);
  await createFreeRun(runner, { distanceM: 19_600 });
  const rival = await createUser();
  await registerAthlete(rival, race.id);
  await runRace(rival, race, { distanceM: 2500 });
  await openApp(page, runner);
  await selectOption(page, /Open Road/);
  await captureScreen(page, 'run-setup-virtual-race');
  await selectOption(page, /Canal Bridge/);
  await captureScreen(page, 'run-setup-race');

  await setConditions(page, { gpsQuality: 'weak' });
  await pressButton(page, 'Start run');
  await expect(locateText(page, '±64')).toBeVisible();
  await advanceTime(page, 18);
  await captureScreen(page, 'run-gps-waiting');
  await advanceTime(page, 60);
  await captureScreen(page, 'run-gps-weak');
  await setConditions(page, { gpsQuality: 'good' });
  await captureWithText(page, 'GPS is ready', 'run-gps-ready');

  await pressButton(page, 'Start');
  await expect(locateText(page, 'Hold to finish')).toBeVisible();
  await runDistance(page, 1950, 293);
  await setConditions(page, { gpsQuality: 'none' });
  await runDistance(page, 90, 293);
  await setConditions(page, { gpsQuality: 'good' });
  await runDistance(page, 1380, 285);
  await expect(page.getByLabel('Rank 1 of 2')).toBeVisible();
  await captureScreen(page, 'run-live-race');

  await pressButton(page, 'Pause');
  await setConditions(page, { gpsQuality: 'none', isOnline: false });
  await advanceTime(page, 35);
  await captureWithText(page, 'GPS signal lost', 'run-live-paused-offline');

  await setConditions(page, { gpsQuality: 'good', isOnline: true });
  await pressButton(page, 'Resume');
  await runDistance(page, 2000, 279);
  await captureWithText(page, 'You finished', 'run-live-finished');

  await holdFinish(page);
  await captureScreen(page, 'summary-race');
  await captureWithText(page, /has no passage/, 'summary-race-scrolled');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'summary-discard');
});

test('a challenge run on a phone whose storage is full', async ({ page }) => {
  const runner = await createUser();
  await createFreeRun(runner, { distanceM: 19_600 });
  const challenge = await createChallenge(runner, { name: 'Tannery Club 50', targetKm: 50, endOffsetDays: 5 });
  await createChallenge(runner, { name: LONG_NAME });
  await openApp(page, runner, `/run?challengeId=${challenge.id}`);
  await captureWithText(page, challenge.name, 'run-setup-challenge');

  await startRun(page);
  await failStorageWrites(page);
  await runDistance(page, 1200);
  await captureWithText(page, 'Can’t save to this phone', 'run-live-storage-error');

  await setConditions(page, { isOnline: false });
  await holdFinish(page);
  await captureScreen(page, 'summary-storage-error');
});

test('a runner who is removed in mid-run', async ({ page }) => {
  const { runner, race } = await createRaceEntry();
  await openApp(page, runner);
  await selectOption(page, /Canal Bridge/);
  await startRun(page);
  await runDistance(page, 600);
  await expect(page.getByLabel('Rank 1 of 1')).toBeVisible();

  await removeRegistration({ client: runner.client, path: { race_id: race.id, bib: 1 } });
  await runDistance(page, 600);
  await captureWithText(page, 'You’re no longer in this race', 'run-live-removed');
});

test('a four-digit rank', async ({ page }) => {
  const { runner } = await createRaceEntry();
  await page.route('**/runs/*/points', async (route) => {
    const response = await route.fetch();
    const status = await response.json();
    await route.fulfill({
      response,
      json: { ...status, race: { ...status.race, position: 4817, athleteCount: 10_000 } },
    });
  });
  await openApp(page, runner);
  await selectOption(page, /Canal Bridge/);
  await startRun(page);
  await runDistance(page, 1200);
  await captureWithText(page, '4817', 'run-live-large-field');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a race that is about to open', async ({ page }) => {
  const { runner } = await createRaceEntry({ windowStart: addMinutes(new Date(), 10) });
  await openApp(page, runner);
  await expect(locateText(page, /^Opens/)).toBeVisible();
  await pressButton(page, 'Start run');
  await captureWithText(page, /The start opens at/, 'run-gps-before-window');
});

test('a five-lap marathon with a long name, in miles', async ({ page }) => {
  test.slow();
  const { runner } = await createRaceEntry({ name: LONG_NAME, distanceM: 42_195, lapCount: 5 }, 'mi');
  await openApp(page, runner);
  await selectOption(page, /Charity/);
  await captureScreen(page, 'run-setup-marathon');
  await startRun(page);
  await runDistance(page, 17_400, 240);
  await expect(page.getByLabel('Mi 10.56, passed')).toBeVisible();
  await captureScreen(page, 'run-live-marathon');
  await holdFinish(page);
  await captureWithText(page, 'No finish was recorded', 'summary-dnf-marathon');
});

test('a virtual race without a network', async ({ page }) => {
  const { runner, race } = await createRaceEntry({ name: 'Open Road 5K', mode: 'virtual' });
  await openApp(page, runner, `/run?raceId=${race.id}`);
  await expect(locateText(page, 'Open now')).toBeVisible();
  await setConditions(page, { isOnline: false });
  await startRun(page);
  await runDistance(page, 2400);
  await captureScreen(page, 'run-live-virtual-offline');
  await holdFinish(page);
  await captureScreen(page, 'summary-waiting');
  await pressButton(page, 'Save');
  await locateText(page, 'Run saved').click();
  await captureScreen(page, 'run-setup-offline');

  await withdrawFromRace({ client: runner.client, path: { race_id: race.id } });
  await setConditions(page, { isOnline: true });
  await pressButton(page, '1 run needs your attention');
  await captureWithText(page, 'Save as a free run', 'summary-refused');
});
