import { useEffect } from 'react';
import { useService } from '../hooks';

/** Long enough for the first screen to have loaded. */
export const cleanUpDelayMs = 15_000;

/** Schedules the file clean-up after start-up. */
export function useFileCleanUp(): void {
  const cleanUpFiles = useService('cleanUpFiles');
  useEffect(() => {
    // A failed run loses no data, and the next launch repeats it.
    const timer = setTimeout(() => cleanUpFiles.execute().catch(() => undefined), cleanUpDelayMs);
    return () => clearTimeout(timer);
  }, [cleanUpFiles]);
}
