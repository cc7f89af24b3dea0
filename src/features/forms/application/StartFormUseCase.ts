import type { Core } from '../../../application/Core';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { JobProject } from '../../../domain/entities/JobProject';
import type { FormDefinition } from '../../../domain/FormDefinition';
import { dayOf } from '../../../domain/services/calendar';
import { formNumber, prefixOf } from '../../../domain/services/numbering';

export interface FormStart {
  type: string;
  projectId: string;
  /** Content to start with, in place of a blank form. */
  content?: Pick<FieldForm, 'to' | 'data'> & { from?: string };
}

function startingCopyTo(
  { contacts, lastCopyTo }: JobProject,
  { type, firstCopyTo }: FormDefinition,
): string[] {
  const last = lastCopyTo[type];
  return contacts
    .map(({ id }) => id)
    .filter(id => (last ? last.includes(id) : firstCopyTo === 'everyone'));
}

/** Makes a Draft with the type's next number and today's date. */
export class StartFormUseCase {
  constructor(
    private readonly deps: Pick<
      Core,
      'formStore' | 'projectStore' | 'companyStore' | 'catalog' | 'now' | 'newId'
    >,
  ) {}

  async execute({ type, projectId, content }: FormStart): Promise<FieldForm> {
    const { formStore, projectStore, companyStore, catalog, now, newId } = this.deps;
    const definition = catalog.of(type);
    const [company, project] = await Promise.all([companyStore.get(), projectStore.get(projectId)]);
    const moment = now();
    return formStore.create(type, sequence => ({
      id: newId(),
      type,
      number: formNumber(prefixOf(definition, company), sequence),
      sequence,
      revision: 0,
      projectId,
      date: dayOf(moment),
      // `content.to` is a snapshot: the contact may since have changed, or be another project's.
      to: project.contacts.find(({ id }) => id === content?.to?.id) ?? null,
      from: company.yourName || (content?.from ?? ''),
      copyTo: startingCopyTo(project, definition),
      status: 'draft',
      signatures: [],
      data: content?.data ?? definition.blank(company),
      frozen: null,
      createdAt: moment.toISOString(),
      updatedAt: moment.toISOString(),
      sentAt: null,
      sentTo: [],
      sharedAt: null,
      sentCopies: [],
      otherVersions: [],
    }));
  }
}
