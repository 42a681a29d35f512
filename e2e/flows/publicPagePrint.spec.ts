import { abortRequests } from '../support/capture';
import { createUser, expect, pressButton, test } from '../support/fixtures';
import { locateAthleteNames, openPublicPage } from '../support/publicPage';
import { createPublishedRace } from '../support/races';
import { createClosedRace, serveLargeRanking } from '../support/rankings';

test('the print layout has the awards and the whole ranking, whatever the search', async ({ page }) => {
  await openPublicPage(page, (await createClosedRace()).race, '?search=Lena');
  await expect(locateAthleteNames(page)).toHaveCount(1);

  await page.emulateMedia({ media: 'print' });

  const winners = page.getByRole('region', { name: 'Women overall' }).getByRole('listitem');
  await expect(winners).toContainText(['Lena Aldana', 'Tess Moreno']);
  await expect(locateAthleteNames(page)).toHaveCount(6);
});

test('Print renders all 10,000 athletes before it opens the print dialog', async ({ page }) => {
  await serveLargeRanking(page);
  await openPublicPage(page, await createPublishedRace(await createUser()));
  await expect(locateAthleteNames(page).first()).toBeVisible();
  const printedRowCount = page.evaluate(
    () =>
      new Promise((resolve) => {
        window.print = () => resolve(document.querySelectorAll('.print-sheet tbody tr').length);
      }),
  );

  await pressButton(page, 'Print');

  expect(await printedRowCount).toBe(10_000);
});

test('Print reports a failure to load the ranking', async ({ page }) => {
  await abortRequests(page, '/public/*/awards');
  await openPublicPage(page, await createPublishedRace(await createUser()));

  await pressButton(page, 'Print');

  await expect(page.getByRole('alert')).toHaveText('Couldn’t load the ranking to print. Try again.');
});
