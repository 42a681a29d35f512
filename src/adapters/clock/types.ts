export interface ClockAdapter {
  /** Returns milliseconds since the Unix epoch. */
  getTimeMs(): number;
}
