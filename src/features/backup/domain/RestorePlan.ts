import type { FormRow } from '../../../domain/entities/FormRow';

export type FormOutcome =
  /** Not on the device. */
  | 'added'
  /** The local record is damaged, and the backup's replaces it. */
  | 'repaired'
  /** The backup's edit is newer and becomes current. */
  | 'updated'
  /** The local edit stays current, and its History gains entries. */
  | 'historyExtended'
  | 'unchanged'
  /** The local record has a newer format version and must not be overwritten. */
  | 'skipped';

/** What a backup contains and what restoring it changes. */
export interface RestorePlan {
  formCounts: Record<FormOutcome, number>;
  addedProjectCount: number;
  addsCompany: boolean;
  duplicateNumbers: string[];
  /** Whether every form on the device is also in the backup. */
  includesAllLocalForms: boolean;
}

export type NumberedForm = Pick<FormRow, 'id' | 'number'>;

/** The numbers that an incoming form shares with a form of another id, sorted. */
export function findDuplicateNumbers(local: NumberedForm[], incoming: NumberedForm[]): string[] {
  const idsByNumber = new Map(incoming.map(({ number }) => [number, new Set<string>()]));
  for (const { id, number } of [...local, ...incoming]) {
    idsByNumber.get(number)?.add(id);
  }
  return [...idsByNumber].flatMap(([number, ids]) => (ids.size > 1 ? [number] : [])).sort();
}
