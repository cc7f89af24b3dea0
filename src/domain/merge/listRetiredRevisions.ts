import type { RetiredRevision } from '../entities/DeletionRecord';
import type { FieldForm } from '../entities/FieldForm';
import { getCopyState } from '../services/revisions';

/** The revisions that must stay taken if `form` is deleted and an older state of it is restored. */
export const listRetiredRevisions = (form: FieldForm): RetiredRevision[] => [
  ...form.retiredRevisions,
  ...form.sentCopies
    .filter(copy => getCopyState(copy) !== 'withdrawn')
    .map(copy => ({
      id: `${copy.id}-${getCopyState(copy)}`,
      revision: copy.revision,
      revisionDigest: copy.revisionDigest,
    })),
];
