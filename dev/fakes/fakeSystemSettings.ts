import { showMessage } from 'react-native-flash-message';

import type { SystemSettingsAdapter } from '../../src/adapters/systemSettings/types';

type SettingsPage = 'app' | 'location';

export interface FakeSystemSettingsAdapter extends SystemSettingsAdapter {
  openedPages: SettingsPage[];
}

export function createFakeSystemSettingsAdapter(): FakeSystemSettingsAdapter {
  const openedPages: SettingsPage[] = [];

  async function openPage(page: SettingsPage): Promise<void> {
    openedPages.push(page);
    showMessage({ message: 'System settings', description: 'In the preview, the dev panel sets permissions.' });
  }

  return { openedPages, openAppSettings: () => openPage('app'), openLocationSettings: () => openPage('location') };
}
