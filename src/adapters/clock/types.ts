export interface ClockAdapter {
  /** Returns milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Returns the function that cancels. Android suspends timers in the background. */
  scheduleCallback(callback: () => void, delayMs: number): () => void;
}
