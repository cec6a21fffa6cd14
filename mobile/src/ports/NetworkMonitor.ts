export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}
