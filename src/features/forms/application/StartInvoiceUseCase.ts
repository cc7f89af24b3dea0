import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { discardFiles, keptPath } from '../../../application/keptFiles';
import { createServiceToken } from '../../../application/ServiceToken';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { CancelledError, DomainError } from '../../../domain/errors';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { pdfFileName } from '../../../domain/services/numbering';
import { listFieldProblems } from '../../../domain/services/problems';
import { formPaymentsToken, type FormPaymentsUseCase } from '../../billing/application';
import { assertBillable, buildInvoiceData, findInvoices } from '../../billing/domain';
import {
  documentLanguageToken,
  PendingDelivery,
  prepareDocuments,
  type DocumentLanguageUseCase,
  type PendingDeliveryDeps,
  type PrepareDeps,
  type PreparedDocument,
  type SendPrompts,
} from '../../delivery/application';
import type { WorkOrderForm } from '../../form-types/domain';
import { startFormToken, type FormStart, type StartFormUseCase } from './StartFormUseCase';

export interface InvoicePrompts extends SendPrompts {
  /** Says that a source is already on `invoiceNumbers`. Resolves whether to go on. */
  confirmRebilling(sourceNumber: string, invoiceNumbers: string[]): Promise<boolean>;
  /** Resolves whether quotes and invoices get their own number series. */
  offerOwnSeries(): Promise<boolean>;
}

type OpenedSource = OpenedForm & { form: WorkOrderForm };

/** The invoice keeps its sources' To, unless they name different people. */
function buildFormStart([first, ...others]: OpenedSource[]): FormStart {
  if (!first) {
    throw new Error('Expected at least one source, got sources.length=0');
  }
  const { form, company, project } = first;
  const otherForms = others.map(source => source.form);
  const toIds = [...new Set([form, ...otherForms].flatMap(({ to }) => to?.id ?? []))];
  return {
    type: form.type,
    projectId: form.projectId,
    from: form.from,
    language: form.language,
    currency: form.currency ?? undefined,
    data: buildInvoiceData([form, ...otherForms], company, project),
    ...(toIds.length > 0 && { recipientIds: toIds.length === 1 ? toIds : [] }),
  };
}

/** Makes a draft invoice for work orders, quotes and T&M tickets, with the signed ones attached. */
export class StartInvoiceUseCase {
  constructor(
    private readonly deps: PrepareDeps &
      PendingDeliveryDeps &
      Pick<Core, 'formStore' | 'companyStore'>,
    private readonly startForm: StartFormUseCase,
    private readonly payments: FormPaymentsUseCase,
    private readonly documentLanguage: DocumentLanguageUseCase,
  ) {}

  /** Rejects with CancelledError if the user stops at a question. */
  async execute(sourceIds: string[], prompts: InvoicePrompts): Promise<FieldForm> {
    await this.payments.reconcilePayments();
    await this.checkSources(await this.readSources(sourceIds), prompts);
    await this.offerOwnSeries(prompts);
    // The answers may have changed the company.
    const sources = await this.readSources(sourceIds);
    const signedSources = sources.filter(({ form }) => form.signatures.length > 0);
    const documents = await prepareDocuments(this.deps, signedSources, prompts);
    const invoice = await this.storeInvoice(buildFormStart(sources), documents);
    // The invoice's payments supersede its sources'. A retry would make a second invoice, so a
    // failed save is left to the sessions.
    await this.payments.reconcilePayments().catch(() => undefined);
    return invoice;
  }

  private async readSources(sourceIds: string[]): Promise<OpenedSource[]> {
    return (await Promise.all(
      sourceIds.map(id => this.deps.sessions.readForm(id)),
    )) as OpenedSource[];
  }

  private async checkSources(sources: OpenedSource[], prompts: InvoicePrompts): Promise<void> {
    const { sessions, formStore } = this.deps;
    assertBillable(sources.map(({ form }) => form));
    const rows = await formStore.allRows();
    for (const { form, definition } of sources) {
      if (listFieldProblems(form.data, definition).length > 0) {
        throw new DomainError(
          msg`${{ number: form.number }} has a field marked in red. Correct it first.`,
        );
      }
      const invoiceNumbers = findInvoices(rows, { id: form.id }).map(({ number }) => number);
      const isConfirmed =
        (invoiceNumbers.length === 0 ||
          (await prompts.confirmRebilling(form.number, invoiceNumbers))) &&
        (form.signatures.length === 0 ||
          (await sessions.runInIdleSession(form.id, session =>
            this.documentLanguage.checkLanguage(session, prompts),
          )));
      if (!isConfirmed) {
        throw new CancelledError();
      }
    }
  }

  private async offerOwnSeries(prompts: InvoicePrompts): Promise<void> {
    const { companyStore } = this.deps;
    if ((await companyStore.get()).hasOwnSeries === null) {
      const hasOwnSeries = await prompts.offerOwnSeries();
      await companyStore.update(company => ({ ...company, hasOwnSeries }));
    }
  }

  /** Each PDF is in its source's History, holding its revision, before an invoice can carry it. */
  private async storeInvoice(start: FormStart, documents: PreparedDocument[]): Promise<FieldForm> {
    const delivery = await PendingDelivery.store(
      this.deps,
      documents,
      { channel: 'attachment', recipients: [] },
      'enclosed',
    );
    const attachments: AttachedFile[] = [];
    try {
      for (const { form, pdf } of documents) {
        const path = keptPath(this.deps, 'attachments', 'pdf');
        attachments.push({
          path,
          name: pdfFileName(form),
          mimeType: 'application/pdf',
          bytes: pdf.bytes,
        });
        await this.deps.files.copy(pdf.uri, path);
      }
      return await this.startForm.execute({ ...start, attachments });
    } catch (error) {
      await discardFiles(
        this.deps.files,
        attachments.map(({ path }) => path),
      );
      await delivery.cancel();
      throw error;
    }
  }
}

export const startInvoiceToken = createServiceToken(
  'startInvoice',
  (core, resolve) =>
    new StartInvoiceUseCase(
      core,
      resolve(startFormToken),
      resolve(formPaymentsToken),
      resolve(documentLanguageToken),
    ),
);
