export type FilePickerAdapter = object;
