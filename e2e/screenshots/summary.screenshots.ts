import { subDays, subHours } from 'date-fns';

import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import { createUser, expect, openApp, pressButton, test } from '../support/fixtures';
import { createFreeRun, runRace } from '../support/runs';
import { createRaceEntry, selectOption } from '../support/runScreens';

test('a free run and its sticker', async ({ page }) => {
  const runner = await createUser({ displayName: 'Nora Vasik' });
  const run = await createFreeRun(runner, { distanceM: 5000, paceSPerKm: 290 });
  await openApp(page, runner, `/runs/${run.id}`);
  await captureWithText(page, 'Splits', 'summary-free');
  await pressButton(page, 'Submit to race');
  await captureWithText(page, 'No race fits this run', 'summary-submit-empty');
  await pressButton(page, 'Close');

  await pressButton(page, 'Sticker');
  for (const color of ['Orange', 'White', 'Black']) {
    await selectOption(page, color);
    await captureScreen(page, `sticker-${color.toLowerCase()}`);
  }
});

test('an expired run of over ten hours', async ({ page }) => {
  const runner = await createUser();
  const run = await createFreeRun(runner, { distanceM: 100_500, paceSPerKm: 400, startedAt: subDays(new Date(), 92) });
  await openApp(page, runner, `/runs/${run.id}`);
  await captureWithText(page, 'Track expired', 'summary-expired');
  await pressButton(page, 'Sticker');
  await captureScreen(page, 'sticker-expired');
});

test('a finish under review, and a run that replaces it', async ({ page }) => {
  const { runner, race } = await createRaceEntry({ name: 'Open Road 5K', mode: 'virtual' });
  const raceRun = await runRace(runner, race, { isMocked: true, startedAt: subHours(new Date(), 3) });
  const freeRun = await createFreeRun(runner, { distanceM: 5300, paceSPerKm: 280 });
  await openApp(page, runner, `/runs/${raceRun.id}`);
  await captureWithText(page, /simulated location/, 'summary-under-review');

  await page.goto(`/runs/${freeRun.id}`);
  await pressButton(page, 'Submit to race');
  await expect(page.getByRole('radio', { name: /Open Road/ })).toBeVisible();
  await captureScreen(page, 'summary-submit');
  await pressButton(page, 'Submit run');
  await captureWithText(page, 'Replace your result?', 'summary-replace');
});

test('the summary while loading and after a failure', async ({ page }) => {
  const runner = await createUser();
  const run = await createFreeRun(runner);
  await suspendRequests(page, '/runs{*,/*}');
  await openApp(page, runner, `/runs/${run.id}`);
  await captureWithText(page, 'Run summary', 'summary-loading');

  await abortRequests(page, '/runs/*');
  await page.reload();
  await captureWithText(page, 'Couldn’t load this run', 'summary-error');

  await page.unrouteAll();
  await abortRequests(page, '/runs/*');
  await page.goto('/progress');
  await pressButton(page, /Free run/);
  await captureWithText(page, 'Route and splits need a connection', 'summary-offline');
});
