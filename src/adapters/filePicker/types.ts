export interface PickedFile {
  name: string;
  /** Null when the file's provider reports no size. */
  sizeBytes: number | null;
  /** The value to append to a FormData. It supports no other use. */
  formPart: Blob;
}

export interface FilePickerAdapter {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
