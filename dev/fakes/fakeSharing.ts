import { showMessage } from 'react-native-flash-message';

import type { SharingAdapter, TextFile } from '../../src/adapters/sharing/types';
import { downloadFile } from './downloadFile';

export interface FakeSharingAdapter extends SharingAdapter {
  messages: string[];
  imageUris: string[];
  textFiles: TextFile[];
}

/** Records what was shared. In the browser preview, a file is also downloaded. */
export function createFakeSharingAdapter(): FakeSharingAdapter {
  const adapter: FakeSharingAdapter = {
    messages: [],
    imageUris: [],
    textFiles: [],
    async shareMessage(message) {
      adapter.messages.push(message);
      showMessage({ message: 'Share sheet', description: message });
    },
    async shareImage(pngUri) {
      adapter.imageUris.push(pngUri);
      downloadFile(pngUri, 'shared-image.png');
    },
    async shareTextFile(file) {
      adapter.textFiles.push(file);
      downloadFile(`data:${file.mimeType};charset=utf-8,${encodeURIComponent(file.content)}`, file.fileName);
    },
    deleteSharedFiles() {
      adapter.textFiles = [];
    },
  };
  return adapter;
}
