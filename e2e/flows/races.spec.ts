import { addDays, addMinutes, format, subYears } from 'date-fns';

import { createUser, expect, locateText, openApp, pickDateTime, pressButton, test } from '../support/fixtures';
import { createDraftRace, createPublishedRace } from '../support/races';
import { registerAthlete } from '../support/registrations';
import { runRace } from '../support/runs';
import { createRaceEntry, selectOption } from '../support/runScreens';

test('a runner finds a race by name and is placed by age on the race date', async ({ page }) => {
  const windowStart = addDays(new Date(), 7);
  await createPublishedRace(await createUser(), {
    name: 'Corrida de São João',
    windowStart,
    categories: [
      { name: '18–29', sex: 'any', minAge: 18, maxAge: 29 },
      { name: '30–39', sex: 'any', minAge: 30, maxAge: 39 },
    ],
  });
  await openApp(page, await createUser({ displayName: 'Nora Vasik' }), '/races');

  await page.getByLabel('Search by name or race code').fill('sao joao');
  await pressButton(page, /Corrida de São João/);
  await pressButton(page, 'Register');
  await pickDateTime(page, 'Birth date', format(addDays(subYears(windowStart, 30), 2), 'yyyy-MM-dd'));
  await selectOption(page, 'Female');
  await expect(locateText(page, 'You are 29 on race day')).toBeVisible();
  await pressButton(page, 'Register and get my bib');

  await expect(page.getByRole('img', { name: 'Bib 1, Nora Vasik, 18–29' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await expect(page.getByRole('button', { name: /Bib 1.*Corrida de São João/ })).toBeVisible();
});

test('the search field finds an unlisted race by its code', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { name: 'Tannery Staff Run', isListed: false });
  await openApp(page, await createUser(), '/races');

  await page.getByLabel('Search by name or race code').fill(race.joinCode.toLowerCase().replace(/^.../, '$& '));

  await expect(locateText(page, 'Tannery Staff Run')).toBeVisible();
});

test('the Register sheet says when another runner took the last slot', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { athleteLimit: 1, isListed: false });
  await openApp(page, await createUser(), `/races/${race.id}`);
  await pressButton(page, 'Register');
  await pickDateTime(page, 'Birth date', '1996-10-11');
  await selectOption(page, 'Male');

  await registerAthlete(await createUser(), race.id);
  await pressButton(page, 'Register and get my bib');

  await expect(page.getByRole('dialog').getByText('This race is full')).toBeVisible();
});

test('a withdrawn race leaves the Registered list', async ({ page }) => {
  const { runner } = await createRaceEntry();
  await openApp(page, runner, '/races');

  await pressButton(page, /^Live Bib 1/);
  await pressButton(page, 'Withdraw from race');
  await pressButton(page, 'Withdraw');
  await expect(page.getByRole('button', { name: 'Register', exact: true })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Join by code' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Registered' })).toBeHidden();
});

test('Run this race preselects the race on the Run tab', async ({ page }) => {
  const { runner } = await createRaceEntry();
  const race = await createPublishedRace(runner, {
    name: 'Second Wave',
    windowStart: addMinutes(new Date(), -5),
    isListed: false,
  });
  await registerAthlete(runner, race.id);
  await openApp(page, runner, `/races/${race.id}`);

  await pressButton(page, 'Run this race');

  await expect(page.getByRole('radio', { name: /^Second Wave/ })).toBeChecked();
});

test('a finisher opens their splits from the race', async ({ page }) => {
  const { runner, race } = await createRaceEntry();
  await runRace(runner, race, { finishTimeS: 1452 });
  await openApp(page, runner, `/races/${race.id}`);
  await expect(locateText(page, '24:12')).toBeVisible();

  await pressButton(page, 'Your splits');

  await expect(locateText(page, 'Checkpoint passages')).toBeVisible();
});

test('a draft opens in the editor', async ({ page }) => {
  const organizer = await createUser();
  const draft = await createDraftRace(organizer, { name: 'Old Town Harvest Run' });
  await openApp(page, organizer, '/races');

  await pressButton(page, /Old Town Harvest Run.*Draft/);

  await expect(page).toHaveURL(`/race-editor/${draft.id}`);
});
