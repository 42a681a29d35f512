import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { getSharedDirectory } from './sharedDirectory';
import type { SharingAdapter } from './types';

export function createSharingAdapter(): SharingAdapter {
  const directory = getSharedDirectory();

  function deleteSharedFiles(): void {
    try {
      if (directory.exists) directory.delete();
    } catch (error) {
      // A failure must not stop a launch or a sign-out, and the next launch tries again.
      console.warn('The directory of shared files was not deleted', error);
    }
  }

  // The receiving app can read a file after the share sheet closes, so the file stays until the next launch.
  deleteSharedFiles();

  return {
    async shareMessage(message) {
      await Share.share({ message });
    },
    shareImage: (pngUri) => shareAsync(pngUri, { mimeType: 'image/png', UTI: 'public.png' }),
    async shareTextFile({ fileName, mimeType, content }) {
      directory.create({ idempotent: true });
      // File reads a slash as a directory separator, and write creates no directories.
      const file = new File(directory, fileName.replaceAll('/', '-'));
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    deleteSharedFiles,
  };
}
