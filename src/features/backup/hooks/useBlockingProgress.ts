import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { ProgressListener } from '../application/progress';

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
  // Whole percentages bound the number of renders, however many files there are.
  const [percent, setPercent] = useState(0);
  usePreventRemove(label !== undefined, () => undefined);
  return {
    progress: label === undefined ? undefined : { label, percent },
    runTask: (taskLabel, task) => {
      setLabel(taskLabel);
      setPercent(0);
      return task(fraction => setPercent(Math.round(fraction * 100))).finally(() =>
        setLabel(undefined),
      );
    },
  };
}
