import { useEffect } from 'react';
import { rebuildIndexToken } from '../../../application/maintenanceTokens';
import type { FormRow } from '../../../domain/entities/FormRow';
import { useService } from '../../../hooks';
import { maxRecordReadCount } from '../application/FormScanner';

const idleDelayMs = 5_000;

/** Indexes in the background once more `rows` wait than a search would read, as after a restore. */
export function useBacklogIndexing(rows: FormRow[] | undefined): void {
  const rebuildIndex = useService(rebuildIndexToken);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (rows && rows.filter(row => row.searchBlock === undefined).length > maxRecordReadCount) {
        // A failed pass loses no data, and the next search or launch resumes it.
        rebuildIndex.execute().catch(() => undefined);
      }
    }, idleDelayMs);
    return () => clearTimeout(timer);
  }, [rebuildIndex, rows]);
}
