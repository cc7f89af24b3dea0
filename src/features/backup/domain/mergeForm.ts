import equal from 'fast-deep-equal';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { DeliveryState, SentCopy } from '../../../domain/entities/SentCopy';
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

const statePrecedence: Record<DeliveryState, number> = {
  pending: 0,
  withdrawn: 1,
  enclosed: 2,
  confirmed: 3,
};

/** A copy that both sides hold keeps the attempts of both, each in its more final state. */
function mergeCopies(preferred: SentCopy[], others: SentCopy[]): SentCopy[] {
  return unionById(preferred, others).map(copy => {
    const otherAttempts = others.find(({ id }) => id === copy.id)?.attempts ?? [];
    const attempts = unionById(copy.attempts, otherAttempts).map(attempt => {
      const other = otherAttempts.find(({ id }) => id === attempt.id) ?? attempt;
      return statePrecedence[other.state] > statePrecedence[attempt.state] ? other : attempt;
    });
    return { ...copy, attempts };
  });
}

/** A migrated record has no version vector, so only its revision shows that it came first. */
const isEarlierMigratedState = (incoming: FieldForm, local: FieldForm): boolean =>
  Object.keys(incoming.versionVector).length === 0 && incoming.revision < local.revision;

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
  const isSuperseded =
    local.versions.some(({ id }) => id === incomingId) || isEarlierMigratedState(incoming, local);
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
    voidedOn: current.voidedOn ?? other.voidedOn,
    sentCopies: mergeCopies(current.sentCopies, other.sentCopies),
    versions: unionById(
      unionById(current.versions, other.versions),
      superseded ? [superseded.entry] : [],
    ),
  };
  return { form: equal(form, local) ? local : form, superseded };
}
