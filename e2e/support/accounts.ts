import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { locateText, pressButton } from './fixtures';

export function generateEmail() {
  return `nora.${randomUUID().slice(0, 8)}@example.com`;
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Waits for the code screen, and returns the code in the newest mail to `email`. */
export async function readMailedCode(page: Page, email: string | null) {
  await locateText(page, 'Check your e-mail').waitFor();
  const response = await page.request.get(`${API_URL}/dev/mail`);
  const messages: { recipient: string; subject: string }[] = await response.json();
  const code = messages.find(({ recipient }) => recipient === email)?.subject.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No mail to ${email} has a code`);
  return code;
}

export async function submitSignIn(page: Page, email: string, password: string) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function submitSignUp(page: Page, displayName: string, email: string) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Name', displayName);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', 'correct horse');
  await pressButton(page, 'Create account');
}

/** Creates an account through the screens, with the password "correct horse". It ends on Consent. */
export async function signUp(page: Page, displayName: string, email = generateEmail()) {
  await submitSignUp(page, displayName, email);
  await fillField(page, 'Code', await readMailedCode(page, email));
}
