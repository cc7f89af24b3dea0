/** Tells listeners that something happened. `subscribe` fits `useSyncExternalStore`. */
export class Signal<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}
