import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormConflict } from '../../../domain/entities/FormConflict';
import { includesStamp } from '../../../domain/entities/VersionVector';
import type { FormDefinition } from '../../../domain/FormDefinition';
import {
  applyFormTree,
  documentPath,
  getTrackingPath,
  resolutionPath,
} from '../../../domain/merge/formTree';
import { mergeReplicas, type SideIndex } from '../../../domain/merge/mergeReplicas';
import { isWithinPath, joinPath, listUnseenStamps } from '../../../domain/merge/RecordTree';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { computeDigest } from '../../../domain/services/digest';
import {
  addVersion,
  createVersion,
  type VersionSnapshot,
} from '../../../domain/services/formVersions';
import { canRenumber } from '../../../domain/services/numberSeries';
import { deriveStatus } from './deriveStatus';
import {
  areSignaturesValid,
  hasIdenticalContent,
  hasOtherTo,
  relistSigners,
} from './documentCompatibility';
import { isSuperseded, type FormSide } from './FormSide';
import { uniteById, uniteHistory } from './uniteHistory';

export interface FormMerge {
  form: FieldForm;
  /** The side that is not current, if it lost anything. Write it before saving `form`. */
  superseded?: VersionSnapshot;
}

interface PartMerge extends Pick<FormConflict, 'isDocumentConflict' | 'trackingValues'> {
  form: FieldForm;
}

/** The user chooses between two values of these parts. The app derives or remembers the others. */
const chosenTrackingPaths = (['numbering', 'projectId', 'to', 'language', 'data'] as const).map(
  getTrackingPath,
);
const chosenDocumentPaths = ['data', 'slots'].map(part => joinPath(documentPath, part));

const hasUnseenChanges = (side: FormSide, other: FormSide, path: string): boolean =>
  listUnseenStamps(side, other, path).length > 0;

/** Merges the tracking, and either unites the two documents or keeps that of `current`. */
function mergeParts(
  current: FormSide,
  other: FormSide,
  definition: FormDefinition,
  document: 'united' | 'current',
): PartMerge {
  const forcedSides = new Map<string, SideIndex>();
  if (document === 'current') {
    forcedSides.set(documentPath, 0);
  }
  const isToFrozen = hasOtherTo(current.form, { ...other.form, frozen: null });
  if (isToFrozen) {
    forcedSides.set(getTrackingPath('to'), 0);
  }
  if (current.form.number !== other.form.number && ![current.form, other.form].every(canRenumber)) {
    forcedSides.set(getTrackingPath('numbering'), canRenumber(current.form) ? 1 : 0);
  }
  const { tree, conflicts, ...history } = mergeReplicas(current, other, forcedSides);
  const selectConflicts = (paths: string[]): typeof conflicts =>
    conflicts.filter(conflict => paths.some(path => isWithinPath(conflict.path, path)));
  return {
    form: { ...applyFormTree(current.form, tree), ...history },
    isDocumentConflict:
      selectConflicts(chosenDocumentPaths).length > 0 ||
      (isToFrozen && hasUnseenChanges(other, current, getTrackingPath('to'))),
    trackingValues: Object.fromEntries(
      selectConflicts(chosenTrackingPaths).map(({ path, values }) => [path, values[1]]),
    ),
  };
}

/** Returns `undefined` if that would show a signature with content that its signer did not see. */
function uniteDocuments(
  current: FormSide,
  other: FormSide,
  definition: FormDefinition,
): PartMerge | undefined {
  if (!hasIdenticalContent(current.form, other.form, definition)) {
    return undefined;
  }
  const sides = [current.form, other.form];
  const merge = mergeParts(current, other, definition, 'united');
  const frozen = merge.form.frozen ?? current.form.frozen ?? other.form.frozen;
  const form = {
    ...relistSigners(merge.form, sides, definition),
    frozen: frozen && { ...frozen, to: current.form.frozen?.to ?? other.form.frozen?.to ?? null },
    signedWording: { ...other.form.signedWording, ...current.form.signedWording },
  };
  return areSignaturesValid(form, sides, definition) ? { ...merge, form } : undefined;
}

/** The conflicts of `side` that the user of `other` has not settled. */
function listOpenConflicts(side: FormSide, other: FormSide): FormConflict[] {
  return side.form.conflicts.filter(
    ({ stamps }) =>
      !hasUnseenChanges(other, side, resolutionPath) ||
      !stamps.every(stamp => includesStamp(other.versionVector, stamp)),
  );
}

function listConcurrentStamps(first: FormSide, second: FormSide): string[] {
  const stamps = [first, second].flatMap(side => Object.values(side.changeStamps));
  return [...new Set(stamps)]
    .filter(stamp => ![first, second].every(side => includesStamp(side.versionVector, stamp)))
    .sort();
}

/** Merges two states of a form, each of which has changes that the other lacks. */
export function mergeConcurrentForms(
  preferred: FormSide,
  second: FormSide,
  context: Omit<OpenedForm, 'form'>,
): FormMerge {
  const { definition } = context;
  const isPreferredEdited = hasUnseenChanges(preferred, second, documentPath);
  const isSecondEdited = hasUnseenChanges(second, preferred, documentPath);
  const areBothEdited = isPreferredEdited && isSecondEdited;
  const [current, other] =
    isSecondEdited && !isPreferredEdited ? [second, preferred] : [preferred, second];

  const united = areBothEdited ? uniteDocuments(current, other, definition) : undefined;
  const merge = united ?? mergeParts(current, other, definition, 'current');
  const form = deriveStatus({
    ...context,
    form: {
      ...merge.form,
      ...uniteHistory(current.form, other.form),
      conflicts: uniteById(listOpenConflicts(current, other), listOpenConflicts(other, current)),
    },
  });

  const { trackingValues } = merge;
  const isDocumentConflict = merge.isDocumentConflict || (areBothEdited && !united);
  const hasTrackingConflict = Object.keys(trackingValues).length > 0;
  if (!isDocumentConflict && !hasTrackingConflict) {
    return { form };
  }
  const superseded = createVersion(other.form, definition, 'merged');
  const versionId = superseded.entry.id;
  const isKnownState =
    other.form.status === 'sent' || form.versions.some(({ id }) => id === versionId);
  const isSettled =
    !hasTrackingConflict && isKnownState && isSuperseded(other.form, current.form, definition);
  const conflict = {
    id: computeDigest({ versionId, isDocumentConflict, trackingValues }),
    versionId,
    isDocumentConflict,
    trackingValues,
    stamps: listConcurrentStamps(current, other),
  };
  const conflicts = uniteById(form.conflicts, isSettled ? [] : [conflict]);
  return { form: addVersion({ ...form, conflicts }, superseded.entry), superseded };
}
