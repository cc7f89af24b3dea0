export function getProcessCpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Adds up the CPU time of the host's own work, which a benchmark subtracts from the process's. */
export class CpuMeter {
  totalMs = 0;
  private isMeasuring = false;

  /** `work` must be synchronous and must not call into the app. Calls may nest. */
  measure<Result>(work: () => Result): Result {
    if (this.isMeasuring) {
      return work();
    }
    this.isMeasuring = true;
    const startMs = getProcessCpuMs();
    try {
      return work();
    } finally {
      this.totalMs += getProcessCpuMs() - startMs;
      this.isMeasuring = false;
    }
  }

  /** Measures `task` and the microtasks that it queues directly, but none that those queue. */
  measureWithMicrotasks(task: () => void): void {
    const startMs = getProcessCpuMs();
    const initialTotalMs = this.totalMs;
    task();
    queueMicrotask(() => {
      this.totalMs = initialTotalMs + getProcessCpuMs() - startMs;
    });
  }
}
