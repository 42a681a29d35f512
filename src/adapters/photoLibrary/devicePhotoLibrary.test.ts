import { Asset, type PermissionResponse, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { createPhotoLibraryAdapter } from './devicePhotoLibrary';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const IMAGE_URI = 'file:///cache/capture.png';
const ANDROID_10_API_LEVEL = 29;
const ANDROID_11_API_LEVEL = 30;

/** Follows MediaLibraryNextModule.swift and the two Android asset factories. Returns the URIs that were saved. */
function mockMediaLibrary({ isGrantedOnRequest = true, apiLevel = ANDROID_10_API_LEVEL } = {}) {
  const savedUris: string[] = [];
  let canWrite = Platform.OS === 'android' && apiLevel >= ANDROID_11_API_LEVEL;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.mocked(requestPermissionsAsync).mockImplementation(async () => {
    canWrite ||= isGrantedOnRequest;
    return { granted: isGrantedOnRequest } as PermissionResponse;
  });
  jest.mocked(Asset.create).mockImplementation(async (uri) => {
    if (!canWrite) throw new Error('Missing write permission');
    savedUris.push(uri);
    return {} as Asset;
  });
  return savedUris;
}

beforeEach(() => jest.clearAllMocks());

test('saves the image once access is granted', async () => {
  const savedUris = mockMediaLibrary();

  expect(await createPhotoLibraryAdapter().saveImage(IMAGE_URI)).toBe('saved');
  expect(savedUris).toEqual([IMAGE_URI]);
});

test('asks for write-only access', async () => {
  mockMediaLibrary();

  await createPhotoLibraryAdapter().saveImage(IMAGE_URI);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('saves nothing when access is refused', async () => {
  const savedUris = mockMediaLibrary({ isGrantedOnRequest: false });

  expect(await createPhotoLibraryAdapter().saveImage(IMAGE_URI)).toBe('permissionDenied');
  expect(savedUris).toEqual([]);
});

if (Platform.OS === 'android') {
  test('saves without a permission request from Android 11', async () => {
    const savedUris = mockMediaLibrary({ apiLevel: ANDROID_11_API_LEVEL });

    await createPhotoLibraryAdapter().saveImage(IMAGE_URI);

    expect(savedUris).toEqual([IMAGE_URI]);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
}
