import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createImageCaptureAdapter } from './deviceImageCapture';

const mockFileContents = new Map<string, string>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: jest.fn((parent, name) => ({ uri: `${parent.uri}${name}/`, create: jest.fn() })),
  File: jest.fn((parent, name) => ({
    uri: parent.uri + name,
    write(content: string, options?: { encoding: 'utf8' | 'base64' }) {
      mockFileContents.set(parent.uri + name, Buffer.from(content, options?.encoding).toString());
    },
  })),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as View;
const SIZE = { width: 1080, height: 1440 };

/** Follows RNViewShot.mm and ViewShot.java. Returns the images that were written. */
function mockViewShot(screenScale: number) {
  const images: object[] = [];
  jest.spyOn(PixelRatio, 'get').mockReturnValue(screenScale);
  jest.mocked(captureRef).mockImplementation(async (_view, { format, result, width = 0, height = 0 } = {}) => {
    const scale = Platform.OS === 'ios' ? screenScale : 1;
    images.push({ format, width: width * scale, height: height * scale });
    return result === 'base64' ? btoa('PNG bytes') : '/tmp/ReactNative/capture.png';
  });
  return images;
}

test.each([2, 3])('writes a PNG of the requested pixel size at screen scale %d', async (screenScale) => {
  const images = mockViewShot(screenScale);

  await createImageCaptureAdapter().capturePng(VIEW, SIZE);

  expect(images).toEqual([{ format: 'png', width: 1080, height: 1440 }]);
});

test('stores the image in the directory that is deleted at launch and sign-out', async () => {
  mockViewShot(3);

  const uri = await createImageCaptureAdapter().capturePng(VIEW, SIZE);

  expect(uri).toMatch(/^file:\/\/\/cache\/shared\/[\w-]+\.png$/);
  expect(mockFileContents.get(uri)).toBe('PNG bytes');
});
