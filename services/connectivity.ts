export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
