import type { Core } from '../../../application/Core';
import { refreshDraft, type ProjectFormsDeps } from '../../../application/readProjectForms';
import { createServiceToken } from '../../../application/ServiceToken';
import { checkFields, checkReview } from '../../../application/sessions/formChecks';
import type { FormSession } from '../../../application/sessions/FormSession';
import type { SentCopy } from '../../../domain/entities/SentCopy';
import { listAddresses } from '../../../domain/services/recipients';
import { buildMessage } from '../domain/message';
import { companyPromptToken, type CompanyPrompt } from './CompanyPrompt';
import {
  DocumentDispatcher,
  type DispatchDeps,
  type MailGroup,
  type MailText,
} from './DocumentDispatcher';
import { documentLanguageToken, type DocumentLanguageUseCase } from './DocumentLanguageUseCase';
import { prepareDocuments, type PrepareDeps, type PreparedDocument } from './prepareDocument';
import { prepareStoredCopy } from './prepareStoredCopy';
import { checkRecipients, checkSignature } from './sendChecks';
import type { SendPrompts } from './SendPrompts';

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

/** Checks forms after a tap on E-mail or Share, prepares their documents and dispatches them. */
export class SendFormsUseCase {
  private readonly dispatcher: DocumentDispatcher;

  constructor(
    private readonly deps: PrepareDeps &
      ProjectFormsDeps &
      DispatchDeps &
      Pick<Core, 'companyStore' | 'projectStore'>,
    private readonly companyPrompt: CompanyPrompt,
    private readonly documentLanguage: DocumentLanguageUseCase,
  ) {
    this.dispatcher = new DocumentDispatcher(deps);
  }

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
      if (!(await this.dispatcher.emailGroup(group, buildMessage(group.documents), prompts))) {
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
    return this.dispatcher.emailGroup(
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
      (await this.dispatcher.checkSize(documents, prompts)) &&
      this.dispatcher.openShareSheet(documents, buildMessage(documents), { isMailFallback: false })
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
}

export const sendFormsToken = createServiceToken(
  'sendForms',
  (core, resolve) =>
    new SendFormsUseCase(core, resolve(companyPromptToken), resolve(documentLanguageToken)),
);
