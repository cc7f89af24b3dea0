import type { Core } from '../../../application/Core';
import type { MailResult } from '../../../application/ports/MailComposer';
import type { OutgoingFile } from '../../../application/ports/ShareSheet';
import { refreshDraft, type ProjectFormsDeps } from '../../../application/readProjectForms';
import { createServiceToken } from '../../../application/ServiceToken';
import { checkFields, checkReview } from '../../../application/sessions/formChecks';
import type { FormSession } from '../../../application/sessions/FormSession';
import type { DeliveryAttempt, SentCopy } from '../../../domain/entities/SentCopy';
import { listAttachments } from '../../../domain/services/attachments';
import { listAddresses } from '../../../domain/services/recipients';
import { buildMessage } from '../domain/message';
import { companyPromptToken, type CompanyPrompt } from './CompanyPrompt';
import { documentLanguageToken, type DocumentLanguageUseCase } from './DocumentLanguageUseCase';
import { PendingDelivery, type PendingDeliveryDeps } from './PendingDelivery';
import {
  countOutgoingBytes,
  prepareDocuments,
  type PrepareDeps,
  type PreparedDocument,
} from './prepareDocument';
import { prepareStoredCopy } from './prepareStoredCopy';
import { checkRecipients, checkSignature } from './sendChecks';
import type { SendPrompts } from './SendPrompts';

const sizeWarningBytes = 20_000_000;

type MailText = ReturnType<typeof buildMessage>;

interface MailGroup {
  recipients: string[];
  documents: PreparedDocument[];
}

/** Forms share an e-mail only if their recipients are identical. */
function groupByRecipients(documents: PreparedDocument[]): MailGroup[] {
  const groups = new Map<string, MailGroup>();
  for (const prepared of documents) {
    const recipients = listAddresses(prepared);
    const key = recipients
      .map(address => address.toLowerCase())
      .sort()
      .join();
    groups.set(key, { recipients, documents: [...(groups.get(key)?.documents ?? []), prepared] });
  }
  return [...groups.values()];
}

/** Takes forms from a tap on E-mail or Share to the system, and records what went out. */
export class SendFormsUseCase {
  constructor(
    private readonly deps: PrepareDeps &
      ProjectFormsDeps &
      PendingDeliveryDeps &
      Pick<Core, 'companyStore' | 'projectStore' | 'mail' | 'shareSheet'>,
    private readonly companyPrompt: CompanyPrompt,
    private readonly documentLanguage: DocumentLanguageUseCase,
  ) {}

  /** Resolves whether every form was handed over. */
  async emailForms(formIds: string[], prompts: SendPrompts): Promise<boolean> {
    const isReady = await this.checkForms(
      formIds,
      async session =>
        checkFields(session, prompts) &&
        (await checkSignature(this.deps, session, prompts)) &&
        (await checkReview(session, prompts, 'send')) &&
        (await this.companyPrompt.checkCompany(prompts)) &&
        (await this.documentLanguage.checkLanguage(session, prompts)) &&
        checkRecipients(this.deps, session, prompts),
    );
    if (!isReady) {
      return false;
    }
    for (const group of groupByRecipients(await this.prepareDocuments(formIds, prompts))) {
      if (!(await this.emailGroup(group, buildMessage(group.documents), prompts))) {
        return false;
      }
    }
    return true;
  }

  /** E-mails `copy` as it is stored, whatever has changed on its form since. */
  async emailStoredCopy(
    formId: string,
    copy: SentCopy,
    text: MailText,
    prompts: SendPrompts,
  ): Promise<boolean> {
    // A new To would change the form, which is not what goes out.
    const isReady = await this.checkForms(
      [formId],
      async session =>
        (await checkReview(session, prompts, 'send')) &&
        checkRecipients(this.deps, session, prompts, { canSetTo: false }),
    );
    if (!isReady) {
      return false;
    }
    const prepared = await prepareStoredCopy(
      this.deps,
      await this.deps.sessions.readForm(formId),
      copy,
    );
    return this.emailGroup(
      { recipients: listAddresses(prepared), documents: [prepared] },
      text,
      prompts,
    );
  }

