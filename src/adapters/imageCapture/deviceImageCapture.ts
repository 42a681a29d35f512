import type { ImageCaptureAdapter } from './types';

export function createImageCaptureAdapter(): ImageCaptureAdapter {
  return {};
}
