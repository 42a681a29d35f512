import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { runRace } from '../support/runs';
import { selectOption } from '../support/runScreens';
import { setConditions } from '../support/simulator';
import { createImportEntry, LONG_RUN, WITHHELD_ROUTE } from '../support/workoutImport';

const LONG_NAME = 'The Annual Saint Bartholomew Parish and Riverside Neighborhood Charity Run 2026';

const HEALTH_STATES = [
  ['empty', 'No workouts found'],
  ['denied', 'Allow access to workouts'],
  ['installRequired', 'Get Health Connect'],
  ['unsupported', 'Import isn’t available'],
  ['failing', 'Couldn’t read your workouts'],
] as const;

test('the list, its sheets and a failed submission', async ({ page }) => {
  const { runner, race } = await createImportEntry();
  await runRace(runner, race, { finishTimeS: 3400 });
  await openApp(page, runner, `/import?raceId=${race.id}`);
  await selectOption(page, LONG_RUN);
  await captureScreen(page, 'import-list');

  await pressButton(page, /^Submit to:/);
  await captureWithText(page, 'History only', 'import-targets');
  await selectOption(page, /^Open Road 10K, Window/);

  await pressButton(page, 'Submit to race');
  await captureWithText(page, 'Replace your result?', 'import-replace');
  await pressButton(page, 'Keep current result');

  await setConditions(page, { isOnline: false });
  await pressButton(page, 'Submit to race');
  await captureWithText(page, 'Workout not imported', 'import-offline');
});

test('a long race name, in miles', async ({ page }) => {
  const { runner } = await createImportEntry({ name: LONG_NAME }, 'mi');
  await openApp(page, runner, '/import');
  await selectOption(page, WITHHELD_ROUTE);
  await pressButton(page, 'Submit to race');
  await expect(locateText(page, 'Run summary')).toBeVisible();
  await page.goto('/import');
  await captureWithText(page, /^Already submitted/, 'import-history-only');

  await pressButton(page, /^Submit to:/);
  await selectOption(page, /^The Annual.*Window/);
  await captureScreen(page, 'import-long-name');
});

test('health store states', async ({ page }) => {
  await openApp(page, await createUser(), '/progress');
  for (const [healthCondition, title] of HEALTH_STATES) {
    await expect(locateText(page, 'Start your first run')).toBeVisible();
    await setConditions(page, { healthCondition });
    await pressButton(page, 'Import a watch workout');
    await captureWithText(page, title, `import-health-${healthCondition}`);
    await pressButton(page, 'Back');
  }
});

test('loading and a failed race list', async ({ page }) => {
  await suspendRequests(page, '/me/races');
  await openApp(page, await createUser(), '/import');
  await captureWithText(page, 'Import workout', 'import-loading');

  await abortRequests(page, '/me/races');
  await page.reload();
  await captureWithText(page, 'Couldn’t load your races', 'import-error');
});
