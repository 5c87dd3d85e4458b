export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
