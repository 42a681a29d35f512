import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ImageCaptureAdapter } from './types';

const FILE_SCHEME = 'file://';

export function createImageCaptureAdapter(): ImageCaptureAdapter {
  return {
    async capturePng(view, { width, height }) {
      // iOS takes the size in points and returns a bare path; Android takes pixels and returns a URI.
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const location = await captureRef(view, { format: 'png', width: width / scale, height: height / scale });
      return location.startsWith(FILE_SCHEME) ? location : FILE_SCHEME + location;
    },
  };
}
