import equal from 'fast-deep-equal';
import { v5 as createNameBasedUuid } from 'uuid';
import type { FieldForm, OtherVersion } from '../../../domain/entities/FieldForm';
import type { VersionRecord } from '../../../domain/entities/VersionRecord';
import { formatVersion } from '../../../domain/formatVersion';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { referencedFiles } from '../../../domain/services/formFiles';
import { wouldReopen } from '../../../domain/services/lifecycle';

const versionIdNamespace = '6f1d2c0e-7b54-4a39-9c86-3e5a8d41b7f2';

export interface FormMerge {
  /** The same object as the local form if the merge changes nothing. */
  form: FieldForm;
  /** The older side, if the two differ. Write `record` to `entry.recordUri` before saving `form`. */
  superseded?: { entry: OtherVersion; record: VersionRecord };
}

const omitHistory = (form: FieldForm): FieldForm => ({
  ...form,
  sharedAt: null,
  sentCopies: [],
  otherVersions: [],
});

/** Ignores `revision`, which a merge may raise without an edit. */
const hasSameContent = (a: FieldForm, b: FieldForm): boolean =>
  equal(omitHistory(a), omitHistory({ ...b, updatedAt: a.updatedAt, revision: a.revision }));

function unionById<Item extends { id: string }>(...lists: Item[][]): Item[] {
  return [...new Map(lists.flat().map(item => [item.id, item])).values()];
}

/** The id is a hash of the content, so a repeated or retried restore adds no duplicate. */
function createVersion(older: FieldForm, definition: FormDefinition): FormMerge['superseded'] {
  const form = omitHistory(older);
  const id = createNameBasedUuid(JSON.stringify(form), versionIdNamespace);
  return {
    entry: {
      id,
      updatedAt: form.updatedAt,
      recordUri: `versions/${id}.json`,
      files: referencedFiles(form, definition),
    },
    record: { version: formatVersion, form },
  };
}

/** Unsent content must not reuse a revision under which the older side sent different content. */
function resolveRevision(newer: FieldForm, older: FieldForm, definition: FormDefinition): number {
  if (newer.status === 'sent') {
    return newer.revision;
  }
  if (older.status === 'sent' && !wouldReopen(older, newer, definition)) {
    return Math.max(newer.revision, older.revision);
  }
  const knownIds = new Set(newer.sentCopies.map(({ id }) => id));
  const addedCopies = older.sentCopies.filter(({ id }) => !knownIds.has(id));
  return Math.max(newer.revision, ...addedCopies.map(({ revision }) => revision + 1));
}

/** Merges two states of one form. The later `updatedAt` is current, and `local` wins a tie. */
export function mergeForm(
  local: FieldForm,
  incoming: FieldForm,
  definition: FormDefinition,
): FormMerge {
  const isIncomingNewer = Date.parse(incoming.updatedAt) > Date.parse(local.updatedAt);
  const [newer, older] = isIncomingNewer ? [incoming, local] : [local, incoming];
  const superseded = hasSameContent(newer, older) ? undefined : createVersion(older, definition);
  const revision = resolveRevision(newer, older, definition);
  const form: FieldForm = {
    ...newer,
    revision,
    sharedAt: revision === newer.revision ? newer.sharedAt : null,
    sentCopies: unionById(newer.sentCopies, older.sentCopies),
    otherVersions: unionById(
      newer.otherVersions,
      older.otherVersions,
      superseded ? [superseded.entry] : [],
    ),
  };
  return { form: equal(form, local) ? local : form, superseded };
}
