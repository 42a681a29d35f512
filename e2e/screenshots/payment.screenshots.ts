import type { Page } from '@playwright/test';

import { type RacePayment, setRegistrationSettings } from '../../src/api/generated';
import { API_URL } from '../support/addresses';
import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import { completeCheckout, openCheckoutPage } from '../support/checkout';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createDraftRace, createPublishedRace } from '../support/races';

async function openDraftPayment(page: Page, athleteLimit = 120) {
  const organizer = await createUser();
  const race = await createDraftRace(organizer, { name: 'Old Town Harvest Run', athleteLimit });
  await openApp(page, organizer, `/races/${race.id}/payment`);
}

test('payment from not started to paid', async ({ page }) => {
  test.slow();
  await openDraftPayment(page);
  await captureWithText(page, 'Not paid', 'payment-not-started');

  const checkoutPage = await openCheckoutPage(page);
  await captureWithText(page, 'Pending', 'payment-pending');
  await captureScreen(checkoutPage, 'payment-dev-checkout');

  await pressButton(checkoutPage, 'Decline the payment');
  await expect(locateText(page, 'Failed')).toBeVisible();
  await captureScreen(checkoutPage, 'payment-return-page');
  await captureScreen(page, 'payment-failed');

  await completeCheckout(page, 'Let the checkout expire');
  await captureWithText(page, 'Expired', 'payment-expired');

  await completeCheckout(page, 'Pay');
  await captureWithText(page, 'Paid', 'payment-paid');
});

test('payment for a raised limit, in a zero-decimal currency', async ({ page }) => {
  const organizer = await createUser({ units: 'mi' });
  const name = 'The Greater Riverside and District Neighborhood Association Thanksgiving Fun Run';
  const race = await createPublishedRace(organizer, { name, mode: 'virtual' });
  const body = { athleteLimit: 10_000, isListed: true };
  await setRegistrationSettings({ client: organizer.client, path: { race_id: race.id }, body });
  const json: RacePayment = {
    status: null,
    isExpired: false,
    checkoutUrl: null,
    price: 750_000,
    currency: 'VND',
    freeAthleteLimit: 50,
  };
  await page.route(`${API_URL}/races/*/payment`, (route) => route.fulfill({ json }));
  await openApp(page, organizer, `/races/${race.id}/payment`);
  await captureWithText(page, 'Room for more', 'payment-raised-limit');

  await abortRequests(page, '/races/*/checkout');
  await pressButton(page, 'Pay ₫750,000');
  await captureWithText(page, 'That didn’t work', 'payment-offline');
});

test('payment not needed', async ({ page }) => {
  await openDraftPayment(page, 50);
  await captureWithText(page, 'No payment needed', 'payment-free');
});

test('payment loading', async ({ page }) => {
  await suspendRequests(page, '/races/*/payment');
  await openDraftPayment(page);
  await captureWithText(page, 'Payment', 'payment-loading');
});

test('payment error', async ({ page }) => {
  await abortRequests(page, '/races/*/payment');
  await openDraftPayment(page);
  await captureWithText(page, 'Couldn’t load the payment', 'payment-error');
});
