import type { FilePickerAdapter } from './types';

export function createFilePickerAdapter(): FilePickerAdapter {
  return {};
}
