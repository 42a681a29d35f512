import { readFile } from 'node:fs/promises';

import { fillField, signUp } from '../support/accounts';
import { expect, locateText, pickDateTime, pressButton, test } from '../support/fixtures';
import { locateAthleteRow } from '../support/publicPage';
import { chooseCourseFile } from '../support/raceEditor';
import { holdFinish, selectOption, startRun } from '../support/runScreens';
import { runDistance } from '../support/simulator';

// The race's window is the whole local day, so the test needs a time zone in which that day is not about to end.
const TIME_ZONE = new Date().getUTCHours() < 23 ? 'UTC' : 'America/New_York';

test.use({ timezoneId: TIME_ZONE });

test('a new user creates a race, runs it, and sees the result in the app and on the public page', async ({ page }) => {
  test.slow();

  await test.step('signs up', async () => {
    await page.goto('/');
    await signUp(page, 'Nora Vasik');
    await pressButton(page, 'Accept and continue');
  });

  const publicUrl = await test.step('publishes a race from a GPX file', async () => {
    await page.getByRole('tab', { name: 'Races' }).click();
    await pressButton(page, /^Create/);
    await fillField(page, 'Race name', 'Millpond Morning 5K');
    // The Swedish locale formats a date as yyyy-MM-dd.
    await pickDateTime(page, 'Date', new Date().toLocaleDateString('sv', { timeZone: TIME_ZONE }));
    await pickDateTime(page, 'Start window opens', '00:00');
    await pickDateTime(page, 'Closes', '23:59');
    await pressButton(page, 'Next: course');
    await chooseCourseFile(page, 'Choose GPX file', await readFile('dev/sampleCourse.gpx', 'utf8'));
    await expect(locateText(page, '6 checkpoints')).toBeVisible();
    await pressButton(page, 'Next: categories');
    await pressButton(page, 'Publish race');
    const url = await locateText(page, /millpond-morning-5k/).innerText();
    await pressButton(page, /^(Back|Close)$/);
    return url;
  });

  await test.step('registers', async () => {
    await pressButton(page, 'Register');
    await pickDateTime(page, 'Birth date', '1996-10-11');
    await selectOption(page, 'Female');
    await pressButton(page, 'Register and get my bib');
  });

  const raceTime = await test.step('runs the race at 5:00 /km', async () => {
    await pressButton(page, 'Run this race');
    await startRun(page);
    await runDistance(page, 2500);
    await expect(page.getByLabel('Km 2, passed')).toBeVisible();
    await expect(page.getByLabel('Rank 1 of 1')).toBeVisible();
    await runDistance(page, 2600);
    await expect(locateText(page, 'You finished')).toBeVisible();
    await holdFinish(page);
    return locateText(page, /^2[45]:\d\d$/).innerText();
  });

  await test.step('sees the result with its splits in the app', async () => {
    await pressButton(page, 'Submit to race');
    await expect(locateText(page, 'Athlete splits')).toBeVisible();
    await expect(locateText(page, raceTime)).toBeVisible();
    await expect(page.getByLabel(/^Km 2, (4:59|5:0[01]) \/km$/).filter({ visible: true })).toBeVisible();
  });

  await test.step('sees the result with its splits on the public page', async () => {
    await page.goto(publicUrl);
    const row = locateAthleteRow(page, 'Nora Vasik');
    await expect(row).toContainText(raceTime);
    await row.click();
    await expect(page.getByRole('dialog').getByRole('row', { name: /Km 2/ })).toContainText(/4:59|5:0[01]/);
  });
});
