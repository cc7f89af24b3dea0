import type { Core } from '../../../application/Core';
import { prefillFormData } from '../../../application/readProjectForms';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { BaseLanguage } from '../../../domain/locale';
import { dayOf } from '../../../domain/services/calendar';
import { getNumberSeries } from '../../../domain/services/numberSeries';
import { assignRecipients } from '../../../domain/services/recipients';

/** Each optional member replaces what a blank form starts with. */
export interface FormStart {
  type: string;
  projectId: string;
  data?: unknown;
  /** Their files must already be stored, and belong to no other form. */
  attachments?: FieldForm['attachments'];
  currency?: string;
  language?: BaseLanguage | null;
  /** Contact ids, the To first. */
  recipientIds?: string[];
  /** Used only if Settings has no name for the user. */
  from?: string;
}

/** Makes a Draft with the next number of its series and today's date. */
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

    const time = now();
    const initialData = start.data ?? definition.blank(company, project);
    const data = await prefillFormData(this.deps, definition, initialData, {
      projectId,
      date: dayOf(time),
    });
    return formStore.create(getNumberSeries(definition, data, company), issuedNumber => ({
      id: newId(),
      type,
      ...issuedNumber,
      hasDuplicateNumber: false,
      acceptedDuplicateNumber: '',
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
      attachments: start.attachments ?? [],
      frozen: null,
      acceptedReview: [],
      voidedOn: null,
      createdAt: time.toISOString(),
      updatedAt: time.toISOString(),
      versionVector: { [newId()]: 1 },
      changeStamps: {},
      conflicts: [],
      retiredRevisions: [],
      sentAt: null,
      sentTo: [],
      sentCopies: [],
      versions: [],
    }));
  }
}

export const startFormToken = createServiceToken('startForm', core => new StartFormUseCase(core));
