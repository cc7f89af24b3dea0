import type { DeletionRecord } from '../../../domain/entities/DeletionRecord';
import { descendsFrom, type ChangeHistory } from '../../../domain/entities/VersionVector';
import type { PlannedRecord } from '../domain/RestorePlan';

const outcomes = { missing: 'added', damaged: 'repaired', newerFormat: 'skipped' } as const;

/** The outcome for a backup's record of which the device has no readable copy. */
export function planAbsentRecord(
  localState: keyof typeof outcomes,
  deletion: DeletionRecord | null,
  getIncomingHistory: () => ChangeHistory,
): Pick<PlannedRecord, 'outcome' | 'hasUnseenChanges'> {
  return deletion && localState === 'missing'
    ? {
        outcome: 'deleted',
        hasUnseenChanges: !descendsFrom(deletion.versionVector, getIncomingHistory().versionVector),
      }
    : { outcome: outcomes[localState] };
}
