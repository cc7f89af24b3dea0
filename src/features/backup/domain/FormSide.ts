import type { FieldForm } from '../../../domain/entities/FieldForm';
import { isEmptyVector } from '../../../domain/entities/VersionVector';
import type { FormDefinition } from '../../../domain/FormDefinition';
import type { Replica } from '../../../domain/merge/RecordTree';
import { serializeCanonically } from '../../../domain/services/digest';
import { createVersion } from '../../../domain/services/formVersions';

/** One phone's state of a form. */
export interface FormSide extends Replica {
  form: FieldForm;
}

const statusRanks = { draft: 0, signed: 1, sent: 2 };

/** Whether `form` has no change history, and `other` shows that it has moved on from that state. */
export function isSuperseded(
  form: FieldForm,
  other: FieldForm,
  definition: FormDefinition,
): boolean {
  if (!isEmptyVector(form.versionVector)) {
    return false;
  }
  const versionId = createVersion(form, definition, 'merged').entry.id;
  return form.revision < other.revision || other.versions.some(({ id }) => id === versionId);
}

function getRankKey(form: FieldForm, other: FieldForm, definition: FormDefinition): string {
  const hasHistory = !isEmptyVector(form.versionVector);
  // Omits what the merge unites or each phone derives, so that a merged form keeps its rank.
  const ownState = {
    ...form,
    revision: 0,
    hasDuplicateNumber: false,
    sentCopies: [],
    versions: [],
    retiredRevisions: [],
  };
  return [
    Number(!isSuperseded(form, other, definition)),
    statusRanks[form.status],
    Number(hasHistory),
    // Between two format 1 states, the time is the only evidence of which came first.
    hasHistory ? '' : form.updatedAt,
    createVersion(form, definition, 'merged').entry.id,
    serializeCanonically(ownState),
    JSON.stringify(form.data),
  ].join();
}

/** A signed or sent side precedes a draft, and ties break by id, so that both phones agree. */
export function rankSides(
  first: FormSide,
  second: FormSide,
  definition: FormDefinition,
): [preferred: FormSide, other: FormSide] {
  return getRankKey(first.form, second.form, definition) >=
    getRankKey(second.form, first.form, definition)
    ? [first, second]
    : [second, first];
}
