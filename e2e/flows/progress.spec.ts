import { subDays, subWeeks } from 'date-fns';

import { abortRequests } from '../support/capture';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { hoverWeek, tapWeek } from '../support/progress';
import { createFreeRun } from '../support/runs';

test('a tap on a week shows its figures', async ({ page }) => {
  const user = await createUser();
  await createFreeRun(user, { distanceM: 3000, paceSPerKm: 360, startedAt: subWeeks(new Date(), 2) });
  await openApp(page, user, '/progress');

  await tapWeek(page, 9);

  await expect(page.getByLabel('Average pace 6:00 /km')).toBeVisible();
});

test('a drag across the chart shows the week under the finger', async ({ page }) => {
  const user = await createUser();
  await createFreeRun(user, { distanceM: 3000, paceSPerKm: 360, startedAt: subWeeks(new Date(), 6) });
  await openApp(page, user, '/progress');

  await hoverWeek(page, 10);
  await page.mouse.down();
  await hoverWeek(page, 5);

  await expect(page.getByLabel('Average pace 6:00 /km')).toBeVisible();
});

test('discarding a run from the history lowers the total', async ({ page }) => {
  const user = await createUser();
  await createFreeRun(user, { distanceM: 3000, startedAt: subWeeks(new Date(), 2) });
  await createFreeRun(user, { distanceM: 2000 });
  await openApp(page, user, '/progress');
  await expect(page.getByLabel('12-week total 5.0 km')).toBeVisible();

  await pressButton(page, /^Free run.*2\.00 km/);
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard run');

  await expect(page.getByLabel('12-week total 3.0 km')).toBeVisible();
});

test('scrolling loads earlier runs', async ({ page }) => {
  const user = await createUser();
  const agesDays = Array.from({ length: 25 }, (_, index) => index + 1);
  await Promise.all(
    agesDays.map((ageDays) =>
      createFreeRun(user, { distanceM: 100 + ageDays * 10, startedAt: subDays(new Date(), ageDays) }),
    ),
  );
  await openApp(page, user, '/progress');
  await locateText(page, 'History').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await locateText(page, '0.35 km').count()).toBe(1);
  }).toPass();
});

test('the chart and the history open offline after a restart', async ({ page }) => {
  const user = await createUser();
  await createFreeRun(user, { distanceM: 2000 });
  await openApp(page, user, '/progress');
  await page.getByLabel('12-week total 2.0 km').waitFor();

  await abortRequests(page, '/**');
  await page.reload();

  await expect(locateText(page, 'You’re offline')).toBeVisible();
  await expect(page.getByLabel('12-week total 2.0 km')).toBeVisible();
  await expect(locateText(page, '2.00 km')).toBeVisible();
});
