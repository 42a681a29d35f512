import type { Page } from '@playwright/test';

import { type RacePayment, setRegistrationSettings } from '../../src/api/generated';
import { API_URL } from '../support/addresses';
import { abortRequests, captureScreen, suspendRequests } from '../support/capture';
import { completeCheckout, openCheckoutPage } from '../support/checkout';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createDraftRace, createPublishedRace } from '../support/races';

async function openDraftPayment(page: Page, athleteLimit = 120) {
  const organizer = await createUser();
  const race = await createDraftRace(organizer, { name: 'Riverside Turkey Trot', athleteLimit });
  await openApp(page, organizer, `/races/${race.id}/payment`);
}

test('payment from not started to paid', async ({ page }) => {
  test.slow();
  await openDraftPayment(page);
  await expect(locateText(page, 'Not paid')).toBeVisible();
  await captureScreen(page, 'payment-not-started');

  const checkoutPage = await openCheckoutPage(page);
  await expect(locateText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'payment-pending');
  await captureScreen(checkoutPage, 'payment-dev-checkout');

  await pressButton(checkoutPage, 'Decline the payment');
  await expect(locateText(page, 'Failed')).toBeVisible();
  await captureScreen(checkoutPage, 'payment-return-page');
  await captureScreen(page, 'payment-failed');

  await completeCheckout(page, 'Let the checkout expire');
  await expect(locateText(page, 'Expired')).toBeVisible();
  await captureScreen(page, 'payment-expired');

  await completeCheckout(page, 'Pay');
  await expect(locateText(page, 'Paid')).toBeVisible();
  await captureScreen(page, 'payment-paid');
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
  await expect(locateText(page, 'Room for more')).toBeVisible();
  await captureScreen(page, 'payment-raised-limit');

  await abortRequests(page, '/races/*/checkout');
  await pressButton(page, 'Pay ₫750,000');
  await expect(locateText(page, 'That didn’t work')).toBeVisible();
  await captureScreen(page, 'payment-offline');
});

test('payment not needed', async ({ page }) => {
  await openDraftPayment(page, 50);
  await expect(locateText(page, 'No payment needed')).toBeVisible();
  await captureScreen(page, 'payment-free');
});

test('payment loading', async ({ page }) => {
  await suspendRequests(page, '/races/*/payment');
  await openDraftPayment(page);
  await expect(locateText(page, 'Payment')).toBeVisible();
  await captureScreen(page, 'payment-loading');
});

test('payment error', async ({ page }) => {
  await abortRequests(page, '/races/*/payment');
  await openDraftPayment(page);
  await expect(locateText(page, 'Couldn’t load the payment')).toBeVisible();
  await captureScreen(page, 'payment-error');
});
