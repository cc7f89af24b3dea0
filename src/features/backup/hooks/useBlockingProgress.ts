import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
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
  const latestFraction = useRef(0);

  useEffect(() => {
    if (label === undefined) {
      return undefined;
    }
    const timer = setInterval(
      () => setPercent(Math.round(latestFraction.current * 100)),
      renderIntervalMs,
    );
    return () => clearInterval(timer);
  }, [label]);

  usePreventRemove(label !== undefined, () => undefined);
  return {
    progress: label === undefined ? undefined : { label, percent },
    runTask: (taskLabel, task) => {
      setLabel(taskLabel);
      setPercent(0);
      latestFraction.current = 0;
      return task(fraction => {
        latestFraction.current = fraction;
      }).finally(() => setLabel(undefined));
    },
  };
}
