import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibraryAdapter } from './types';

// From Android 11, adding an image needs no permission.
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export function createPhotoLibraryAdapter(): PhotoLibraryAdapter {
  return {
    async saveImage(uri) {
      if (!(await requestWriteAccess())) return 'permissionDenied';
      // Asset.create imports the file without decoding it, which keeps the alpha channel.
      await Asset.create(uri);
      return 'saved';
    },
  };
}
