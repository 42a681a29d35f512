import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, locateText, test } from '../support/fixtures';
import { LAPTOP_VIEWPORT, locateAthleteNames, openPublicPage } from '../support/publicPage';
import { createClosedRace, createRaceInProgress, startTwoAthletes } from '../support/rankings';

const VIEWPORTS = [{ width: 320, height: 640 }, LAPTOP_VIEWPORT];
const PAGES = [
  { name: 'a live ranking', createRace: createRaceInProgress, query: '', text: 'Teo Mercado' },
  { name: 'a final ranking', createRace: createClosedRace, query: '', text: 'Tess Moreno' },
  { name: 'the splits dialog', createRace: startTwoAthletes, query: '?bib=1', text: 'Checkpoint passages' },
  { name: 'an empty search', createRace: startTwoAthletes, query: '?search=Zed', text: 'No athlete found' },
];

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const { name, createRace, query, text } of PAGES) {
  test(`axe finds no violation in ${name}, in both themes and layouts`, async ({ page }) => {
    const { race } = await createRace();
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await openPublicPage(page, race, query);
      await expect(locateText(page, text)).toBeVisible();
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        expect(await findViolations(page), `${colorScheme} at ${viewport.width} px`).toEqual([]);
      }
    }
  });
}

test('the keyboard opens and closes the splits, and the focus ring returns to the row', async ({ page }) => {
  await openPublicPage(page, (await startTwoAthletes()).race);
  await locateAthleteNames(page).first().focus();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('Nora Vasik');
  await page.keyboard.press('Escape');

  await expect(locateAthleteNames(page).last()).toBeFocused();
  await expect(locateAthleteNames(page).last()).toHaveCSS('outline', 'rgb(232, 93, 16) solid 2px');
});
