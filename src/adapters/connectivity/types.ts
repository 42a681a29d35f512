export interface ConnectivityAdapter {
  isOnline: () => boolean;
  /** Calls `listener` on each change, and returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
