export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Each method resolves when the share sheet closes, whether or not anything was shared. */
export interface SharingAdapter {
  shareMessage(message: string): Promise<void>;
  shareImage(pngUri: string): Promise<void>;
  /** Shares `content` as a UTF-8 file. */
  shareTextFile(file: TextFile): Promise<void>;
}
