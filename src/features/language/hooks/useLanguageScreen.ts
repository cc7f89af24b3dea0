import { msg } from '@lingui/core/macro';
import { useAttempt, type Choice } from '../../../components';
import {
  getBaseLanguage,
  languageNames,
  languages,
  type BaseLanguage,
  type Language,
} from '../../../domain/locale';
import {
  useCompany,
  useLocale,
  useScreenLanguage,
  useService,
  type Loadable,
} from '../../../hooks';
import { useStack } from '../../../navigation';
import { saveLanguagesToken } from '../application/SaveLanguagesUseCase';

const followPhoneValue = 'phone';
type ScreenLanguageValue = Language | typeof followPhoneValue;

interface LanguageScreenModel {
  screenChoices: Choice<ScreenLanguageValue>[];
  screenValue: ScreenLanguageValue;
  /** Its data is `null` while the first PDF would ask. */
  documentLanguage: Loadable<BaseLanguage | null>;
  selectScreenLanguage(value: ScreenLanguageValue): void;
  selectDocumentLanguage(language: BaseLanguage): void;
  goBack(): void;
}

export function useLanguageScreen(): LanguageScreenModel {
  const locale = useLocale();
  const { t } = locale;
  const saveLanguages = useService(saveLanguagesToken);
  const { data: company, error, refetch } = useCompany();
  const { attempt } = useAttempt();
  const defaultLanguage = getBaseLanguage(locale.language) === 'en' ? 'en' : null;

  return {
    screenChoices: [
      { value: followPhoneValue, label: t(msg`Same as the phone`) },
      ...languages.map(value => ({ value, label: languageNames[value] })),
    ],
    screenValue: useScreenLanguage().data ?? followPhoneValue,
    documentLanguage: { data: company && (company.language ?? defaultLanguage), error, refetch },
    selectScreenLanguage: value =>
      attempt(t(msg`Could not save`), () =>
        saveLanguages.saveScreenLanguage(value === followPhoneValue ? null : value),
      ),
    selectDocumentLanguage: language =>
      attempt(t(msg`Could not save`), () => saveLanguages.saveDocumentLanguage(language)),
    goBack: useStack().goBack,
  };
}
