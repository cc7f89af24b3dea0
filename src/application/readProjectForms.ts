import { editFields } from '../domain/commands/editCommands';
import { ignoreDomainError } from '../domain/errors';
import type { FormDefinition } from '../domain/FormDefinition';
import type { ProjectForms } from '../domain/ProjectForms';
import { getRevisionDigest } from '../domain/services/formParts';
import { listCopies } from '../domain/services/revisions';
import type { Core } from './Core';
import { createServiceToken } from './ServiceToken';
import type { FormSession } from './sessions/FormSession';

export type ProjectFormsDeps = Pick<Core, 'formStore' | 'catalog'>;

interface ProjectFormsQuery {
  projectId: string;
  date: string;
  /** The form to leave out. */
  id?: string;
}

export async function readProjectForms(
  { formStore, catalog }: ProjectFormsDeps,
  { projectId, date, id }: ProjectFormsQuery,
): Promise<ProjectForms> {
  return {
    date,
    rows: (await formStore.allRows())
      .filter(row => row.projectId === projectId && row.id !== id)
      .filter(row => !row.isVoid && !row.damaged && !catalog.of(row.type).isConfidential),
    getDefinition: type => catalog.of(type),
    readForm: formId => formStore.get(formId).catch(ignoreDomainError),
  };
}

/** Applies the type's `prefillData`, if it has one. */
export async function prefillFormData(
  deps: ProjectFormsDeps,
  definition: FormDefinition,
  data: unknown,
  query: ProjectFormsQuery,
): Promise<unknown> {
  return definition.prefillData
    ? definition.prefillData(data, await readProjectForms(deps, query))
    : data;
}

/** Applies the type's `refreshData` to a draft, unless a pending copy prints that draft as it is. */
export async function refreshDraft(deps: ProjectFormsDeps, session: FormSession): Promise<void> {
  const { definition } = session.getState();
  if (!definition.refreshData) {
    return;
  }
  const projectForms = await readProjectForms(deps, session.getState().form);
  const { form } = session.getState();
  const digest = getRevisionDigest(session.getState());
  const isShared = listCopies(form, 'pending').some(copy => copy.revisionDigest === digest);
  if (form.status === 'draft' && !isShared) {
    const command = editFields({ data: definition.refreshData(form.data, projectForms) });
    // The user edited nothing, so this must not conflict with an edit on another phone.
    session.applyCommand(opened => ({ ...command(opened), isMerged: true }));
  }
}

export const projectFormsReaderToken = createServiceToken(
  'projectFormsReader',
  core => (query: ProjectFormsQuery) => readProjectForms(core, query),
);
