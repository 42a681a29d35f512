import type { Page } from '@playwright/test';

import { expect, pressButton } from './fixtures';

type CheckoutChoice = 'Pay' | 'Decline the payment' | 'Let the checkout expire';

/** Presses the Payment screen's button that names the price, and returns the dev checkout page. */
export async function openCheckoutPage(page: Page) {
  const [checkoutPage] = await Promise.all([page.context().waitForEvent('page'), pressButton(page, /\$29\.00$/)]);
  return checkoutPage;
}

export async function completeCheckout(page: Page, choice: CheckoutChoice) {
  const checkoutPage = await openCheckoutPage(page);
  await pressButton(checkoutPage, choice);
  await expect(checkoutPage.getByRole('link', { name: 'Open the app' })).toBeVisible();
  await checkoutPage.close();
}
