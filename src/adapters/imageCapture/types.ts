import type { View } from 'react-native';

interface PixelSize {
  width: number;
  height: number;
}

export interface ImageCaptureAdapter {
  /** Renders a mounted `view` to a PNG of `size`, with alpha, and returns its URI. */
  capturePng(view: View, size: PixelSize): Promise<string>;
}
