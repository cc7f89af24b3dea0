/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export const ignoreProgress: ProgressListener = () => undefined;

/** Maps one step's progress to the range from `start` to `end` of the whole operation. */
export const scaleProgress =
  (onProgress: ProgressListener, start: number, end: number): ProgressListener =>
  fraction =>
    onProgress(start + (end - start) * fraction);
