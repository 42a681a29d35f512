import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createFilePickerAdapter } from '../../src/adapters/filePicker/deviceFilePicker';
import type { FilePickerAdapter, PickedFile } from '../../src/adapters/filePicker/types';

export interface FakeFilePickerAdapter extends FilePickerAdapter {
  /** Makes pickFile return `file` without opening a chooser. Null means that the user cancels. */
  setFile(file: File | null): void;
}

function convertFile(file: File | null | undefined): PickedFile | null {
  return file ? { name: file.name, sizeBytes: file.size, formPart: file } : null;
}

async function openFileChooser(): Promise<PickedFile | null> {
  if (Platform.OS !== 'web') return createFilePickerAdapter().pickFile();
  const { assets } = await getDocumentAsync({ base64: false });
  return convertFile(assets?.[0]?.file);
}

export function createFakeFilePickerAdapter(): FakeFilePickerAdapter {
  let pickFile = openFileChooser;
  return {
    pickFile: () => pickFile(),
    setFile(file) {
      pickFile = async () => convertFile(file);
    },
  };
}
