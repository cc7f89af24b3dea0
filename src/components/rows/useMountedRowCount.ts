import { useEffect, useState } from 'react';

/** About one screen of one-line rows. */
const rowsPerFrame = 10;

/**
 * How many of `rowCount` rows to mount. The rows that a list opens with are mounted in batches
 * after the first frame, so that they do not delay it. Rows added later are mounted at once.
 */
export function useMountedRowCount(rowCount: number): number {
  const [initialRowCount] = useState(rowCount);
  const [limit, setLimit] = useState(0);
  const isComplete = limit >= initialRowCount;

  useEffect(() => {
    if (isComplete) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => setLimit(limit + rowsPerFrame));
    return () => cancelAnimationFrame(frameId);
  }, [isComplete, limit]);

  return isComplete ? rowCount : Math.min(limit, rowCount);
}
