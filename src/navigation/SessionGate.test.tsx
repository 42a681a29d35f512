import { act, screen } from '@testing-library/react-native';

import { ApiRefusal } from '../../dev/inMemoryApi/inMemoryApi';
import { renderApp } from '../../tests/renderApp';
import { createTestEnvironment } from '../../tests/testEnvironment';

test('opens the tabs offline after a relaunch', async () => {
  await createTestEnvironment();
  const relaunched = await createTestEnvironment(null);
  relaunched.adapters.connectivity.setOnline(false);

  await renderApp(relaunched);

  expect(await screen.findByRole('tab', { name: 'Races' })).toBeVisible();
});

test('leaves the tabs when the server rejects the token', async () => {
  const environment = await createTestEnvironment();
  await renderApp(environment);
  environment.api.addRoute('GET', '/me', () => {
    throw new ApiRefusal(401, 'unauthenticated');
  });

  await act(() => environment.services.queryClient.refetchQueries());

  expect(screen.queryByRole('tab', { name: 'Races' })).toBeNull();
});

test('offers a retry instead of signing out when the secure store cannot be read', async () => {
  const environment = await createTestEnvironment(null);
  environment.adapters.tokenStorage.loadCredentials = () => Promise.reject(new Error('Keychain is locked'));

  await renderApp(environment);

  expect(await screen.findByText('Couldn’t load your account')).toBeVisible();
});
