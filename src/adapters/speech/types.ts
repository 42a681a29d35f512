export interface SpeechAdapter {
  /** Resolves once `text` is queued, without waiting until it has been spoken. */
  speakText(text: string): Promise<void>;
}
