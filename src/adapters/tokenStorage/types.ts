export interface Credentials {
  token: string;
  userId: string;
}

export interface TokenStorageAdapter {
  /** Resolves to null when nothing is stored, and rejects when the store cannot be read. */
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
  /** Resolves to the credentials of signed-out sessions that the server has not revoked yet. */
  loadSignOuts(): Promise<Credentials[]>;
  saveSignOuts(signOuts: Credentials[]): Promise<void>;
}
