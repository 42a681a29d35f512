import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { createSignedInEnvironment, getRequestBodies } from '../../../tests/accountEnvironment';
import { buildProfile } from '../../../tests/builders';
import { fillField, pressButton, renderApp } from '../../../tests/renderApp';
import { finishRun, flushPromises, runDistance, startRun } from '../../../tests/runner';
import type { TestEnvironment } from '../../../tests/testEnvironment';
import { usePreferenceStore } from '../../stores/preferenceStore';

let environment: TestEnvironment;

beforeEach(async () => {
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  environment = await createSignedInEnvironment();
  // Every run stays unsent.
  environment.api.addRoute('POST', '/runs', () => {
    throw new ApiRefusal(503, 'unavailable');
  });
});

function openProfile() {
  return renderApp(environment, 'Home', { screen: 'Profile' });
}

function setOffline() {
  act(() => environment.adapters.connectivity.setOnline(false));
}

async function recordUnsentRun() {
  await startRun(environment);
  await runDistance(environment, 100);
  await finishRun(environment);
}

/** Presses the confirm button of a sheet, which repeats the label of the row that opened it. */
async function confirmSheet(name: string) {
  await userEvent.press(await screen.findByLabelText(name));
}

describe('preferences', () => {
  beforeEach(openProfile);

  test('shows a changed name', async () => {
    await pressButton('Edit name');

    await fillField('Name', ' Ada Vasik ');
    await pressButton('Save');

    expect(await screen.findByText('Ada Vasik')).toBeVisible();
  });

  test('asks before it discards a typed name', async () => {
    await pressButton('Edit name');
    await fillField('Name', 'Ada Vasik');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('saves the units to the account', async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'mi' }));

    expect(await screen.findByRole('radio', { name: 'mi', checked: true })).toBeVisible();
    expect(getRequestBodies(environment, '/me')).toContainEqual({ units: 'mi' });
  });

  test('restores the units when they could not be saved', async () => {
    setOffline();

    await userEvent.press(screen.getByRole('radio', { name: 'mi' }));

    expect(await screen.findByText('Couldn’t change your units')).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: 'km', checked: true })).toBeVisible();
  });

  test('stores the theme', async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(usePreferenceStore.getState().theme).toBe('dark');
  });

  test('switches speech off', () => {
    fireEvent(screen.getByRole('switch', { name: 'Voice updates' }), 'valueChange', false);

    expect(usePreferenceStore.getState().isSpeechEnabled).toBe(false);
  });
});

describe('privacy policy', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL);

  test('opens the address that the build was given', async () => {
    process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = 'https://example.com/privacy';
    await openProfile();

    await userEvent.press(screen.getByText('Privacy policy'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  });

  test('is not offered by a build without an address', async () => {
    await openProfile();

    expect(screen.queryByText('Privacy policy')).toBeNull();
  });
});

describe('export', () => {
  beforeEach(openProfile);

  test('shares the JSON of the server as a file', async () => {
    await pressButton(/Export my data/);

    await waitFor(() =>
      expect(environment.adapters.sharing.textFiles).toEqual([
        { fileName: 'chipless-data.json', mimeType: 'application/json', content: '{"runs":[]}' },
      ]),
    );
  });

  test('reports a failure', async () => {
    setOffline();

    await pressButton(/Export my data/);

    expect(await screen.findByText('Couldn’t export your data')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  beforeEach(openProfile);

  test('shows a withdrawal at once while offline', async () => {
    setOffline();

    await pressButton(/Withdraw consent/);
    await confirmSheet('Withdraw consent');

    expect(await screen.findByText('Not given')).toBeVisible();
  });

  test('withdrawing consent offline in mid-run stops location and the notification', async () => {
    await act(() => startRun(environment));
    setOffline();

    await pressButton('Location consent');
    await confirmSheet('Withdraw consent');

    expect(await screen.findByText('Run summary')).toBeVisible();
    expect(environment.adapters.location.store.getState().isRegistered).toBe(false);
    expect(environment.adapters.runNotification.store.getState().content).toBeNull();
  });

  test('a withdrawal from another phone stops location', async () => {
    await act(() => startRun(environment));
    environment.api.addRoute('GET', '/me', () => buildProfile({ consentAt: null }));

    await act(() => environment.services.queryClient.refetchQueries().then(flushPromises));

    expect(await screen.findByText('Run summary')).toBeVisible();
    expect(environment.adapters.location.store.getState().isRegistered).toBe(false);
  });
});

describe('sign out', () => {
  test('revokes the session and returns to Sign in', async () => {
    await openProfile();
    await pressButton('Sign out');

    await confirmSheet('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(getRequestBodies(environment, '/auth/logout')).toHaveLength(1);
  });

  test('warns of an unsent run', async () => {
    await recordUnsentRun();
    await openProfile();

    await pressButton('Sign out');

    expect(screen.getByText('1 run hasn’t uploaded yet')).toBeVisible();
  });
});

describe('delete account', () => {
  async function deleteAccount() {
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'delete ');
    await confirmSheet('Delete account');
  }

  test('is disabled until DELETE is typed', async () => {
    await openProfile();
    await pressButton('Delete account');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByLabelText('Delete account')).toBeDisabled();
  });

  test('leaves nothing of the user in the storage of the phone', async () => {
    await recordUnsentRun();
    await openProfile();
    await pressButton(/Export my data/);

    await deleteAccount();

    await screen.findByText('Your account has been deleted');
    expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);
    expect(environment.adapters.sharing.textFiles).toEqual([]);
  });

  test('keeps unsent runs when the request fails', async () => {
    await recordUnsentRun();
    await openProfile();
    setOffline();

    await deleteAccount();

    expect(await screen.findByText('Check your connection and try again.')).toBeVisible();
    expect(environment.services.runStore.getState().unsentRuns).toHaveLength(1);
  });
});
