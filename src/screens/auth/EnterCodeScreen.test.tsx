import { screen, userEvent } from '@testing-library/react-native';

import { createAccountEnvironment, getRequestBodies, submitSignIn } from '../../../tests/accountEnvironment';
import { TEST_TIME_MS } from '../../../tests/builders';
import { fillField, pressButton, renderApp } from '../../../tests/renderApp';
import type { TestEnvironment } from '../../../tests/testEnvironment';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createAccountEnvironment();
  await renderApp(environment);
});

async function requestCode(purposeLabel = 'Sign in') {
  await fillField('E-mail', 'ada@example.com');
  await pressButton('E-mail me a code');
  await userEvent.press(screen.getByRole('radio', { name: purposeLabel }));
  await pressButton('Send code');
}

test('signs in as soon as a pasted code is complete', async () => {
  await requestCode();

  await fillField('Code', '123 456');

  expect(await screen.findByRole('tab', { name: 'Races' })).toBeVisible();
});

test('explains a wrong code and clears it', async () => {
  await requestCode();

  await fillField('Code', '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('keeps the code when the connection fails', async () => {
  await requestCode();
  await screen.findByText('Check your e-mail');
  environment.adapters.connectivity.setOnline(false);

  await fillField('Code', '123456');

  expect(await screen.findByText('Couldn’t check the code')).toBeVisible();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
});

test('disables resending at first', async () => {
  await requestCode();

  expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
});

test('sends a new code after 30 seconds', async () => {
  await requestCode();
  await screen.findByText('Check your e-mail');
  environment.adapters.clock.setTimeMs(TEST_TIME_MS + 30_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(getRequestBodies(environment, '/auth/codes/resend')).toEqual([{ verificationId: 'sign_in' }]);
});

test('resets a forgotten password and signs in', async () => {
  await submitSignIn('ada@example.com', 'wrong');
  await pressButton('Forgot your password?');
  await pressButton('Send code');

  await fillField('Code', '123456');
  await fillField('New password', 'new password');
  await pressButton('Save password and sign in');

  expect(await screen.findByRole('tab', { name: 'Races' })).toBeVisible();
  expect(getRequestBodies(environment, '/auth/password-reset')).toEqual([
    { verificationId: 'password_reset', code: '123456', password: 'new password' },
  ]);
});

test('refuses a short new password', async () => {
  await requestCode('Reset password');

  await fillField('New password', 'short');
  await pressButton('Save password and sign in');

  expect(await screen.findByText('Use 8 to 128 characters.')).toBeVisible();
});

test('asks before discarding a partly typed code', async () => {
  await requestCode();
  await fillField('Code', '123');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
