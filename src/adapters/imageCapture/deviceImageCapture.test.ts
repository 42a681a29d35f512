import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createImageCaptureAdapter } from './deviceImageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as View;
const SIZE = { width: 1080, height: 1440 };

/** Follows RNViewShot.mm and ViewShot.java. Returns the images that were written. */
function mockViewShot(screenScale: number) {
  const images: object[] = [];
  jest.spyOn(PixelRatio, 'get').mockReturnValue(screenScale);
  jest.mocked(captureRef).mockImplementation(async (_view, { format, width = 0, height = 0 } = {}) => {
    const scale = Platform.OS === 'ios' ? screenScale : 1;
    images.push({ format, width: width * scale, height: height * scale });
    return Platform.OS === 'ios' ? '/cache/capture.png' : 'file:///cache/capture.png';
  });
  return images;
}

test.each([2, 3])('writes a PNG of the requested pixel size at screen scale %d', async (screenScale) => {
  const images = mockViewShot(screenScale);

  await createImageCaptureAdapter().capturePng(VIEW, SIZE);

  expect(images).toEqual([{ format: 'png', width: 1080, height: 1440 }]);
});

test('returns a file URI', async () => {
  mockViewShot(3);

  expect(await createImageCaptureAdapter().capturePng(VIEW, SIZE)).toBe('file:///cache/capture.png');
});
