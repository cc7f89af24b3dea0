import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import type { BaseLanguage, Language } from '../../../domain/locale';

export class SaveLanguagesUseCase {
  constructor(private readonly deps: Pick<Core, 'locales' | 'companyStore'>) {}

  /** `null` follows the phone. */
  saveScreenLanguage(language: Language | null): Promise<void> {
    return this.deps.locales.setScreenLanguage(language);
  }

  async saveDocumentLanguage(language: BaseLanguage): Promise<void> {
    await this.deps.companyStore.update(company => ({ ...company, language }));
  }
}

export const saveLanguagesToken = createServiceToken(
  'saveLanguages',
  core => new SaveLanguagesUseCase(core),
);
