export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Each method resolves whether or not anything was shared, and rejects if the share sheet cannot open. */
export interface SharingAdapter {
  shareMessage(message: string): Promise<void>;
  shareImage(pngUri: string): Promise<void>;
  /** Shares `content` as a UTF-8 file. */
  shareTextFile(file: TextFile): Promise<void>;
}
