import { addDays } from 'date-fns';

import { buildPublicPageUrl } from '../support/addresses';
import { abortRequests } from '../support/capture';
import { createUser, expect, locateText, pressButton, test } from '../support/fixtures';
import {
  disablePush,
  locateAthleteNames,
  locateAthleteRow,
  locatePositions,
  openPublicPage,
} from '../support/publicPage';
import { createPublishedRace } from '../support/races';
import {
  addAthlete,
  createClosedRace,
  createRaceInProgress,
  serveLargeRanking,
  startTwoAthletes,
} from '../support/rankings';
import { runRace } from '../support/runs';

test('the athlete who passes checkpoint 2 first is ranked 1 on the public page within 15 seconds', async ({ page }) => {
  const { race, noraRun } = await startTwoAthletes();
  await openPublicPage(page, race);
  await expect(locateAthleteNames(page)).toHaveText(['Teo Mercado', 'Nora Vasik']);
  // Without an answer to a poll, only the socket can deliver the passage.
  await page.route('**/ranking?*', () => {});

  await noraRun.advanceTo(2100);

  await expect(locateAthleteNames(page)).toHaveText(['Nora Vasik', 'Teo Mercado'], { timeout: 15_000 });
  await expect(locatePositions(page)).toHaveText(['1', '2']);
});

test('polling alone updates the public page', async ({ page }) => {
  const { race, noraRun } = await startTwoAthletes();
  await disablePush(page);
  await openPublicPage(page, race);
  await expect(locateAthleteNames(page)).toHaveText(['Teo Mercado', 'Nora Vasik']);

  await noraRun.advanceTo(2100);
  await page.clock.fastForward(15_000);

  await expect(locateAthleteNames(page)).toHaveText(['Nora Vasik', 'Teo Mercado']);
});

test('the last ranking stays under a notice until the connection returns', async ({ page }) => {
  await disablePush(page);
  await openPublicPage(page, (await startTwoAthletes()).race);
  await expect(locateAthleteNames(page)).toHaveCount(2);

  await abortRequests(page, '/public/**');
  await page.clock.fastForward(60_000);
  await expect(locateText(page, 'Connection lost')).toBeVisible();
  await expect(locateText(page, 'Updated 1 min ago · reconnecting')).toBeVisible();
  await expect(locateAthleteNames(page)).toHaveCount(2);

  await page.unrouteAll();
  await page.clock.fastForward(15_000);
  await expect(locateText(page, 'Connection lost')).toBeHidden();
});

test('times of 20:00, 21:00, 21:00 and 22:00 give positions 1, 2, 2 and 4 on the public page', async ({ page }) => {
  const race = await createPublishedRace(await createUser());
  for (const finishTimeS of [1260, 1320, 1200, 1260]) {
    await runRace((await addAthlete(race, 'Ada Brandt')).user, race, { finishTimeS });
  }

  await openPublicPage(page, race);

  await expect(locatePositions(page)).toHaveText(['1', '2', '2', '4']);
});

test('HTML in the names of a race and an athlete stays text', async ({ page }) => {
  const name = '</title><b>Ada</b> & "Co"';
  const race = await createPublishedRace(await createUser(), { name });
  await addAthlete(race, name);

  await openPublicPage(page, race);

  await expect(page).toHaveTitle(`${name} · Chipless`);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(locateAthleteNames(page)).toHaveText([name]);
});

test('the category and the search survive a reload', async ({ page }) => {
  await openPublicPage(page, (await createRaceInProgress()).race);
  const categoryName = (await locateAthleteRow(page, 'Teo Mercado').getByText('Finish · ').innerText()).replace(
    'Finish · ',
    '',
  );

  await page.getByRole('radio', { name: categoryName }).check();
  await page.getByRole('searchbox').fill('ca');
  await expect(locateAthleteNames(page)).toHaveText(['Teo Mercado', 'Owen Toscani']);
  await page.reload();

  await expect(locateAthleteNames(page)).toHaveText(['Teo Mercado', 'Owen Toscani']);
  await expect(page.getByRole('radio', { name: categoryName })).toBeChecked();
});

