import { toPng } from 'html-to-image';
import { Platform } from 'react-native';

import type { ImageCaptureAdapter } from '../../src/adapters/imageCapture/types';

export type FakeImageCaptureAdapter = ImageCaptureAdapter;

/** Renders a real PNG in the browser preview. Elsewhere it returns a URI that names the size. */
export function createFakeImageCaptureAdapter(): FakeImageCaptureAdapter {
  return {
    async capturePng(view, { width, height }) {
      if (Platform.OS !== 'web') return `file:///capture-${width}x${height}.png`;
      // In react-native-web, the ref of a View is its DOM element.
      return toPng(view as unknown as HTMLElement, { canvasWidth: width, canvasHeight: height, pixelRatio: 1 });
    },
  };
}
