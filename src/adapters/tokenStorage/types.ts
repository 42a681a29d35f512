export interface Credentials {
  token: string;
  userId: string;
}

export interface TokenStorageAdapter {
  /** Resolves to null when nothing is stored, and rejects when the store cannot be read. */
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
