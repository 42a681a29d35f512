import { getDocumentAsync } from 'expo-document-picker';

import type { FilePickerAdapter } from './types';

export function createFilePickerAdapter(): FilePickerAdapter {
  return {
    async pickFile() {
      // Providers disagree on the MIME type of a GPX file, so a narrower type would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      // React Native's FormData takes this object in place of a Blob. Android requires its `type`.
      const formPart = { uri: asset.uri, name: asset.name, type: 'application/octet-stream' } as unknown as Blob;
      return { name: asset.name, sizeBytes: asset.size ?? null, formPart };
    },
  };
}
