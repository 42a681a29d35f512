export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Each share method resolves whether or not anything was shared, and rejects if the share sheet cannot open. */
export interface SharingAdapter {
  shareMessage(message: string): Promise<void>;
  shareImage(pngUri: string): Promise<void>;
  /** Shares `content` as a UTF-8 file. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the files that shareTextFile wrote, which can hold tracks and names. */
  deleteSharedFiles(): void;
}
