import type { FieldForm } from '../entities/FieldForm';
import type { Signature } from '../entities/Signature';
import type { ChangeHistory } from '../entities/VersionVector';
import type { FormDefinition } from '../FormDefinition';
import { selectFields } from '../services/formParts';
import { crewRulesOf } from '../services/signing';
import {
  createReplica,
  joinPath,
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

export const getTrackingPath = (part: keyof FormParts['tracking']): string =>
  joinPath(trackingPath, part);

type PlainTrackingField =
  | 'acceptedDuplicateNumber'
  | 'acceptedReview'
  | 'isCopyToConfirmed'
  | 'language'
  | 'projectId'
  | 'to'
  | 'voidedOn';

interface FormParts {
  document: Pick<FieldForm, 'status' | 'frozen'> & {
    header: Pick<FieldForm, 'date' | 'from' | 'currency' | 'photos' | 'attachments'>;
    data: object;
    slots: { id: string; signature: Signature }[];
  };
  tracking: Pick<FieldForm, PlainTrackingField> & {
    numbering: Pick<FieldForm, 'number' | 'sequence' | 'series'>;
    copyTo: { id: string }[];
    data: object;
  };
}

export function buildFormTree(form: FieldForm, definition: FormDefinition): RecordTree {
  const { date, from, currency, photos, attachments, data, signatures } = form;
  const hasSingleSlot = !crewRulesOf(definition) && signatures.length === 1;
  return toFieldMap({
    [documentPath]: toFieldMap({
      header: { date, from, currency, photos, attachments },
      data: toFieldMap(selectFields(data, definition, 'content', 'addition')),
      // A single slot is one part, although each signature that fills it has another id.
      slots: signatures.map(signature => ({
        id: hasSingleSlot ? 'single' : signature.id,
        signature,
      })),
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
  const { header, slots, data, ...state } = parts.document;
  const { numbering, ...tracking } = parts.tracking;
  return {
    ...base,
    ...header,
    ...state,
    ...numbering,
    ...tracking,
    signatures: slots.map(({ signature }) => signature),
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
