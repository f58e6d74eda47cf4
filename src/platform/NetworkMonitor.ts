export interface NetworkMonitor {
  /**
   * Calls `listener` with the current state and after each change, until the returned function
   * is called. An unknown connection state is reported as online.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
