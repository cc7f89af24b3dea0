/** Uncaught JavaScript errors that terminate the app. */
export interface FatalErrorSource {
  /**
   * Termination is delayed until the promise from `listener` settles or a short timeout expires.
   * Returns a function that unsubscribes.
   */
  subscribe(listener: (error: unknown) => Promise<void>): () => void;
}
