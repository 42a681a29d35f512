import type { PhotoLibraryAdapter } from '../../src/adapters/photoLibrary/types';

export type FakePhotoLibraryAdapter = PhotoLibraryAdapter;

export function createFakePhotoLibraryAdapter(): FakePhotoLibraryAdapter {
  return {};
}
