import { act, screen } from '@testing-library/react-native';

import { createSignedInEnvironment } from '../../../tests/accountEnvironment';
import { buildProfile } from '../../../tests/builders';
import { pressButton, renderApp } from '../../../tests/renderApp';
import type { TestEnvironment } from '../../../tests/testEnvironment';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createSignedInEnvironment(buildProfile({ consentAt: null }));
  await renderApp(environment, 'Home', { screen: 'Profile' });
  await pressButton(/Give consent/);
});

test('accepting stores the consent time and goes back', async () => {
  await pressButton('Accept and continue');

  expect(await screen.findByText('Since 10 Oct 2026')).toBeVisible();
});

test('declining goes back without consent', async () => {
  await pressButton('Not now');

  expect(await screen.findByText('Not given')).toBeVisible();
});

test('stays open when the consent could not be saved', async () => {
  act(() => environment.adapters.connectivity.setOnline(false));

  await pressButton('Accept and continue');

  expect(await screen.findByText('Couldn’t save your consent')).toBeVisible();
});
