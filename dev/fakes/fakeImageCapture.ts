import type { ImageCaptureAdapter } from '../../src/adapters/imageCapture/types';

export type FakeImageCaptureAdapter = ImageCaptureAdapter;

export function createFakeImageCaptureAdapter(): FakeImageCaptureAdapter {
  return {};
}
