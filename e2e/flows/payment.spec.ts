import type { Page } from '@playwright/test';

import { getRace, setRegistrationSettings } from '../../src/api/generated';
import { completeCheckout, openCheckoutPage } from '../support/checkout';
import { createUser, expect, locateText, openApp, pressButton, test, type TestUser } from '../support/fixtures';
import { createDraftRace, createPublishedRace } from '../support/races';

async function loadRace({ client }: TestUser, raceId: string) {
  return (await getRace({ client, path: { race_id: raceId } })).data;
}

async function payFromEditor(page: Page) {
  const organizer = await createUser();
  const race = await createDraftRace(organizer, { athleteLimit: 120 });
  await openApp(page, organizer, `/race-editor/${race.id}`);
  await pressButton(page, 'Next: course');
  await pressButton(page, 'Next: categories');
  await pressButton(page, 'Continue to payment');
  await completeCheckout(page, 'Pay');
  await expect(locateText(page, 'Payment received')).toBeVisible();
}

test('a limit of 51 blocks publishing until the payment is paid', async ({ page }) => {
  const organizer = await createUser();
  const race = await createDraftRace(organizer, { athleteLimit: 51 });
  await openApp(page, organizer, `/races/${race.id}/payment`);
  await expect(page.getByRole('button', { name: 'Publish race' })).toBeDisabled();

  await completeCheckout(page, 'Pay');
  await pressButton(page, 'Publish race');

  await expect.poll(() => loadRace(organizer, race.id)).toMatchObject({ status: 'running', effectiveAthleteLimit: 51 });
});

for (const [choice, expectedNotice] of [
  ['Decline the payment', 'The payment didn’t go through'],
  ['Let the checkout expire', 'The checkout expired'],
] as const) {
  test(`a retry succeeds after "${expectedNotice}"`, async ({ page }) => {
    const organizer = await createUser();
    const race = await createDraftRace(organizer, { athleteLimit: 120 });
    await openApp(page, organizer, `/races/${race.id}/payment`);
    await completeCheckout(page, choice);
    await expect(locateText(page, expectedNotice)).toBeVisible();

    await completeCheckout(page, 'Pay');

    await expect(locateText(page, 'Payment received')).toBeVisible();
  });
}

test('lowering the limit publishes free and closes the open checkout', async ({ page }) => {
  const organizer = await createUser();
  const race = await createDraftRace(organizer, { athleteLimit: 120 });
  await openApp(page, organizer, `/races/${race.id}/payment`);
  const checkoutPage = await openCheckoutPage(page);
  await expect(locateText(page, 'Waiting for your payment')).toBeVisible();

  await pressButton(page, 'Lower the limit to 50 and publish free');

  await expect.poll(() => loadRace(organizer, race.id)).toMatchObject({ status: 'running', athleteLimit: 50 });
  await checkoutPage.reload();
  await expect(checkoutPage.getByText('This checkout is no longer open')).toBeVisible();
});

test('the raised limit of a published race takes effect when paid', async ({ page }) => {
  const organizer = await createUser();
  const race = await createPublishedRace(organizer);
  const body = { athleteLimit: 120, isListed: true };
  await setRegistrationSettings({ client: organizer.client, path: { race_id: race.id }, body });
  await openApp(page, organizer, `/races/${race.id}/payment`);

  await completeCheckout(page, 'Pay');

  await expect(locateText(page, 'Limit raised')).toBeVisible();
  expect((await loadRace(organizer, race.id)).effectiveAthleteLimit).toBe(120);
});

test('publishing after a payment leaves the editor for Share race', async ({ page }) => {
  await payFromEditor(page);

  await pressButton(page, 'Publish race');

  await expect(page).toHaveURL(/\/races\/[\w-]+\/share$/);
});

test('the editor warns before deleting a draft that was just paid', async ({ page }) => {
  await payFromEditor(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete draft');

  await expect(locateText(page, 'You’ve paid for this race')).toBeVisible();
});
