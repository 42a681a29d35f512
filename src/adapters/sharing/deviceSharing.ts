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
      const file = new File(Paths.cache, fileName);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
