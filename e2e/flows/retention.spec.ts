import { subDays } from 'date-fns';

import { createUser, expect, locateText, openApp, test } from '../support/fixtures';
import { createFreeRun } from '../support/runs';

test('a run that ended 91 days ago shows its result and "Track expired"', async ({ page }) => {
  const user = await createUser();
  const run = await createFreeRun(user, { distanceM: 4000, paceSPerKm: 300, startedAt: subDays(new Date(), 91) });

  await openApp(page, user, `/runs/${run.id}`);

  await expect(locateText(page, 'Track expired')).toBeVisible();
  await expect(locateText(page, '20:00')).toBeVisible();
});
