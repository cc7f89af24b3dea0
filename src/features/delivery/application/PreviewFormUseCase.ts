import type { Core } from '../../../application/Core';
import { refreshDraft, type ProjectFormsDeps } from '../../../application/readProjectForms';
import { createServiceToken } from '../../../application/ServiceToken';
import { checkFields } from '../../../application/sessions/formChecks';
import { companyPromptToken, type CompanyPrompt } from './CompanyPrompt';
import { documentLanguageToken, type DocumentLanguageUseCase } from './DocumentLanguageUseCase';
import {
  prepareDocument,
  type PrepareDeps,
  type PreparedDocument,
  type PrepareOptions,
} from './prepareDocument';
import type { SendPrompts } from './SendPrompts';

/** Shows the PDF that sending would hand over. */
export class PreviewFormUseCase {
  constructor(
    private readonly deps: PrepareDeps & ProjectFormsDeps & Pick<Core, 'sessions'>,
    private readonly companyPrompt: CompanyPrompt,
    private readonly documentLanguage: DocumentLanguageUseCase,
  ) {}

  /** Saves, and resolves whether the preview may open. */
  async checkForm(formId: string, prompts: SendPrompts): Promise<boolean> {
    await this.deps.sessions.saveChanges();
    return this.deps.sessions.runInIdleSession(formId, async session => {
      await refreshDraft(this.deps, session);
      return (
        checkFields(session, prompts) &&
        (await this.companyPrompt.checkCompany(prompts)) &&
        this.documentLanguage.checkLanguage(session, prompts)
      );
    });
  }

  async execute(formId: string, options?: PrepareOptions): Promise<PreparedDocument> {
    return prepareDocument(this.deps, await this.deps.sessions.readForm(formId), options);
  }
}

export const previewFormToken = createServiceToken(
  'previewForm',
  (core, resolve) =>
    new PreviewFormUseCase(core, resolve(companyPromptToken), resolve(documentLanguageToken)),
);
