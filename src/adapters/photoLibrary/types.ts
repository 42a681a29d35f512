type PhotoSaveOutcome = 'saved' | 'permissionDenied';

export interface PhotoLibraryAdapter {
  /** Asks for add-only access where the system requires it, then saves the file unchanged. */
  saveImage(uri: string): Promise<PhotoSaveOutcome>;
}
