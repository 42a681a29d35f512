import { screen } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { createAccountEnvironment } from '../../../tests/accountEnvironment';
import { buildProfile } from '../../../tests/builders';
import { fillField, pressButton, renderApp } from '../../../tests/renderApp';
import type { TestEnvironment } from '../../../tests/testEnvironment';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createAccountEnvironment(buildProfile({ consentAt: null }));
  await renderApp(environment);
  await pressButton('Create an account');
});

async function submitSignUp(name = 'Ada Brandt') {
  await fillField('Name', name);
  await fillField('E-mail', 'ada@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Create account');
}

test('opens Consent after the code is confirmed', async () => {
  await submitSignUp();

  await fillField('Code', '123456');

  expect(await screen.findByRole('button', { name: 'Accept and continue' })).toBeVisible();
});

test('refuses a blank name', async () => {
  await submitSignUp('   ');

  expect(await screen.findByText('Enter your name, in 80 characters or fewer.')).toBeVisible();
});

test('keeps the form after going back to correct the address', async () => {
  await submitSignUp();
  await screen.findByText('Check your e-mail');

  await pressButton('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada Brandt');
});

test('says when the e-mail could not be sent', async () => {
  environment.api.addRoute('POST', '/auth/sign-up', () => {
    throw new ApiRefusal(503, 'mail_unavailable');
  });

  await submitSignUp();

  expect(await screen.findByText(/The e-mail didn’t go out/)).toBeVisible();
});

describe('while the server is busy', () => {
  const BUSY_REFUSAL = new ApiRefusal(503, 'unavailable');

  test('repeats the request without another tap', async () => {
    const verification = { verificationId: 'sign_up', email: 'ada@example.com' };
    const handleRequest = jest.fn().mockRejectedValueOnce(BUSY_REFUSAL).mockResolvedValue(verification);
    environment.api.addRoute('POST', '/auth/sign-up', handleRequest);

    await submitSignUp();

    expect(await screen.findByText('Check your e-mail')).toBeVisible();
  });

  test('explains the wait', async () => {
    const pendingResponse = new Promise(() => {});
    const handleRequest = jest.fn().mockRejectedValueOnce(BUSY_REFUSAL).mockReturnValue(pendingResponse);
    environment.api.addRoute('POST', '/auth/sign-up', handleRequest);

    await submitSignUp();

    expect(await screen.findByText('Lots of people are signing in')).toBeVisible();
  });
});

describe('going back', () => {
  test('leaves an untouched form at once', async () => {
    await pressButton('Back');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('keeps typed text after Keep editing', async () => {
    await fillField('Name', 'Ada');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
  });

  test('leaves the form after Discard changes', async () => {
    await fillField('Name', 'Ada');
    await pressButton('Back');

    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});
