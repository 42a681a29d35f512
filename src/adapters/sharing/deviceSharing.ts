import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from './types';

export function createSharingAdapter(): SharingAdapter {
  return {
    async shareMessage(message) {
      await Share.share({ message });
    },
    shareImage: (pngUri) => shareAsync(pngUri, { mimeType: 'image/png', UTI: 'public.png' }),
    async shareTextFile({ fileName, mimeType, content }) {
      // File reads a slash as a directory separator, and write creates no directories.
      const file = new File(Paths.cache, fileName.replaceAll('/', '-'));
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
