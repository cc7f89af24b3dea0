/** Collects the errors and warnings of one launch. */
export class ProblemLog {
  private readonly messages = new Set<string>();

  add(message: string): void {
    this.messages.add(message);
  }

  addError(kind: string, error: unknown): void {
    this.add(`${kind}: ${(error as Error | undefined)?.stack ?? String(error)}`);
  }

  /** Runs an entry point into the app, such as a timer or an event handler. */
  catchErrors(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      this.addError('Uncaught exception', error);
    }
  }

  /** Records unhandled rejections of `promiseClass`, until the returned function is called. */
  trackRejections(promiseClass: PromiseConstructor): () => void {
    const listener = (reason: unknown, promise: Promise<unknown>): void => {
      if (promise instanceof promiseClass) {
        this.addError('Unhandled rejection', reason);
      }
    };
    process.on('unhandledRejection', listener);
    return () => process.off('unhandledRejection', listener);
  }

  /** Throws the problems collected since the previous call, if there are any. */
  assertEmpty(): void {
    const messages = [...this.messages];
    this.messages.clear();
    if (messages.length > 0) {
      throw new Error(`The app reported:\n${messages.join('\n')}`);
    }
  }
}
