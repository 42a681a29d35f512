import { generateEmail, signUp, submitSignIn } from '../support/accounts';
import { createUser, expect, locateText, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';

test('a join link opens its race after sign-up and Consent', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { isListed: false });
  await page.goto(`/join/${race.joinCode}`);

  await signUp(page, 'Nora Vasik');
  await pressButton(page, 'Accept and continue');

  await expect(locateText(page, `Live race · Code ${race.joinCode}`)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Races' })).toBeVisible();
});

test('a join link opens its race after sign-in', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { isListed: false });
  await page.goto('/');
  const email = generateEmail();
  await signUp(page, 'Nora Vasik', email);
  await pressButton(page, 'Not now');
  await page.evaluate(() => localStorage.clear());
  await page.goto(`/join/${race.joinCode}`);

  await submitSignIn(page, email, 'correct horse');

  await expect(locateText(page, `Live race · Code ${race.joinCode}`)).toBeVisible();
});
