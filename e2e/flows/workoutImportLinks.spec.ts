import { subWeeks } from 'date-fns';

import { createChallenge } from '../support/challenges';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createFreeRun } from '../support/runs';
import { selectOption } from '../support/runScreens';
import { createImportEntry, LONG_RUN } from '../support/workoutImport';

test('a workout imported from Progress is in the total on return', async ({ page }) => {
  const user = await createUser();
  await createFreeRun(user, { distanceM: 3000, startedAt: subWeeks(new Date(), 4) });
  await openApp(page, user, '/progress');

  await pressButton(page, 'Import workout');
  await selectOption(page, LONG_RUN);
  await pressButton(page, 'Save to history');
  await expect(locateText(page, 'Run summary')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByLabel('12-week total 15.1 km')).toBeVisible();
});

test('a first workout imported from the empty Progress screen counts toward a challenge', async ({ page }) => {
  const user = await createUser();
  await createChallenge(user);
  await openApp(page, user, '/progress');

  await pressButton(page, 'Import a watch workout');
  await selectOption(page, LONG_RUN);
  await pressButton(page, 'Save to history');
  await expect(locateText(page, 'Run summary')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Challenges' }).click();

  await expect(page.getByLabel('12.1 of 100 km')).toBeVisible();
});

test('Run setup opens the import for its selected race', async ({ page }) => {
  const { runner, race } = await createImportEntry();
  await openApp(page, runner, `/run?raceId=${race.id}`);
  await locateText(page, race.name).waitFor();

  await pressButton(page, /^Import/);

  await expect(page.getByRole('button', { name: /^Submit to: Open Road 10K/ })).toBeVisible();
});
