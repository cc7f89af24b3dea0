const idleDelayMs = 1000;
const maxDelayMs = 2000;

/** Fires 1 s after the last change, and at least every 2 s while changes keep coming. */
export class AutosaveTimer {
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  /** `save` must call `cancel`. */
  constructor(private readonly save: () => void) {}

  schedule(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(this.save, idleDelayMs);
    this.deadlineTimer ??= setTimeout(this.save, maxDelayMs);
  }

  cancel(): void {
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
  }
}
