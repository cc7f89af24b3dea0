import equal from 'fast-deep-equal';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { descendsFrom, mergeVectors } from '../../../domain/entities/VersionVector';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { createVersion, type VersionSnapshot } from '../../../domain/services/formVersions';

export interface FormMerge {
  /** The same object as the local form if the merge changes nothing. */
  form: FieldForm;
  /** The side that is not current, if the two differ. Write it before saving `form`. */
  superseded?: VersionSnapshot;
}

/** An id that is in both lists keeps its item from `preferred`. */
const unionById = <Item extends { id: string }>(preferred: Item[], others: Item[]): Item[] => [
  ...preferred,
  ...others.filter(({ id }) => !preferred.some(item => item.id === id)),
];

/** A signed or sent side is current before a draft, and then the later edit. */
function isIncomingCurrent(local: FieldForm, incoming: FieldForm): boolean {
  if ((local.status === 'draft') !== (incoming.status === 'draft')) {
    return local.status === 'draft';
  }
  return Date.parse(incoming.updatedAt) > Date.parse(local.updatedAt);
}

/** Merges two states of one form. If each has changes that the other lacks, one goes to History. */
export function mergeForm(
  local: FieldForm,
  incoming: FieldForm,
  definition: FormDefinition,
): FormMerge {
  if (descendsFrom(local.versionVector, incoming.versionVector)) {
    return { form: local };
  }
  if (descendsFrom(incoming.versionVector, local.versionVector)) {
    return { form: incoming };
  }
  const incomingId = createVersion(incoming, definition, 'merged').entry.id;
  const isSuperseded = local.versions.some(({ id }) => id === incomingId);
  const [current, other] =
    !isSuperseded && isIncomingCurrent(local, incoming) ? [incoming, local] : [local, incoming];
  const version = createVersion(other, definition, 'merged');
  const superseded =
    version.entry.id === createVersion(current, definition, 'merged').entry.id
      ? undefined
      : version;
  const form: FieldForm = {
    ...current,
    versionVector: mergeVectors(local.versionVector, incoming.versionVector),
    sentCopies: unionById(current.sentCopies, other.sentCopies),
    versions: unionById(
      unionById(current.versions, other.versions),
      superseded ? [superseded.entry] : [],
    ),
  };
  return { form: equal(form, local) ? local : form, superseded };
}
