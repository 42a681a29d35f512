import { listRuns } from '../../src/api/generated';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { registerAthlete } from '../support/registrations';
import { runRace } from '../support/runs';
import { createRaceEntry, holdFinish, startRun } from '../support/runScreens';
import { runDistance } from '../support/simulator';

test('a virtual race by phone leads from the live rank to splits and results', async ({ page }) => {
  const { runner, race } = await createRaceEntry({ mode: 'virtual' });
  const otherAthlete = await createUser({ displayName: 'Teo Mercado' });
  await registerAthlete(otherAthlete, race.id);
  const otherRun = await runRace(otherAthlete, race, { finishTimeS: 1200, distanceM: 2500 });
  await openApp(page, runner, `/races/${race.id}`);
  await pressButton(page, 'Run this race');
  await startRun(page);

  await runDistance(page, 1200);
  await expect(page.getByLabel('Rank 2 of 2')).toBeVisible();
  await runDistance(page, 2000);
  await expect(page.getByLabel('Rank 1 of 2')).toBeVisible();
  await otherRun.completeRun();
  await runDistance(page, 1900);
  await holdFinish(page);

  await expect(locateText(page, '6 of 6 passed')).toBeVisible();
  await pressButton(page, 'Submit to race');
  await expect(locateText(page, 'Athlete splits')).toBeVisible();
  await page.goto(`/races/${race.id}/results`);
  await expect(page.getByRole('button', { name: /^2nd, bib 1, Nora Vasik/ })).toBeVisible();
});

test('a 5.3 km run in a virtual 5K is timed at 5.00 km', async ({ page }) => {
  const { runner, race } = await createRaceEntry({ mode: 'virtual' });
  await openApp(page, runner, `/races/${race.id}`);
  await pressButton(page, 'Run this race');
  await startRun(page);

  await runDistance(page, 5300, 300);
  await holdFinish(page);

  await expect(page.getByLabel('Distance 5.00 km')).toBeVisible();
  const fetchRuns = async () => (await listRuns({ client: runner.client })).data.items;
  await expect.poll(fetchRuns).toHaveLength(1);
  const [run] = await fetchRuns();
  expect(run!.distanceM).toBeCloseTo(5300, -1);
  // The last 300 m take about 90 s.
  expect(run!.movingTimeS - run!.race!.raceTimeS!).toBeGreaterThan(85);
  expect(run!.race).toMatchObject({ status: 'finished', position: 1 });
});
