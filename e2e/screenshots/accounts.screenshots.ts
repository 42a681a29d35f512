import { signOut } from '../../src/api/generated';
import { fillField, signUp, submitSignIn, submitSignUp } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { abortRequests, captureWithText, suspendRequests } from '../support/capture';
import { createUser, openApp, pressButton, test } from '../support/fixtures';
import { createRaceEntry, holdFinish, startRun } from '../support/runScreens';
import { runDistance, setConditions } from '../support/simulator';

const LONG_NAME = 'Maria Wilhelmina Constantia van der Meulen-Oosterhuis de Albuquerque e Vasconcel';

test('sign in', async ({ page }) => {
  await page.goto('/');
  await captureWithText(page, 'Continue with Apple', 'auth-sign-in');
  await submitSignIn(page, 'nora.vasik@example', '');
  await captureWithText(page, 'Enter a full e-mail address.', 'auth-sign-in-invalid');
  await submitSignIn(page, 'nora.vasik@example.com', 'wrong password');
  await captureWithText(page, 'Forgot your password?', 'auth-sign-in-refused');
  await setConditions(page, { isOnline: false });
  await pressButton(page, 'Sign in');
  await captureWithText(page, 'Couldn’t sign you in', 'auth-sign-in-offline');
});

test('codes', async ({ page }) => {
  await page.goto('/');
  await fillField(page, 'E-mail', 'nora.vasik@example.com');
  await pressButton(page, 'E-mail me a code');
  await captureWithText(page, 'Sign in with a code', 'auth-request-code');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '4820');
  await captureWithText(page, 'Check your e-mail', 'auth-enter-code');
  await fillField(page, 'Code', '482017');
  await captureWithText(page, /That code isn’t right/, 'auth-enter-code-refused');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Reset password' }).click();
  await pressButton(page, 'Send code');
  await captureWithText(page, 'New password', 'auth-reset-password');
});

test('create account and consent', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await captureWithText(page, 'Create your account', 'auth-create-account');
  await pressButton(page, 'Create account');
  await captureWithText(page, 'Use 8 to 128 characters.', 'auth-create-account-invalid');
  await pressButton(page, 'Back');
  await signUp(page, 'Nora Vasik');
  await captureWithText(page, 'Accept and continue', 'auth-consent');
  await abortRequests(page, '/me/consent');
  await pressButton(page, 'Accept and continue');
  await captureWithText(page, 'Couldn’t save your consent', 'auth-consent-offline');
});

test('create account on a busy server', async ({ page }) => {
  await suspendRequests(page, '/auth/sign-up');
  const busyResponse = { status: 503, json: { code: 'unavailable', message: 'The server is overloaded' } };
  await page.route(`${API_URL}/auth/sign-up`, (route) => route.fulfill(busyResponse), { times: 1 });
  await page.goto('/');
  await submitSignUp(page, 'Nora Vasik', 'nora.vasik@example.com');
  await captureWithText(page, 'Lots of people are signing in', 'auth-create-account-busy');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Discard your changes?', 'auth-create-account-discard');
});

test('profile', async ({ page }) => {
  await openApp(page, await createUser({ displayName: 'Nora Vasik' }), '/profile');
  await captureWithText(page, 'Nora Vasik', 'profile');
  await pressButton(page, 'Edit name');
  await captureWithText(page, 'Your name', 'profile-edit-name');
  await pressButton(page, 'Close');
  await pressButton(page, /Withdraw consent/);
  await captureWithText(page, 'Withdraw consent?', 'profile-withdraw');
  await pressButton(page, 'Keep consent');
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Sign out?', 'profile-sign-out');
  await pressButton(page, 'Stay signed in');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await captureWithText(page, 'Delete your account?', 'profile-delete');
  await pressButton(page, 'Keep my account');
  await suspendRequests(page, '/me/export');
  await pressButton(page, /Export my data/);
  await captureWithText(page, 'Preparing your file…', 'profile-exporting');
});

test('profile with a long name and no consent', async ({ page }) => {
  await openApp(page, await createUser({ displayName: LONG_NAME, hasConsent: false, units: 'mi' }), '/profile');
  await captureWithText(page, LONG_NAME, 'profile-no-consent');
});

test('signed out in mid-run', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);
  await startRun(page);
  await signOut({ client: user.client });
  await runDistance(page, 300);
  await captureWithText(page, 'Your run is still recording', 'auth-sign-in-recording');
});

test('sign out with an unsent run', async ({ page }) => {
  await abortRequests(page, '/runs');
  await openApp(page, await createUser());
  await startRun(page);
  await runDistance(page, 300);
  await holdFinish(page);
  await page.goto('/profile');
  await pressButton(page, 'Sign out');
  await captureWithText(page, '1 run hasn’t uploaded yet', 'profile-sign-out-unsent');
});

test('push banner', async ({ page }) => {
  const { runner } = await createRaceEntry();
  await openApp(page, runner, '/profile');
  await pressButton(page, 'Open the dev panel');
  await pressButton(page, 'Send a result push');
  await captureWithText(page, 'Your result is in', 'push-banner');
});
