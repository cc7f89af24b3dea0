import { useEffect, useRef, useState } from 'react';

export interface TaskContext {
  signal: AbortSignal;
  /** From 0 to 1, or `undefined` while the task waits for the user. */
  showProgress(fraction: number | undefined): void;
}

interface CancellableTask {
  progress: number | undefined;
  runTask<Result>(task: (context: TaskContext) => Promise<Result>): Promise<Result>;
  cancelTask(): void;
}

/** Holds the progress of one long task at a time. Unmounting cancels it. */
export function useCancellableTask(): CancellableTask {
  const [progress, setProgress] = useState<number>();
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    progress,
    cancelTask: () => controller.current?.abort(),
    runTask: task => {
      controller.current = new AbortController();
      return task({
        signal: controller.current.signal,
        // Whole percents, so that thousands of steps cause at most 100 renders.
        showProgress: fraction => setProgress(fraction && Math.round(fraction * 100) / 100),
      }).finally(() => setProgress(undefined));
    },
  };
}
