import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { createClock } from '@sinonjs/fake-timers';
import type { ProblemLog } from './ProblemLog';

type Callback = (...args: unknown[]) => void;

const frameMs = 16;

/** The app's timers and `Date`. Time moves only in `advance`. */
export class VirtualClock {
  private readonly clock: ReturnType<typeof createClock>;

  constructor(
    private readonly startTime: number,
    private readonly problems: ProblemLog,
  ) {
    this.clock = createClock(startTime);
  }

  get now(): number {
    return this.clock.now;
  }

  /** Returns a numeric timer id, as React Native does. An exception in `callback` is a problem. */
  schedule(callback: () => void, delayMs = 0): number {
    return Number(this.clock.setTimeout(() => this.problems.catchErrors(callback), delayMs));
  }

  /** Cancels a timeout or an interval. */
  cancel(timerId: number): void {
    this.clock.clearTimeout(timerId);
  }

  /** Runs the timers that fall due in the next `durationMs`, and the microtasks after each. */
  async advance(durationMs: number): Promise<void> {
    await this.clock.tickAsync(durationMs);
    await drainMicrotasks();
  }

  /** Like `advance`, but calls `shouldStop` after each timer. Resolves whether that stopped it. */
  async advanceUntil(shouldStop: () => boolean, timeoutMs: number): Promise<boolean> {
    let isTimedOut = false;
    const timerId = this.schedule(() => (isTimedOut = true), timeoutMs);
    await drainMicrotasks();
    while (!isTimedOut && !shouldStop()) {
      this.clock.next();
      await drainMicrotasks();
    }
    this.cancel(timerId);
    return !isTimedOut;
  }

  /** The globals that React Native's native runtime installs. */
  createGlobals(): Record<string, unknown> {
    const getUptime = (): number => this.now - this.startTime;
    const clearTimer = (id: number): void => this.cancel(id);
    return {
      Date: this.clock.Date,
      nativePerformanceNow: getUptime,
      setTimeout: (callback: Callback, delayMs?: number, ...args: unknown[]) =>
        this.schedule(() => callback(...args), delayMs),
      setInterval: (callback: Callback, intervalMs = frameMs) =>
        Number(this.clock.setInterval(() => this.problems.catchErrors(callback), intervalMs)),
      requestAnimationFrame: (callback: Callback) =>
        this.schedule(() => callback(getUptime()), frameMs),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
    };
  }
}
