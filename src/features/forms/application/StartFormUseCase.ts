import type { Core } from '../../../application/Core';
import { readProjectForms } from '../../../application/readProjectForms';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { BaseLanguage } from '../../../domain/locale';
import { dayOf } from '../../../domain/services/calendar';
import { prefixOf } from '../../../domain/services/numbering';
import { assignRecipients } from '../../../domain/services/recipients';

/** Each optional member replaces what a blank form starts with. */
export interface FormStart {
  type: string;
  projectId: string;
  data?: unknown;
  currency?: string;
  language?: BaseLanguage | null;
  /** Contact ids, the To first. */
  recipientIds?: string[];
  /** Used only if Settings has no name for the user. */
  from?: string;
}

/** Makes a Draft with the type's next number and today's date. */
export class StartFormUseCase {
  constructor(
    private readonly deps: Pick<
      Core,
      'formStore' | 'projectStore' | 'companyStore' | 'catalog' | 'now' | 'newId'
    >,
  ) {}

  async execute({ type, projectId, ...start }: FormStart): Promise<FieldForm> {
    const { formStore, projectStore, companyStore, catalog, now, newId } = this.deps;
    const definition = catalog.of(type);
    const [company, project] = await Promise.all([companyStore.get(), projectStore.get(projectId)]);
    const series = {
      type,
      prefix: prefixOf(definition, company),
      startingNumber: company.startingNumbers[type] ?? 1,
    };
    const time = now();
    const initialData = start.data ?? definition.blank(company);
    const data = definition.prefillData
      ? await definition.prefillData(
          initialData,
          await readProjectForms(this.deps, { projectId, date: dayOf(time) }),
        )
      : initialData;
    return formStore.create(series, ({ number, sequence }) => ({
      id: newId(),
      type,
      number,
      sequence,
      revision: 0,
      projectId,
      date: dayOf(time),
      ...assignRecipients(project, start.recipientIds ?? project.standingRecipients[type]),
      isCopyToConfirmed: true,
      from: company.yourName || (start.from ?? ''),
      currency: start.currency ?? company.currency,
      status: 'draft',
      language: start.language ?? null,
      signatures: [],
      signedWording: {},
      data,
      photos: [],
      attachments: [],
      frozen: null,
      acceptedReview: [],
      voidedOn: null,
      createdAt: time.toISOString(),
      updatedAt: time.toISOString(),
      versionVector: { [newId()]: 1 },
      sentAt: null,
      sentTo: [],
      sentCopies: [],
      versions: [],
    }));
  }
}

export const startFormToken = createServiceToken('startForm', core => new StartFormUseCase(core));
