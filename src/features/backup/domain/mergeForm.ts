import equal from 'fast-deep-equal';
import type { DeletionRecord } from '../../../domain/entities/DeletionRecord';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { descendsFrom } from '../../../domain/entities/VersionVector';
import { toFormReplica } from '../../../domain/merge/formTree';
import { listRetiredRevisions } from '../../../domain/merge/listRetiredRevisions';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { computeRevision, pinPrintedState } from '../../../domain/services/revisions';
import { checkRetiredRevisions } from './deriveStatus';
import { rankSides, type FormSide } from './FormSide';
import { mergeConcurrentForms, type FormMerge } from './mergeConcurrentForms';
import { uniteById, uniteHistory } from './uniteHistory';

function mergeSides(local: FormSide, incoming: FormSide, opened: OpenedForm): FormMerge {
  const isLocalComplete = descendsFrom(local.versionVector, incoming.versionVector);
  const isIncomingComplete = descendsFrom(incoming.versionVector, local.versionVector);
  const takeSide = ({ form }: FormSide): FormMerge => ({
    form: checkRetiredRevisions({
      ...opened,
      form: { ...form, ...uniteHistory(local.form, incoming.form) },
    }),
  });
  if (isLocalComplete !== isIncomingComplete) {
    return takeSide(isLocalComplete ? local : incoming);
  }
  const [preferred, other] = rankSides(local, incoming, opened.definition);
  // With equal vectors, the phones merged the same changes in different orders. Either result is whole.
  return isLocalComplete ? takeSide(preferred) : mergeConcurrentForms(preferred, other, opened);
}

/**
 * Merges another phone's state of a form into `opened.form`, and returns that same object if nothing
 * changes. It is commutative and idempotent.
 */
export function mergeForm(opened: OpenedForm, incoming: FieldForm): FormMerge {
  if (equal(opened.form, incoming)) {
    return { form: opened.form };
  }
  const createSide = (unpinned: FieldForm): FormSide => {
    const form = pinPrintedState({ ...opened, form: unpinned });
    return { form, ...toFormReplica(form, opened.definition) };
  };
  const local = createSide(opened.form);
  const merge = mergeSides(local, createSide(incoming), opened);
  // Each phone derives these two for itself.
  const { revision, hasDuplicateNumber } = local.form;
  const form = { ...merge.form, revision, hasDuplicateNumber };
  return equal(form, local.form) ? { form: opened.form } : { ...merge, form };
}

/** Keeps taken the revisions that went out before `deletion`, and that the restored form lacks. */
export function applyDeletionRecord(opened: OpenedForm, deletion: DeletionRecord): FieldForm {
  const form = pinPrintedState(opened);
  const knownIds = listRetiredRevisions(form).map(({ id }) => id);
  const lostRevisions = deletion.retiredRevisions.filter(({ id }) => !knownIds.includes(id));
  const retiredRevisions = uniteById(form.retiredRevisions, lostRevisions);
  const restored = checkRetiredRevisions({ ...opened, form: { ...form, retiredRevisions } });
  return { ...restored, revision: computeRevision({ ...opened, form: restored }) };
}
