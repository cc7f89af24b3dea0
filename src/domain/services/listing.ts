import type { FieldForm } from '../entities/FieldForm';
import type { FormRow } from '../entities/FormRow';
import type { JobProject, ProjectListing } from '../entities/JobProject';
import type { FormDefinition } from '../FormDefinition';
import { documentNameOf } from './presentation';
import { signingProgress } from './signing';
import { joinParts, shorten } from './text';

/** Keeps a page of rows far below the 2 MB that Android can read. */
const rowTextLength = 120;

export function formRowOf(form: FieldForm, definition: FormDefinition): FormRow {
  const { id, type, number, sequence, revision, projectId, date, status, createdAt } = form;
  return {
    id,
    type,
    name: documentNameOf(form, definition),
    number,
    sequence,
    revision,
    projectId,
    date,
    status,
    title: shorten(definition.listTitle(form.data), rowTextLength),
    createdAt,
    sentAt: form.sentAt ?? undefined,
    progress: signingProgress(form, definition),
    awaiting: definition.awaiting?.(form.data),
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
  name: 'Form',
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
  name: 'Unreadable project',
  jobNumber: '',
  siteAddress: '',
  id,
  archived: false,
  createdAt: unknownTime,
  contactCount: 0,
  damaged: true,
});
