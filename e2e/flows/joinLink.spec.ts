import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { createUser, expect, locateText, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';

async function fillCredentials(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).last().fill(email);
  await page.getByLabel('Password', { exact: true }).last().fill('correct horse');
}

async function signUp(page: Page) {
  const email = `${randomUUID()}@example.com`;
  await pressButton(page, 'Create an account');
  await page.getByLabel('Name', { exact: true }).fill('Nora Velde');
  await fillCredentials(page, email);
  await pressButton(page, 'Create account');
  await locateText(page, 'Check your e-mail').waitFor();
  const messages: { recipient: string; subject: string }[] = await (await fetch(`${API_URL}/dev/mail`)).json();
  const subject = messages.find(({ recipient }) => recipient === email)?.subject ?? '';
  await page.getByLabel('Code', { exact: true }).fill(subject.replace(/\D/g, ''));
  await locateText(page, 'Accept and continue').waitFor();
  return email;
}

test('a join link opens its race after sign-up and Consent', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { isListed: false });
  await page.goto(`/join/${race.joinCode}`);

  await signUp(page);
  await pressButton(page, 'Accept and continue');

  await expect(locateText(page, `Live race · Code ${race.joinCode}`)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Races' })).toBeVisible();
});

test('a join link opens its race after sign-in', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { isListed: false });
  await page.goto('/');
  const email = await signUp(page);
  await page.evaluate(() => localStorage.clear());
  await page.goto(`/join/${race.joinCode}`);

  await fillCredentials(page, email);
  await pressButton(page, 'Sign in');

  await expect(locateText(page, `Live race · Code ${race.joinCode}`)).toBeVisible();
});
