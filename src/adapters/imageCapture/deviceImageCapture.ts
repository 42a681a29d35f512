import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { getSharedDirectory } from '../sharing/sharedDirectory';
import type { ImageCaptureAdapter } from './types';

export function createImageCaptureAdapter(): ImageCaptureAdapter {
  return {
    async capturePng(view, { width, height }) {
      // iOS takes the size in points, and Android in pixels.
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const size = { width: width / scale, height: height / scale };
      // The image shows a route, and the library's own temporary file would outlive track expiry on iOS.
      const content = await captureRef(view, { ...size, format: 'png', result: 'base64' });

      const directory = getSharedDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, `${randomUUID()}.png`);
      file.write(content, { encoding: 'base64' });
      return file.uri;
    },
  };
}
