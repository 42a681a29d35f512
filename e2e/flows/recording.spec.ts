import { listRuns } from '../../src/api/generated';
import { formatDistanceValue, formatElapsedTime } from '../../src/domain/format';
import { createUser, expect, openApp, pressButton, test, type TestUser } from '../support/fixtures';
import { createRaceEntry, failStorageWrites, holdFinish, selectOption, startRun } from '../support/runScreens';
import { advanceTime, runDistance, setConditions } from '../support/simulator';

/** Returns the user's runs, newest first, once the server has `runCount` of them. */
async function waitForRuns({ client }: TestUser, runCount: number) {
  await expect.poll(async () => (await listRuns({ client })).data.items).toHaveLength(runCount);
  return (await listRuns({ client })).data.items;
}

test('phone and server agree on a run with a pause, a signal gap and a restart', async ({ page }) => {
  const runner = await createUser();
  await openApp(page, runner);
  await startRun(page);
  await runDistance(page, 1200);
  await pressButton(page, 'Pause');
  await runDistance(page, 300);
  await pressButton(page, 'Resume');
  await setConditions(page, { gpsQuality: 'none' });
  await advanceTime(page, 45);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await setConditions(page, { isOnline: false });
  await runDistance(page, 1100);
  await holdFinish(page);
  const offlineSummaryText = await page.locator('body').innerText();

  await setConditions(page, { isOnline: true });

  const [run] = await waitForRuns(runner, 1);
  expect(formatDistanceValue(run!.distanceM, 'km')).toBe('2.30');
  expect(offlineSummaryText).toContain('2.30');
  expect(offlineSummaryText).toContain(formatElapsedTime(run!.movingTimeS));
});

test('a race keeps every passage after a kill with full storage', async ({ page }) => {
  const { runner } = await createRaceEntry();
  await openApp(page, runner);
  await selectOption(page, /Canal Bridge/);
  await startRun(page);
  await runDistance(page, 500);
  await failStorageWrites(page);
  await runDistance(page, 2600);
  await expect(page.getByLabel('Km 3, passed')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await runDistance(page, 2500);
  await holdFinish(page);

  const [run] = await waitForRuns(runner, 1);
  expect(run?.race).toMatchObject({ status: 'finished', passageTimesS: Array(6).fill(expect.any(Number)) });
});

test('a simulated lap race after a simulated free run is ranked, and the two do not overlap', async ({ page }) => {
  const { runner } = await createRaceEntry({ lapCount: 3 });
  await openApp(page, runner);
  await selectOption(page, 'Free run');
  await startRun(page);
  await runDistance(page, 5000);
  await holdFinish(page);
  await pressButton(page, 'Save');

  await page.getByRole('tab', { name: 'Run' }).click();
  await selectOption(page, 'Race');
  await startRun(page);
  await runDistance(page, 20_000);
  await holdFinish(page);

  const [freeRun, raceRun] = await waitForRuns(runner, 2);
  expect(raceRun?.race).toMatchObject({ status: 'finished', isUnderReview: false, position: 1 });
  expect(Date.parse(raceRun!.endedAt!)).toBeLessThan(Date.parse(freeRun!.startedAt));
});
