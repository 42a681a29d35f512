import type { FilePickerAdapter } from '../../src/adapters/filePicker/types';

export type FakeFilePickerAdapter = FilePickerAdapter;

export function createFakeFilePickerAdapter(): FakeFilePickerAdapter {
  return {};
}
