import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  addFinisher,
  addGuestEntrant,
  addRunnerWithDeadBattery,
  addRunnerWithShortcut,
  buildAthleteDetails,
  createChurchRace,
} from '../support/churchRace';
import { expect, locateText, openApp, pickDateTime, pressButton, test } from '../support/fixtures';

async function enterFinishTime(page: Page, name: RegExp, timeText: string, reason: string) {
  await pressButton(page, name);
  await pressButton(page, 'Enter a finish time');
  await page.getByLabel('Finish time').fill(timeText);
  await page.getByLabel('Reason').fill(reason);
  await pressButton(page, 'Save');
}

async function exportCsvLines(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export CSV')]);
  return (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
}

function locateAward(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

test('an organizer takes a three-lap church 5K of 45 people to the prize-giving', async ({ page }) => {
  test.slow();
  const church = await createChurchRace();
  // Bibs 1 to 41 finish 20 s apart from 20:00. Odd bibs are women.
  for (let bib = 1; bib <= 41; bib++) {
    await addFinisher(church, `Runner ${bib}`, 1180 + 20 * bib, buildAthleteDetails(bib % 2 ? 'F' : 'M', 30));
  }
  await addRunnerWithDeadBattery(church, 'Bram Osborn');
  await addRunnerWithShortcut(church, 'Cal Winslow', 1100);
  await addGuestEntrant(church, 'Edith Moor', 2700);
  await openApp(page, church.organizer, `/races/${church.race.id}/registrations`);

  await test.step('adds an entrant without a phone and types her time', async () => {
    await pressButton(page, 'Add entrant');
    await page.getByLabel('Name', { exact: true }).fill('Zoë Müller');
    await pickDateTime(page, 'Birth date', '1960-05-01');
    await page.getByRole('radio', { name: 'Female' }).click();
    await pressButton(page, 'Save');
    await expect(locateText(page, 'Zoë Müller has bib 45')).toBeVisible();
    await pressButton(page, 'Close');
    await pressButton(page, 'Search by name or bib');
    await page.getByPlaceholder('Search by name or bib').fill('zoe');
    await enterFinishTime(page, /Zoë Müller/, '0:41:30', 'No phone');
    await expect(locateText(page, 'F 40+ · 41:30 · Manual')).toBeVisible();
    await pressButton(page, 'Close search');
  });

  await test.step('disqualifies the runner who cut the course', async () => {
    await expect(locateText(page, /^Ran \d+ m less than the course$/)).toBeVisible();
    await pressButton(page, 'Disqualify Cal Winslow');
    await page.getByLabel('Reason').fill('Crossed the lawn');
    await pressButton(page, 'Disqualify athlete');
    await expect(page.getByRole('radio', { name: 'DQ 1' })).toBeVisible();
  });

  await test.step('types a time for the runner whose battery died', async () => {
    await page.getByRole('radio', { name: 'On course 1' }).click();
    await expect(locateText(page, /^Km 3 · Seen/)).toBeVisible();
    await enterFinishTime(page, /Bram Osborn/, '20:10', 'Battery died');
    await expect(page.getByRole('radio', { name: 'Finished 44' })).toBeVisible();
  });

  await test.step('closes the race and exports the results', async () => {
    await pressButton(page, 'Close race');
    await expect(locateText(page, 'Close the race?')).toBeVisible();
    await pressButton(page, 'Close race');
    const lines = await exportCsvLines(page);
    expect(lines).toHaveLength(46);
    expect(lines[0]).toMatch(/^\uFEFFPosition,/);
    expect(lines[2]).toContain('2,1,42,Bram Osborn,M 18–39,Finished,0:20:10,0:04:02,manual');
    expect(lines[43]).toContain('43,1,45,Zoë Müller,F 40+,Finished,0:41:30,0:08:18,manual');
    expect(lines[45]).toContain(',,43,Cal Winslow,M 18–39,DQ,,');
  });

  await test.step('reads out the awards, one prize a person', async () => {
    await pressButton(page, 'Awards');
    await page.getByRole('switch', { name: 'One prize a person' }).click();
    await expect(locateText(page, 'Final')).toBeVisible();
    await expect(locateAward(page, 'Women overall')).toHaveText(/Runner 1Bib.*Runner 3Bib.*Runner 5Bib/);
    await expect(locateAward(page, 'Men overall')).toHaveText(/Bram Osborn.*Runner 2Bib.*Runner 4Bib/);
    await expect(locateAward(page, 'F 18–39')).toHaveText(/Runner 7Bib.*Runner 9Bib.*Runner 11Bib/);
    await expect(locateAward(page, 'F 40+')).toHaveText(/Zoë Müller.*Edith Moor/);
  });
});

test('closing names a runner on the course, and then marks them DNF', async ({ page }) => {
  const church = await createChurchRace();
  await addRunnerWithDeadBattery(church, 'Bram Osborn');
  await openApp(page, church.organizer, `/races/${church.race.id}/registrations`);

  await pressButton(page, 'Close race');
  await expect(page.getByRole('dialog')).toContainText(/1 athlete is still on the course.*Bram Osborn/);
  await pressButton(page, 'Close race');

  await expect(page.getByRole('button', { name: /Bram Osborn/ })).toContainText(/Last at Km 3.*DNF/);
});

test('a finish appears without a manual refresh', async ({ page }) => {
  const church = await createChurchRace();
  await page.clock.install();
  await openApp(page, church.organizer, `/races/${church.race.id}/registrations`);
  await expect(locateText(page, 'No athletes yet')).toBeVisible();

  await addFinisher(church, 'Teo Mercado', 1068);
  await page.clock.fastForward(10_000);

  await expect(locateText(page, 'M 18–39 · 17:48')).toBeVisible();
});

test('equal times give positions 1, 2, 2, 4 in the CSV', async ({ page }) => {
  const church = await createChurchRace();
  for (const finishTimeS of [1200, 1260, 1260, 1320]) await addFinisher(church, 'Teo Mercado', finishTimeS);
  await openApp(page, church.organizer, `/races/${church.race.id}/registrations`);

  const [, ...rows] = await exportCsvLines(page);

  expect(rows.map((row) => row.split(',')[0])).toEqual(['1', '2', '2', '4']);
});