  /** Needs no signature. The copies stay pending until the user says whether they went out. */
  async shareForms(formIds: string[], prompts: SendPrompts): Promise<boolean> {
    const isReady = await this.checkForms(
      formIds,
      async session =>
        checkFields(session, prompts) &&
        (await checkReview(session, prompts, 'send')) &&
        (await this.companyPrompt.checkCompany(prompts)) &&
        this.documentLanguage.checkLanguage(session, prompts),
    );
    if (!isReady) {
      return false;
    }
    const documents = await this.prepareDocuments(formIds, prompts);
    return (
      (await this.checkSize(documents, prompts)) &&
      this.openShareSheet(documents, buildMessage(documents), { isMailFallback: false })
    );
  }

  private async checkForms(
    formIds: string[],
    checkForm: (session: FormSession) => Promise<boolean>,
  ): Promise<boolean> {
    await this.deps.sessions.saveChanges();
    for (const formId of formIds) {
      const isReady = await this.deps.sessions.runInIdleSession(formId, async session => {
        await refreshDraft(this.deps, session);
        return checkForm(session);
      });
      if (!isReady) {
        return false;
      }
    }
    return true;
  }

  private async prepareDocuments(
    formIds: string[],
    prompts: SendPrompts,
  ): Promise<PreparedDocument[]> {
    const forms = await Promise.all(formIds.map(formId => this.deps.sessions.readForm(formId)));
    return prepareDocuments(this.deps, forms, prompts);
  }

  private async checkSize(documents: PreparedDocument[], prompts: SendPrompts): Promise<boolean> {
    const bytes = countOutgoingBytes(documents);
    const hasAttachments = documents.some(
      ({ form, definition }) => listAttachments(form, definition).length > 0,
    );
    return (
      bytes <= sizeWarningBytes ||
      prompts.confirmLargeFiles(bytes, hasAttachments || documents.length > 1)
    );
  }

  private async emailGroup(
    group: MailGroup,
    text: MailText,
    prompts: SendPrompts,
  ): Promise<boolean> {
    if (!(await this.checkSize(group.documents, prompts))) {
      return false;
    }
    const result = await this.composeMail(group, text);
    if (result !== 'unavailable') {
      return result === 'sent';
    }
    await prompts.reportNoMailAccount();
    return this.openShareSheet(group.documents, text, { isMailFallback: true });
  }

  private async composeMail(
    { recipients, documents }: MailGroup,
    text: MailText,
  ): Promise<MailResult> {
    const screenLocale = await this.deps.locales.getScreenLocale();
    return this.handOver(
      documents,
      { channel: 'email', recipients },
      (pdf, additionalAttachments) =>
        this.deps.mail.compose(
          {
            ...text,
            to: recipients,
            attachmentUri: pdf.path,
            attachmentName: pdf.name,
            additionalAttachments,
          },
          screenLocale,
        ),
    );
  }

  private async openShareSheet(
    documents: PreparedDocument[],
    text: MailText,
    { isMailFallback }: { isMailFallback: boolean },
  ): Promise<boolean> {
    const result = await this.handOver(
      documents,
      { channel: 'share', recipients: [] },
      (pdf, additionalFiles) =>
        this.deps.shareSheet.share(pdf, {
          ...text,
          additionalFiles,
          isMailFallback,
        }),
    );
    return result === 'shared';
  }

  /** Stores the pending copies, opens the system's sheet, and records its result. */
  private async handOver<Result extends MailResult | 'shared' | 'dismissed'>(
    documents: PreparedDocument[],
    route: Pick<DeliveryAttempt, 'channel' | 'recipients'>,
    openSheet: (firstFile: OutgoingFile, otherFiles: OutgoingFile[]) => Promise<Result>,
  ): Promise<Result> {
    const delivery = await PendingDelivery.store(this.deps, documents, route);
    const [firstFile, ...otherFiles] = delivery.files;
    if (!firstFile) {
      throw new Error('Expected at least one document, got documents.length=0');
    }
    let result: Result | undefined;
    try {
      result = await openSheet(firstFile, otherFiles);
      return result;
    } finally {
      if (result === 'sent') {
        await delivery.confirm();
      } else if (result !== 'shared') {
        await delivery.cancel();
      }
    }
  }
}

export const sendFormsToken = createServiceToken(
  'sendForms',
  (core, resolve) =>
    new SendFormsUseCase(core, resolve(companyPromptToken), resolve(documentLanguageToken)),
);
