import { z } from 'zod';
import {
  createScreenLocale,
  deriveLocale,
  languages,
  type BaseLanguage,
  type Language,
  type Locale,
} from '../domain/locale';
import type { ValueStore } from '../domain/repositories/ValueStore';
import { getDocumentLanguage, type LanguageSources } from '../domain/services/documentLanguage';
import type { Core } from './Core';

/** Gives use cases their `Locale`. The screens' language belongs to this phone, and is in no backup. */
export class LocaleService {
  private readonly languageStore: ValueStore<Language | null>;

  constructor(private readonly deps: Pick<Core, 'openValue' | 'localePreferences'>) {
    this.languageStore = deps.openValue({
      key: 'screenLanguage',
      schema: z.enum(languages).nullable(),
      blank: null,
      disposable: true,
    });
  }

  /** `null` follows the phone. So does a failed read, since the error screen needs a language too. */
  getScreenLanguage(): Promise<Language | null> {
    return this.languageStore.get().catch(() => null);
  }

  async setScreenLanguage(language: Language | null): Promise<void> {
    await this.languageStore.update(() => language);
  }

  subscribeToScreenLanguage(listener: (language: Language | null) => void): () => void {
    return this.languageStore.subscribe(listener);
  }

  async getScreenLocale(): Promise<Locale> {
    const chosenLanguage = await this.getScreenLanguage();
    return createScreenLocale(this.deps.localePreferences.getPreferences(), chosenLanguage);
  }

  /** The locale of a CSV file: in `language` if one was chosen, and otherwise that of the screens. */
  async getReportLocale(language: BaseLanguage | null): Promise<Locale> {
    const screenLocale = await this.getScreenLocale();
    return language ? deriveLocale(screenLocale, language) : screenLocale;
  }

  /** The locale of a form's PDF and e-mail. */
  async getDocumentLocale(sources: LanguageSources): Promise<Locale> {
    return deriveLocale(await this.getScreenLocale(), getDocumentLanguage(sources));
  }
}
