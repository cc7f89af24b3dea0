import type { FieldForm } from '../entities/FieldForm';
import type { Signature } from '../entities/Signature';
import type { ChangeHistory } from '../entities/VersionVector';
import type { FormDefinition } from '../FormDefinition';
import { selectFields } from '../services/formParts';
import { crewRulesOf } from '../services/signing';
import {
  createReplica,
  toFieldMap,
  toPlainValue,
  type RecordTree,
  type Replica,
} from './RecordTree';
import { stampChanges } from './stampChanges';

/** The content and the additions. */
export const documentPath = 'document';
export const trackingPath = 'tracking';
/** Its stamp is that of the user's last choice between conflicting versions. */
export const resolutionPath = 'resolution';

interface FormParts {
  document: Pick<FieldForm, 'status' | 'frozen'> & {
    header: Pick<FieldForm, 'date' | 'from' | 'currency' | 'photos' | 'attachments'>;
    data: object;
    signatures: Signature[] | { slot: Signature[] };
  };
  tracking: Partial<Omit<FieldForm, 'data' | 'copyTo'>> & {
    data: object;
    copyTo: { id: string }[];
  };
}

export function buildFormTree(form: FieldForm, definition: FormDefinition): RecordTree {
  const { date, from, currency, photos, attachments, data, signatures } = form;
  return toFieldMap({
    [documentPath]: toFieldMap({
      header: { date, from, currency, photos, attachments },
      data: toFieldMap(selectFields(data, definition, 'content', 'addition')),
      // A single slot is one part, although each signature that fills it has another id.
      signatures: crewRulesOf(definition) ? signatures : { slot: signatures },
      frozen: form.frozen,
      status: form.status,
    }),
    [trackingPath]: toFieldMap({
      numbering: { number: form.number, sequence: form.sequence, series: form.series },
      acceptedDuplicateNumber: form.acceptedDuplicateNumber,
      projectId: form.projectId,
      to: form.to,
      copyTo: [...new Set(form.copyTo)].map(id => ({ id })),
      isCopyToConfirmed: form.isCopyToConfirmed,
      language: form.language,
      voidedOn: form.voidedOn,
      acceptedReview: form.acceptedReview,
      data: toFieldMap(selectFields(data, definition, 'tracking', 'printedTracking')),
    }),
    // These two only record that a change was made. The merge unites the lists themselves.
    deliveries: form.sentCopies.flatMap(copy => copy.attempts.map(({ id, state }) => id + state)),
    [resolutionPath]: form.conflicts.map(({ versionId }) => versionId),
  });
}

export const toFormReplica = (form: FieldForm, definition: FormDefinition): Replica =>
  createReplica(buildFormTree(form, definition), form);

/** The inverse of `buildFormTree`. The fields that a tree lacks come from `base`. */
export function applyFormTree(base: FieldForm, tree: RecordTree): FieldForm {
  const parts = toPlainValue(tree) as FormParts;
  const { header, signatures, data, ...state } = parts.document;
  const { numbering, ...tracking } = parts.tracking as FormParts['tracking'] & {
    numbering: object;
  };
  return {
    ...base,
    ...header,
    ...state,
    ...numbering,
    ...tracking,
    signatures: Array.isArray(signatures) ? signatures : signatures.slot,
    copyTo: tracking.copyTo.map(({ id }) => id),
    data: { ...(base.data as object), ...data, ...tracking.data },
  };
}

/** The history of `after`, as one more save by `writerId` than `before` has. */
export const stampForm = (
  before: FieldForm,
  after: FieldForm,
  definition: FormDefinition,
  writerId: string,
): ChangeHistory =>
  stampChanges(toFormReplica(before, definition), buildFormTree(after, definition), () => writerId);