test('a search finds an athlete by bib', async ({ page }) => {
  await openPublicPage(page, (await startTwoAthletes()).race);

  await page.getByRole('searchbox').fill('2');

  await expect(locateAthleteNames(page)).toHaveText(['Nora Vasik']);
});

test('a search without a match can be cleared', async ({ page }) => {
  await openPublicPage(page, (await startTwoAthletes()).race, '?search=Zed');

  await pressButton(page, 'Clear search');

  await expect(locateAthleteNames(page)).toHaveCount(2);
});

test('invalid URL parameters are ignored', async ({ page }) => {
  const { race } = await startTwoAthletes();

  await openPublicPage(page, race, '?category=unknown&units=yd&bib=NaN');

  await expect(locateAthleteNames(page)).toHaveCount(2);
  await expect(page).toHaveURL(buildPublicPageUrl(race));
});

test('choosing miles converts the pace', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { mode: 'virtual' });
  await runRace((await addAthlete(race, 'Nora Vasik')).user, race, { finishTimeS: 1500 });
  await openPublicPage(page, race);

  await page.getByRole('radio', { name: 'mi', exact: true }).check();

  await expect(locateAthleteRow(page, 'Nora Vasik')).toContainText('8:03 /mi');
});

test('open splits show a pushed passage', async ({ page }) => {
  const { race, noraRun } = await startTwoAthletes();
  await openPublicPage(page, race);
  await locateAthleteRow(page, 'Nora Vasik').click();
  await expect(page.getByRole('dialog')).toContainText('At Km 1');

  await noraRun.advanceTo(2100);

  await expect(page.getByRole('dialog')).toContainText('At Km 2');
});

test('only a manual time is marked as manual', async ({ page }) => {
  await openPublicPage(page, (await createClosedRace()).race);

  await expect(locateAthleteRow(page, 'Tess Moreno')).toContainText('Manual');
  await expect(locateAthleteRow(page, 'Lena Aldana')).not.toContainText('Manual');
});

test('the link to register in the app is offered until the race is full', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { windowStart: addDays(new Date(), 3), athleteLimit: 1 });
  const link = page.getByRole('link', { name: 'Register in the app' });
  await openPublicPage(page, race);
  await expect(link).toHaveAttribute('href', `chipless://join/${race.joinCode}`);

  await addAthlete(race, 'Nora Vasik');

  await expect(link).toBeHidden();
});

test('the end of a ranking of 10,000 athletes loads without the rows before it', async ({ page }) => {
  await serveLargeRanking(page);
  await openPublicPage(page, await createPublishedRace(await createUser()));
  await expect(locateAthleteRow(page, 'Runner 1')).toBeVisible();

  await page.keyboard.press('End');

  await expect(locateAthleteRow(page, 'Runner 10000')).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(60);
});

test('an unknown race is explained, with status 404', async ({ page }) => {
  const response = await page.goto(buildPublicPageUrl({ publicSlug: 'no-such-race' }));

  expect(response?.status()).toBe(404);
  await expect(page.getByRole('heading', { name: 'Race not found' })).toBeVisible();
});

test('the page loads only from its own origin, within its Content-Security-Policy', async ({ page }) => {
  const { race } = await startTwoAthletes();
  const hosts = new Set<string>();
  const consoleMessages: string[] = [];
  page.on('request', (request) => hosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => hosts.add(new URL(socket.url()).host));
  page.on('console', (message) => consoleMessages.push(message.text()));

  await openPublicPage(page, race, '?bib=1');
  await expect(locateText(page, 'Checkpoint passages')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  expect([...hosts]).toEqual([new URL(page.url()).host]);
  expect(consoleMessages).toEqual([]);
});
