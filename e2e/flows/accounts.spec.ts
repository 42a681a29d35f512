import { json } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { getProfile, getPublicRanking, listRuns } from '../../src/api/generated';
import { fillField, generateEmail, readMailedCode, signUp, submitSignIn } from '../support/accounts';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';
import { registerAthlete } from '../support/registrations';
import { createFreeRun, runRace } from '../support/runs';
import { startRun } from '../support/runScreens';
import { runDistance, setConditions } from '../support/simulator';

async function openProfile(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
}

async function signOut(page: Page) {
  await openProfile(page);
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

async function signInWithCode(page: Page, email: string | null) {
  await fillField(page, 'E-mail', String(email));
  await pressButton(page, 'E-mail me a code');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', await readMailedCode(page, email));
}

test('a newcomer creates an account, gives consent, signs out and signs in again', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await signUp(page, 'Nora Vasik', email);
  await pressButton(page, 'Accept and continue');
  await signOut(page);

  await submitSignIn(page, email.toUpperCase(), 'correct horse');

  await openProfile(page);
  await expect(locateText(page, 'Given')).toBeVisible();
});

test('a user signs in with an e-mailed code', async ({ page }) => {
  const { profile } = await createUser({ displayName: 'Nora Vasik' });
  await page.goto('/');

  await signInWithCode(page, profile.email);

  await openProfile(page);
  await expect(locateText(page, 'Nora Vasik')).toBeVisible();
});

test('a password reset signs in and ends the other sessions', async ({ page }) => {
  const { profile, client } = await createUser();
  await page.goto('/');
  await submitSignIn(page, String(profile.email), 'forgotten');
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');

  await fillField(page, 'Code', await readMailedCode(page, profile.email));
  await fillField(page, 'New password', 'new password');
  await pressButton(page, 'Save password and sign in');

  await openProfile(page);
  await expect(getProfile({ client })).rejects.toMatchObject({ status: 401 });
});

test('a first platform sign-in opens Consent', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Continue with Apple');
  await pressButton(page, 'Not now');

  await openProfile(page);
  await expect(locateText(page, 'Alex Moreau')).toBeVisible();
});

test('a withdrawal made offline in mid-run reaches the server after a relaunch, with the run', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await page.getByRole('button', { name: 'Start run' }).waitFor();
  await setConditions(page, { isOnline: false });
  await startRun(page);
  await runDistance(page, 300);
  await pressButton(page, 'Location consent');
  await pressButton(page, 'Withdraw consent');
  await expect(locateText(page, 'Run summary')).toBeVisible();

  await page.goto('/profile');

  await expect.poll(async () => (await getProfile({ client: user.client })).data.consentAt).toBeNull();
  await expect.poll(async () => (await listRuns({ client: user.client })).data.items).toHaveLength(1);
});

test('after an offline sign-out, the next user sees no earlier run and the old token is revoked', async ({ page }) => {
  const [user, nextUser] = await Promise.all([createUser(), createUser()]);
  await createFreeRun(user, { distanceM: 1000 });
  await openApp(page, user, '/progress');
  await locateText(page, 'Free run').waitFor();
  await setConditions(page, { isOnline: false });
  await signOut(page);

  await setConditions(page, { isOnline: true });
  await signInWithCode(page, nextUser.profile.email);

  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(locateText(page, 'Start your first run')).toBeVisible();
  await expect(getProfile({ client: user.client })).rejects.toMatchObject({ status: 401 });
});

test('Export my data produces a file with the track', async ({ page }) => {
  const user = await createUser();
  await createFreeRun(user, { distanceM: 1000 });
  await openApp(page, user, '/profile');
  const download = page.waitForEvent('download');

  await pressButton(page, /Export my data/);

  const trackPoints = expect.arrayContaining([expect.objectContaining({ lat: expect.any(Number) })]);
  expect(await json(await (await download).createReadStream())).toMatchObject({ runs: [{ trackPoints }] });
});

test('Delete account removes the user from the ranking and from the phone', async ({ page }) => {
  const [user, organizer] = await Promise.all([createUser({ displayName: 'Nora Vasik' }), createUser()]);
  const race = await createPublishedRace(organizer);
  await registerAthlete(user, race.id);
  await runRace(user, race, { finishTimeS: 1500 });
  await openApp(page, user, '/profile');

  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete account');

  await expect(locateText(page, 'Your account has been deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.profile.id);
  const request = { client: organizer.client, path: { slug: race.publicSlug } };
  await expect.poll(async () => JSON.stringify((await getPublicRanking(request)).data)).not.toContain('Nora Vasik');
});
