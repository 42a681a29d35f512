import type { PhotoLibraryAdapter } from '../../src/adapters/photoLibrary/types';
import { downloadFile } from './downloadFile';

export interface FakePhotoLibraryAdapter extends PhotoLibraryAdapter {
  isPermissionGranted: boolean;
  imageUris: string[];
}

/** Records what was saved. In the browser preview, the image is also downloaded. */
export function createFakePhotoLibraryAdapter(): FakePhotoLibraryAdapter {
  const adapter: FakePhotoLibraryAdapter = {
    isPermissionGranted: true,
    imageUris: [],
    async saveImage(uri) {
      if (!adapter.isPermissionGranted) return 'permissionDenied';
      adapter.imageUris.push(uri);
      downloadFile(uri, 'saved-image.png');
      return 'saved';
    },
  };
  return adapter;
}
