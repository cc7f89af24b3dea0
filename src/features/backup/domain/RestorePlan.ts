import type { SectionPlan } from '../../../application/BackupSection';
import type { FormRow } from '../../../domain/entities/FormRow';
import type { FieldConflict } from '../../../domain/merge/FieldConflict';
import type { DoubleBilling } from './billingClashes';
import type { PhoneIdentity } from './phoneIdentity';

export type RecordOutcome =
  /** Not on the device. */
  | 'added'
  /** Deleted on the device, so it is restored only if ticked. */
  | 'deleted'
  /** The local record is damaged, and the backup's replaces it. */
  | 'repaired'
  /** The backup has changes that the device lacks. */
  | 'updated'
  | 'unchanged'
  /** The local record has a newer format version and must not be overwritten. */
  | 'skipped';

export interface PlannedRecord {
  id: string;
  /** Of its entry in the backup. */
  path: string;
  /** A form's number or a project's name. */
  name: string;
  outcome: RecordOutcome;
  /** Of a deleted record: it has changes that the deletion never saw. */
  hasUnseenChanges?: boolean;
}

export interface PlannedForm extends PlannedRecord {
  title: string;
  projectId: string;
  /** The intact files in the backup that the restored form needs. */
  filePaths: string[];
  /** The files that it needs, and that are neither intact in the backup nor on the device. */
  lostFileCount: number;
  /** What both phones changed, or `''`. */
  conflictText: string;
  /** Its list row once it is restored. */
  row: FormRow;
  /** True if one phone voided it while the other recorded a payment on it. */
  hasVoidedPayment: boolean;
}

/** What restoring a backup changes, and what it asks. Its text is translated. */
export interface RestorePlan {
  forms: PlannedForm[];
  projects: PlannedRecord[];
  sections: SectionPlan[];
  changesCompany: boolean;
  /** Of the company, the projects and the sections. */
  conflicts: FieldConflict[];
  /** The names of the records that are missing, damaged or too large. */
  lostRecordNames: string[];
  duplicateNumbers: string[];
  duplicateProjectNames: string[];
  doubleBillings: DoubleBilling[];
  /** The initials, possibly blank, that the backup's phone shares with another. Else `null`. */
  sharedInitials: string | null;
  hasLocalForms: boolean;
  hasLocalProjects: boolean;
  identityQuestion: 'join' | 'joinOrReplace' | null;
  /** What this phone would issue next as the replacement of the backup's phone. */
  nextNumbers: string[];
}

export interface RestoreChoices {
  /** The deleted forms and projects to bring back. */
  tickedIds: ReadonlySet<string>;
  /** The conflicts in which the backup's value wins. */
  incomingConflictIds: ReadonlySet<string>;
  /** The answer to `identityQuestion`: the name and initials to join with, or `replace`. */
  identity: PhoneIdentity | 'replace' | null;
}

export const listDeletedRecords = ({
  forms,
  projects,
}: RestorePlan): (PlannedRecord & { title?: string })[] =>
  [...forms, ...projects].filter(({ outcome }) => outcome === 'deleted');

/** A phone that is being set up starts from the file's values, and any other from its own. */
export const getDefaultChoices = (plan: RestorePlan): RestoreChoices => ({
  tickedIds: new Set(
    listDeletedRecords(plan).flatMap(record => (record.hasUnseenChanges ? record.id : [])),
  ),
  incomingConflictIds: new Set(plan.identityQuestion ? plan.conflicts.map(({ id }) => id) : []),
  identity: null,
});

export const isSelected = (
  { id, outcome }: PlannedRecord,
  { tickedIds }: RestoreChoices,
): boolean => (outcome === 'deleted' ? tickedIds.has(id) : outcome !== 'skipped');

export const hasLosses = ({ lostRecordNames, forms }: RestorePlan): boolean =>
  lostRecordNames.length > 0 || forms.some(form => form.lostFileCount > 0);
