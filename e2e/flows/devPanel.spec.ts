import { requestCode } from '../../src/api/generated';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';
import { registerAthlete } from '../support/registrations';

test('the dev panel’s Offline makes API requests fail', async ({ page }) => {
  await openApp(page, await createUser());

  await pressButton(page, 'Open the dev panel');
  await page.getByRole('radio', { name: 'Offline' }).click();
  await pressButton(page, 'Send a result push');

  await expect(locateText(page, 'Network Error')).toBeVisible();
});

test('the dev panel’s push event names a registered race', async ({ page }) => {
  const user = await createUser();
  const race = await createPublishedRace(await createUser(), { name: 'Lantern 5K' });
  await registerAthlete(user, race.id);
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await pressButton(page, 'Open the dev panel');
  await pressButton(page, 'Send a result push');

  await expect(locateText(page, 'Your result is in')).toBeVisible();
});

test('a sign-in code appears while the dev panel is collapsed', async ({ page }) => {
  const { client, profile } = await createUser();
  const firstPoll = page.waitForResponse('**/dev/mail');
  await page.goto('/');
  await firstPoll;

  await requestCode({ client, body: { email: profile.email!, purpose: 'sign_in' } });

  await expect(page.getByTestId('dev-panel').getByText(/^\d{6}$/)).toBeVisible();
});
