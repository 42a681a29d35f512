import type { PhotoLibraryAdapter } from './types';

export function createPhotoLibraryAdapter(): PhotoLibraryAdapter {
  return {};
}
