import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FormSession } from '../../../application/sessions/FormSession';
import { editFields } from '../../../domain/commands/editCommands';
import { getBaseLanguage } from '../../../domain/locale';
import { findChosenLanguage, getDocumentLanguage } from '../../../domain/services/documentLanguage';
import type { SendPrompts } from './SendPrompts';

/** Chooses the language of PDFs and their e-mails. */
export class DocumentLanguageUseCase {
  constructor(private readonly deps: Pick<Core, 'sessions' | 'companyStore' | 'locales'>) {}

  /** Asks for the company's language if none applies and the screens are not English. Resolves whether to go on. */
  async checkLanguage(
    session: FormSession,
    prompts: Pick<SendPrompts, 'chooseCompanyLanguage'>,
  ): Promise<boolean> {
    const screenLanguage = getBaseLanguage((await this.deps.locales.getScreenLocale()).language);
    if (findChosenLanguage(session.getState()) !== null || screenLanguage === 'en') {
      return true;
    }
    const language = await prompts.chooseCompanyLanguage(screenLanguage);
    if (language) {
      await this.deps.companyStore.update(company => ({ ...company, language }));
    }
    return language !== undefined;
  }

  /** The language is tracking, so signatures, status and revision stay. */
  async changeFormLanguage(
    formId: string,
    prompts: Pick<SendPrompts, 'chooseFormLanguage'>,
  ): Promise<void> {
    const { sessions } = this.deps;
    const language = await prompts.chooseFormLanguage(
      getDocumentLanguage(await sessions.readForm(formId)),
    );
    if (language) {
      await sessions.runCommand(formId, editFields({ language }));
    }
  }
}

export const documentLanguageToken = createServiceToken(
  'documentLanguage',
  core => new DocumentLanguageUseCase(core),
);
