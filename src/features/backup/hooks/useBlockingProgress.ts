import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { ProgressListener } from '../application/progress';

/** Rendering costs more than processing a record, so progress is sampled on a timer. */
const renderIntervalMs = 400;

export interface TaskProgress {
  label: string;
  percent: number;
}

interface BlockingProgress {
  progress: TaskProgress | undefined;
  runTask<Result>(
    label: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result>;
}

/** Tracks a task's progress, and blocks navigation so that no form is edited while it runs. */
export function useBlockingProgress(): BlockingProgress {
  const [label, setLabel] = useState<string>();
  const [percent, setPercent] = useState(0);
  usePreventRemove(label !== undefined, () => undefined);
  return {
    progress: label === undefined ? undefined : { label, percent },
    runTask: (taskLabel, task) => {
      setLabel(taskLabel);
      setPercent(0);
      let latestFraction = 0;
      const timer = setInterval(
        () => setPercent(Math.round(latestFraction * 100)),
        renderIntervalMs,
      );
      return task(fraction => {
        latestFraction = fraction;
      }).finally(() => {
        clearInterval(timer);
        setLabel(undefined);
      });
    },
  };
}
