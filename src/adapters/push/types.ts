export interface PushMessage {
  type: 'result';
  raceId: string;
  raceName: string;
}

export interface PushGateway {
  register(): Promise<void>;
  /** Returns the function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
