import { Linking, Platform } from 'react-native';

import type { SystemSettingsAdapter } from './types';

export function createSystemSettingsAdapter(): SystemSettingsAdapter {
  return {
    openAppSettings: () => Linking.openSettings(),
    // iOS has no public link to Location Services.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
