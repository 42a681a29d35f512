import { listRuns } from '../../src/api/generated';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { runRace } from '../support/runs';
import { selectOption } from '../support/runScreens';
import { createImportEntry, LONG_RUN, WITHHELD_ROUTE } from '../support/workoutImport';

test('importing and submitting a watch workout gives a result with splits', async ({ page }) => {
  const { runner, race } = await createImportEntry();
  await openApp(page, runner, `/races/${race.id}`);

  await pressButton(page, 'Import a watch workout');
  await selectOption(page, LONG_RUN);
  await pressButton(page, 'Submit to race');

  // 12,104 m in 3,969 s of moving time reaches 10 km at 3,279 s.
  await expect(locateText(page, 'Race time · 1st of 1 · Bib 1')).toBeVisible();
  await expect(locateText(page, '54:39')).toBeVisible();
  await expect(page.getByLabel('Km 7, 5:28 /km')).toBeVisible();
  await expect(locateText(page, '11 of 11 passed')).toBeVisible();
});

test('a workout whose route needs consent replaces a finish after a confirmation', async ({ page }) => {
  const { runner, race } = await createImportEntry();
  await runRace(runner, race, { finishTimeS: 3300 });
  await openApp(page, runner, `/import?raceId=${race.id}`);

  await selectOption(page, WITHHELD_ROUTE);
  await pressButton(page, 'Submit to race');
  await expect(page.getByLabel('Current result 55:00')).toBeVisible();
  await pressButton(page, 'Replace result');

  await expect(locateText(page, 'Race time · 1st of 1 · Bib 1')).toBeVisible();
  await expect(locateText(page, '49:58')).toBeVisible();
});

test('the server stores the distance and time that the list shows', async ({ page }) => {
  const runner = await createUser();
  await openApp(page, runner, '/import');

  await selectOption(page, /12\.10 km, 1 hour 6 minutes 9 seconds/);
  await pressButton(page, 'Save to history');

  await expect(page.getByLabel('Time 1:06:09')).toBeVisible();
  await expect(locateText(page, '12.10')).toBeVisible();
});

test('a workout that is saved to history and then submitted is one run', async ({ page }) => {
  const { runner } = await createImportEntry();
  await openApp(page, runner, '/import');
  await pressButton(page, /^Submit to:/);
  await selectOption(page, /^History only/);
  await selectOption(page, LONG_RUN);
  await pressButton(page, 'Save to history');
  await expect(locateText(page, 'Run summary')).toBeVisible();

  await page.goto('/import');
  await selectOption(page, LONG_RUN);
  await pressButton(page, 'Submit to race');
  await expect(locateText(page, 'Run summary')).toBeVisible();
  await page.goto('/import');

  await expect(locateText(page, 'Already submitted to Open Road 10K')).toBeVisible();
  expect((await listRuns({ client: runner.client })).data.items).toHaveLength(1);
});
