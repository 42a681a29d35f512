import { Linking, Platform } from 'react-native';

import { createSystemSettingsAdapter } from './deviceSystemSettings';

/** Follows Linking.js, where sendIntent rejects outside Android. Returns the pages that were opened. */
function mockLinking() {
  const pages: string[] = [];
  jest.mocked(Linking.openSettings).mockImplementation(async () => void pages.push('app'));
  jest.mocked(Linking.sendIntent).mockImplementation(async (action) => {
    if (Platform.OS !== 'android') throw new Error('Unsupported');
    pages.push(action);
  });
  return pages;
}

test('opens the page of the app', async () => {
  const pages = mockLinking();

  await createSystemSettingsAdapter().openAppSettings();

  expect(pages).toEqual(['app']);
});

test('opens the location page where the platform has a link to it', async () => {
  const pages = mockLinking();

  await createSystemSettingsAdapter().openLocationSettings();

  expect(pages).toEqual([Platform.select({ ios: 'app', android: 'android.settings.LOCATION_SOURCE_SETTINGS' })]);
});
