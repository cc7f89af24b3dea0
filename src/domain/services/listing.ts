import { msg } from '@lingui/core/macro';
import type { FieldForm } from '../entities/FieldForm';
import type { FormRow, ListTitle, TitlePart } from '../entities/FormRow';
import { isBuiltInText, type SignedWording } from '../entities/FormText';
import type { JobProject, ProjectListing } from '../entities/JobProject';
import type { FormDefinition } from '../FormDefinition';
import type { Locale } from '../locale';
import { createTextResolver } from './builtInText';
import { getFollowUp } from './followUp';
import { getSigningProgress } from './signing';
import { joinParts, shorten } from './text';

/** Keeps a page of rows far below the 2 MB that Android can read. */
const rowTextLength = 120;

const shortenTitlePart = (part: TitlePart): TitlePart =>
  typeof part === 'string' ? shorten(part, rowTextLength) : part;

const shortenTitle = (title: ListTitle): ListTitle =>
  Array.isArray(title) ? title.map(shortenTitlePart) : shortenTitlePart(title);

/** Pass `signedWording` where the form itself is at hand, and not only its row. */
export function formatListTitle(
  title: ListTitle,
  definition: FormDefinition,
  locale: Locale,
  signedWording?: SignedWording,
): string {
  const resolveText = createTextResolver(definition, locale.language, signedWording);
  const formatPart = (part: TitlePart): string =>
    typeof part === 'string' || isBuiltInText(part)
      ? resolveText(part)
      : (definition.formatTitleData?.(part.data, locale) ?? '');
  return Array.isArray(title) ? joinParts(title.map(formatPart)) : formatPart(title);
}

export function buildFormRow(form: FieldForm, definition: FormDefinition): FormRow {
  const { id, type, number, sequence, revision, projectId, date, status, createdAt } = form;
  return {
    id,
    type,
    kind: definition.kinds?.getKind(form.data),
    number,
    sequence,
    series: form.series && form.series !== type ? form.series : undefined,
    hasDuplicateNumber: form.hasDuplicateNumber || undefined,
    hasConflict: form.conflicts.length > 0 || undefined,
    revision,
    projectId,
    date,
    status,
    title: shortenTitle(definition.listTitle(form.data)),
    createdAt,
    sentAt: form.sentAt ?? undefined,
    signedOn: status === 'signed' ? form.signatures[0]?.signedAt.slice(0, 10) : undefined,
    billing: definition.summarizeBilling?.(form),
    progress: getSigningProgress(form, definition),
    followUp: getFollowUp(form, definition),
    isVoid: form.voidedOn ? true : undefined,
  };
}

export const formatAddressLine = (address: string): string =>
  joinParts(address.split(/[,\s]*\n/), ', ');

export function projectRowOf(project: JobProject): ProjectListing {
  return {
    name: shorten(project.name, rowTextLength),
    jobNumber: shorten(project.jobNumber, rowTextLength),
    siteAddress: shorten(formatAddressLine(project.siteAddress), rowTextLength),
    id: project.id,
    archived: project.archived,
    createdAt: project.createdAt,
    contactCount: project.contacts.length,
  };
}

const unknownTime = new Date(0).toISOString();

/** Stands for a record that cannot be read, so that it is still listed. */
export const damagedFormRow = (id: string): FormRow => ({
  id,
  type: '',

  number: '',
  sequence: 0,
  revision: 0,
  projectId: '',
  date: '',
  status: 'draft',
  title: '',
  createdAt: unknownTime,
  damaged: true,
});

export const damagedProjectRow = (id: string): ProjectListing => ({
  name: '',
  jobNumber: '',
  siteAddress: '',
  id,
  archived: false,
  createdAt: unknownTime,
  contactCount: 0,
  damaged: true,
});

/** Only a project that was damaged has no name. */
export const formatProjectName = ({ name }: Pick<JobProject, 'name'>, { t }: Locale): string =>
  name || t(msg`Unreadable project`);
