import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { addRaceRoutes } from '../../../dev/inMemoryApi/raceRoutes';
import { buildRace } from '../../../tests/builders';
import { pressButton, renderApp } from '../../../tests/renderApp';
import { createTestEnvironment } from '../../../tests/testEnvironment';
import type * as Api from '../../api/generated';

const CHECKOUT_URL = 'https://checkout.example/cs_1';
const LOWER_LIMIT_LABEL = 'Lower the limit to 50 and publish free';

function buildPayment(overrides: Partial<Api.RacePayment>): Api.RacePayment {
  return {
    status: null,
    isExpired: false,
    checkoutUrl: null,
    price: 29,
    currency: 'USD',
    freeAthleteLimit: 50,
    ...overrides,
  };
}

async function renderPayment(
  paymentOverrides: Partial<Api.RacePayment> = {},
  raceOverrides: Partial<Api.RaceDetail> = {},
) {
  const environment = await createTestEnvironment();
  const { api } = environment;
  const race = buildRace({ status: 'draft', isOrganizer: true, athleteLimit: 120, ...raceOverrides });
  const payment = buildPayment(paymentOverrides);
  addRaceRoutes(api, [race]);
  api.addRoute<Api.GetPaymentData, Api.RacePayment>('GET', '/races/{race_id}/payment', () => payment);
  api.addRoute<Api.StartCheckoutData, Api.RacePayment>('POST', '/races/{race_id}/checkout', () =>
    Object.assign(payment, { status: 'pending', isExpired: false, checkoutUrl: CHECKOUT_URL }),
  );
  api.addRoute<Api.SetRegistrationSettingsData, Api.RaceDetail>(
    'PUT',
    '/races/{race_id}/registration-settings',
    ({ body }) => Object.assign(race, body),
  );
  api.addRoute<Api.PublishRaceData, Api.RaceDetail>('POST', '/races/{race_id}/publish', () =>
    Object.assign(race, { status: 'open' }),
  );
  await renderApp(environment, 'Payment', { raceId: race.id });
  return { api, race, payment };
}

async function waitUntilScreenCloses() {
  await waitFor(() => expect(screen.queryByText('Payment')).toBeNull());
}

test('Pay opens the checkout in the browser and waits', async () => {
  await renderPayment();

  await pressButton('Pay $29.00');

  expect(await screen.findByText('Waiting for your payment')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenLastCalledWith(CHECKOUT_URL);
});

test.each([null, 'pending', 'failed'] as const)('publishing is blocked while the status is %s', async (status) => {
  await renderPayment({ status });

  expect(await screen.findByRole('button', { name: 'Publish race' })).toBeDisabled();
});

test.each([
  ['The payment didn’t go through', false],
  ['The checkout expired', true],
])('"%s" offers a retry', async (title, isExpired) => {
  await renderPayment({ status: 'failed', isExpired });
  await screen.findByText(title);

  await pressButton('Try again · $29.00');

  expect(await screen.findByText('Waiting for your payment')).toBeOnTheScreen();
});

test('a payment that the bank is confirming cannot be paid again', async () => {
  await renderPayment({ status: 'pending', checkoutUrl: null });

  await screen.findByText('Your bank is confirming the payment');

  expect(screen.queryByRole('button', { name: 'Pay $29.00' })).toBeNull();
});

test('a paid draft is published with its limit', async () => {
  const { race } = await renderPayment({ status: 'paid' });

  await pressButton('Publish race');

  await waitUntilScreenCloses();
  expect(race).toMatchObject({ status: 'open', athleteLimit: 120 });
});

test('lowering the limit publishes the race free', async () => {
  const { race } = await renderPayment();

  await pressButton(LOWER_LIMIT_LABEL);

  await waitUntilScreenCloses();
  expect(race).toMatchObject({ status: 'open', athleteLimit: 50 });
});

test('a payment that arrives just before lowering the limit keeps the limit', async () => {
  const { race, payment } = await renderPayment({ status: 'pending', checkoutUrl: CHECKOUT_URL });
  await screen.findByText('Waiting for your payment');
  payment.status = 'paid';

  await pressButton(LOWER_LIMIT_LABEL);

  await waitUntilScreenCloses();
  expect(race).toMatchObject({ status: 'open', athleteLimit: 120 });
});

test('a published race with a raised limit can return to the free limit', async () => {
  const { race } = await renderPayment({}, { status: 'running' });

  await pressButton('Keep the free limit of 50');

  await waitUntilScreenCloses();
  expect(race).toMatchObject({ status: 'running', athleteLimit: 50 });
});

test('a draft within the free limit can be published without paying', async () => {
  await renderPayment({}, { athleteLimit: 50 });

  await screen.findByText('No payment needed');

  expect(screen.getByRole('button', { name: 'Publish race' })).toBeEnabled();
});

test('an unavailable processor is explained', async () => {
  const { api } = await renderPayment();
  api.addRoute<Api.StartCheckoutData, never>('POST', '/races/{race_id}/checkout', () => {
    throw new ApiRefusal(503, 'payment_unavailable');
  });

  await pressButton('Pay $29.00');

  expect(await screen.findByText('The card processor isn’t answering. Try again in a moment.')).toBeOnTheScreen();
});
