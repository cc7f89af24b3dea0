import { useEffect } from 'react';
import { cleanUpFilesToken, rebuildIndexToken } from '../application/maintenanceTokens';
import type { ServiceToken } from '../application/ServiceToken';
import { usePaymentReconciliation } from '../features/billing';
import { useService } from '../hooks';

/** Each is long enough for the first screen to have loaded. */
export const indexRebuildDelayMs = 2_000;
export const cleanUpDelayMs = 15_000;

function useDelayedTask(token: ServiceToken<{ execute(): Promise<void> }>, delayMs: number): void {
  const task = useService(token);
  useEffect(() => {
    // A failed run loses no data, and the next launch repeats it.
    const timer = setTimeout(() => task.execute().catch(() => undefined), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, task]);
}

/** Schedules the background work that follows start-up. */
export function useMaintenanceTasks(): void {
  useDelayedTask(rebuildIndexToken, indexRebuildDelayMs);
  useDelayedTask(cleanUpFilesToken, cleanUpDelayMs);
  usePaymentReconciliation(indexRebuildDelayMs);
}
